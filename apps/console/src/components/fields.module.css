.field {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.label {
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
}

.control {
  width: 100%;
  min-height: 40px;
  padding: 8px 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--input);
  font-size: 14px;
  resize: vertical;
}

.control::placeholder {
  color: var(--text-secondary);
}

.control:focus {
  border-color: var(--accent);
  outline: 3px solid var(--accent-border);
  outline-offset: 0;
}

.control[aria-invalid='true'] {
  border-color: var(--danger);
}

.inputBox {
  display: flex;
  align-items: center;
}

.inputBox > svg {
  position: absolute;
  left: 12px;
  color: var(--text-secondary);
  pointer-events: none;
}

.inputBox > svg + input {
  padding-left: 40px;
}

.inputBox > select {
  padding-right: 34px;
  appearance: none;
}

.inputBox > select + svg {
  right: 12px;
  left: auto;
}

.message {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.error {
  color: var(--danger);
}

.segments {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--input);
}

.segments button {
  flex: auto;
  height: 32px;
  padding: 0 12px;
  border-radius: 7px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

.segments button:hover {
  color: var(--text);
}

.segments button[aria-pressed='true'] {
  background: var(--accent-tint);
  color: var(--accent-text);
}
