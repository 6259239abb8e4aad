.row {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 -8px;
  padding: 6px 8px;
  border-radius: var(--radius-control);
  font-size: 14px;
  line-height: 20px;
  text-align: left;
}

.row:hover {
  background: color-mix(in srgb, var(--text) 3%, transparent);
}

.trailing {
  flex: none;
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}
