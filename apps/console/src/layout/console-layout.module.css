.layout {
  display: grid;
  grid-template: 'sidebar top-bar' 60px 'sidebar content' minmax(0, 1fr) / 280px minmax(0, 1fr);
  height: 100dvh;
}

.topBar {
  display: flex;
  grid-area: top-bar;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 0 32px;
  border-bottom: 1px solid var(--border);
}

.timezone {
  flex: none;
}

.content {
  position: relative;
  grid-area: content;
  overflow-y: auto;
  outline: 0;
  isolation: isolate;
}

.skipLink {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: 30;
  padding: 10px 16px;
  border-radius: var(--radius-control);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.skipLink:not(:focus) {
  translate: 0 -80px;
}

@media (max-width: 1300px) {
  .layout {
    grid-template-columns: 220px minmax(0, 1fr);
  }
}

@media (max-width: 900px) {
  .layout {
    grid-template: 'top-bar' 60px 'sidebar' auto 'content' minmax(0, 1fr) / minmax(0, 1fr);
  }

  .topBar {
    padding: 0 16px;
  }
}

@media (max-width: 600px) {
  .timezone {
    display: none;
  }
}
