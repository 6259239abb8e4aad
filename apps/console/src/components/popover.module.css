.panel {
  z-index: 10;
  padding: 6px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--card);
  box-shadow: var(--shadow);
  font-size: 14px;
}

.item {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 10px;
  border-radius: 8px;
  outline: 0;
  cursor: pointer;
}

.item:is([data-highlighted], [aria-selected='true']) {
  background: var(--accent-tint);
}
