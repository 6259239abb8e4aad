.messages {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.messages li {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  max-width: 82%;
}

.messages p {
  padding: 9px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--subtle);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.messages li[data-outgoing='true'] {
  align-items: flex-end;
  align-self: flex-end;
}

.messages li[data-outgoing='true'] p {
  border-radius: 16px 16px 4px;
  background: var(--accent);
  color: var(--on-accent);
}
