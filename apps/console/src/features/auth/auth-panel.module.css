.backdrop {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: 16px;
}

.panel {
  width: min(420px, 100%);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}

.banner {
  display: grid;
  gap: 20px;
  padding: 28px 28px 0;
  border-bottom: 1px solid var(--border-strong);
  background: linear-gradient(150deg, var(--glow-start), var(--glow-end));
}

.banner > img {
  justify-self: end;
  margin-bottom: -4px;
}

.body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 28px;
}

.body h1 {
  font: 700 24px/30px var(--font-display);
  letter-spacing: -0.02em;
}
