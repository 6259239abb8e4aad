.text {
  min-width: 0;
  overflow-wrap: anywhere;
}

.text[data-tone] {
  color: var(--tone);
}

.strong {
  font-weight: 600;
}

.heading {
  font-size: 17px;
  font-weight: 600;
}

.caption {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.mono {
  font: 13px/18px var(--font-mono);
  white-space: nowrap;
}

.truncated {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.twoLines {
  display: block;
  min-width: 0;
}

.link {
  position: relative;
  z-index: 1;
  border-radius: 4px;
  text-decoration: underline var(--border-strong);
  text-underline-offset: 3px;
}

.link:hover {
  color: var(--accent-text);
  text-decoration-color: currentcolor;
}
