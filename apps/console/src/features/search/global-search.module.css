.search {
  position: relative;
  flex: 0 1 420px;
  min-width: 0;
}

.results {
  position: absolute;
  top: calc(100% + 8px);
  width: min(560px, 100vw - 32px);
}

.trailing {
  margin-left: auto;
}

.notice:not(:empty) {
  padding: 8px 10px 8px 40px;
  color: var(--text-secondary);
}
