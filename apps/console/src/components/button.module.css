.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 44px;
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
  transition:
    scale 150ms,
    background-color 150ms;
}

.button:hover:not(:disabled, .primary) {
  background: var(--subtle);
}

.button:active:not(:disabled) {
  scale: 0.98;
}

.button:is(:disabled, [aria-disabled='true']) {
  cursor: default;
  opacity: 0.45;
}

.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.primary:disabled {
  background: var(--subtle);
  color: var(--text-secondary);
  opacity: 1;
}

.primary:hover:not(:disabled) {
  background: color-mix(in srgb, var(--accent) 88%, white);
}

.outline,
.danger {
  border-color: var(--border-strong);
}

.danger {
  color: var(--danger);
}

.text {
  color: var(--text-secondary);
}

.small {
  height: 34px;
  padding: 0 12px;
  font-size: 13px;
}

.icon {
  width: 40px;
  height: 40px;
  padding: 0;
}

.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
