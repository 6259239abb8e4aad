.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.row {
  display: flex;
  align-items: center;
  min-width: 0;
}

.spread {
  justify-content: space-between;
}

.wrapping {
  flex-wrap: wrap;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(340px, 1fr);
  gap: 20px;
  align-items: start;
}

@container page (width < 920px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 320px;
  }

  .columns.withTable {
    grid-template-columns: minmax(0, 1fr);
  }
}

@container page (width < 740px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  padding: 18px 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.cardTitle {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  line-height: 16px;
  text-transform: uppercase;
}

.facts {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

/* Inter’s tabular figures also widen hyphens, so only lists of amounts use them. */
.numeric {
  font-variant-numeric: tabular-nums;
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 20px;
}

.facts dt {
  flex: none;
  color: var(--text-secondary);
}

.facts dd {
  min-width: 0;
  overflow-wrap: anywhere;
  text-align: right;
}
