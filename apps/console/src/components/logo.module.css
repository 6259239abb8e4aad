.logo {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 700 22px/28px var(--font-display);
  letter-spacing: -0.5px;
}
