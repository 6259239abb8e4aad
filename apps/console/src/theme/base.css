@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/sora/latin-700.css';

:root {
  --radius-control: 10px;
  --radius-card: 18px;
  --font-display: Sora, sans-serif;
  --font-mono: 'JetBrains Mono', monospace;
  --shadow: 0 16px 48px rgb(0 0 0 / 28%);
}

* {
  box-sizing: border-box;
  scrollbar-color: var(--border-strong) transparent;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

:where(h1, h2, h3, p, dl, dd, ol, ul, figure) {
  margin: 0;
  padding: 0;
  font: inherit;
  list-style: none;
}

:where(a, button, input, select, textarea) {
  color: inherit;
  font: inherit;
  text-decoration: none;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:where(svg) {
  flex: none;
}

:where(:focus-visible) {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

[data-tone] {
  --tone: var(--text-secondary);
  --tone-tint: color-mix(in srgb, var(--tone) 11%, transparent);
}

[data-tone='accent'] {
  --tone: var(--accent-text);
  --tone-tint: var(--accent-tint);
}

[data-tone='info'] {
  --tone: var(--info);
}

[data-tone='success'] {
  --tone: var(--success);
}

[data-tone='warning'] {
  --tone: var(--warning);
}

[data-tone='danger'] {
  --tone: var(--danger);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
