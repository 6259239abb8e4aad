.sidebar {
  display: flex;
  flex-direction: column;
  grid-area: sidebar;
  gap: 4px;
  padding: 20px 16px;
  overflow: auto;
  border-right: 1px solid var(--border);
  background: var(--sheet);
}

.brand {
  margin-bottom: 24px;
}

.link {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  height: 48px;
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: var(--text-secondary);
  font-weight: 600;
  white-space: nowrap;
}

.link:hover {
  background: var(--subtle);
  color: var(--text);
}

.link[aria-current='page'] {
  background: var(--accent-tint);
  box-shadow: inset 3px 0 var(--accent);
  color: var(--accent-text);
}

.count {
  min-width: 28px;
  margin-left: auto;
  padding: 1px 8px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-size: 12px;
  text-align: center;
}

@media (max-width: 900px) {
  .sidebar {
    flex-flow: row wrap;
    gap: 0 4px;
    padding: 6px 12px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .brand,
  .link > svg {
    display: none;
  }

  .link {
    gap: 6px;
    height: 44px;
    padding: 0 8px;
    font-size: 13px;
  }

  .link[aria-current='page'] {
    box-shadow: none;
  }
}
