@import '../theme/base.css';

body {
  max-width: 460px;
  margin: auto;
  padding: 16px;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 4px 0 16px;
  font: 700 22px/28px var(--font-display);
  letter-spacing: -0.5px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.hero {
  padding: 20px 20px 24px;
  border: 1px solid var(--accent-border);
  border-radius: 24px;
  background: linear-gradient(150deg, var(--glow-start), var(--glow-end) 70%);
  text-align: center;
}

h1 {
  margin-top: 16px;
  font: 700 21px/28px var(--font-display);
  text-wrap: balance;
}

#highlight {
  margin-top: 16px;
  color: var(--accent-text);
  font-size: 34px;
  font-weight: 600;
  line-height: 40px;
  text-wrap: balance;
}

#detail {
  margin-top: 6px;
  color: var(--text-secondary);
  text-wrap: balance;
}

#retry {
  width: 100%;
  height: 52px;
  margin-top: 24px;
  border-radius: var(--radius-control);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

#connection-notice {
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}

#skeleton {
  height: 152px;
  border-radius: var(--radius-card);
  background: var(--subtle);
}

#steps,
#driver {
  display: flex;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

#steps {
  gap: 8px;
  font-size: 12px;
  white-space: nowrap;
}

#steps li {
  flex: 1;
}

#steps li::before {
  display: block;
  height: 4px;
  margin-bottom: 6px;
  border-radius: 2px;
  background: var(--accent);
  content: '';
}

#steps [aria-current='step'] {
  font-weight: 600;
}

#steps [aria-current='step'] ~ li {
  color: var(--text-secondary);
}

#steps [aria-current='step'] ~ li::before {
  background: var(--border-strong);
}

#driver {
  align-items: center;
  gap: 12px;
}

#driver-initial {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-weight: 600;
}

#driver > div {
  min-width: 0;
}

#driver-name {
  overflow: hidden;
  font-size: 17px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

#truck,
#footnote {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

#plate {
  flex: none;
  margin-left: auto;
  padding: 6px 10px;
  border: 1px solid var(--border-strong);
  border-radius: 8px;
  font-weight: 600;
  letter-spacing: 0.06em;
}

#footnote {
  padding: 0 24px;
  text-align: center;
}
