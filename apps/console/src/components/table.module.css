.scroller {
  min-height: 0;
  overflow: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  scroll-padding-top: 44px;
}

.table {
  width: 100%;
  border-spacing: 0;
  font-size: 14px;
  line-height: 20px;
  table-layout: fixed;
}

.table :is(th, td) {
  padding: 11px 10px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

.table tr > :first-child {
  padding-left: 20px;
}

.table tr > :last-child {
  padding-right: 20px;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 2;
  background: var(--card);
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.table tr > [data-numeric] {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.table tbody tr {
  position: relative;
}

.table tbody tr:last-child td {
  border-bottom: 0;
}

.table tr:has(.rowLink):hover {
  background: color-mix(in srgb, var(--text) 3%, transparent);
}

.rowLink {
  display: block;
  outline: 0;
}

.rowLink::after {
  position: absolute;
  inset: 0;
  border-radius: var(--radius-control);
  content: '';
}

.rowLink:focus-visible::after {
  outline: 2px solid var(--accent-text);
  outline-offset: -3px;
}

@container page (width < 920px) {
  .table [data-optional] {
    display: none;
  }
}
