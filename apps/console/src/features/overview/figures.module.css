.figures {
  display: grid;
  grid-template-columns: 1.4fr repeat(4, 1fr);
  gap: 12px;
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.figures > div {
  padding: 16px 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  white-space: nowrap;
}

.figures dt {
  font-weight: 600;
}

.value {
  margin: 4px 0;
  color: var(--text);
  font-size: 28px;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 36px;
}

.figures > div:first-child {
  border-color: var(--accent-border);
  background: linear-gradient(140deg, var(--glow-start), var(--glow-end));
}

.figures > div:first-child .value {
  color: var(--accent-text);
}

/* Sales spans two columns, so that the five figures fill their rows. */
@container page (width < 820px) {
  .figures {
    grid-template-columns: repeat(3, 1fr);
  }

  .figures > div:first-child {
    grid-column: span 2;
  }
}

@container page (width < 480px) {
  .figures {
    grid-template-columns: repeat(2, 1fr);
  }
}

.bars {
  display: flex;
  align-items: flex-end;
  gap: 6px;
  height: 96px;
}

.bars > div {
  flex: 1;
  min-height: 3px;
  border-radius: 4px;
  background: var(--border-strong);
}

.bars > div:is(:last-child, :hover) {
  background: var(--accent);
}
