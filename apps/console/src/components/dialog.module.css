.scrim {
  position: fixed;
  inset: 0;
  z-index: 20;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  place-items: center;
  padding: 16px;
  overflow-y: auto;
  background: var(--scrim);
}

.dialog {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  width: min(520px, 100%);
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  outline: 0;
  background: var(--card);
  box-shadow: var(--shadow);
  overflow-wrap: anywhere;
  animation: rise 260ms;
}

.wide {
  width: min(1040px, 100%);
}

.title {
  font-size: 19px;
  font-weight: 600;
  line-height: 26px;
}

.description {
  margin-top: 4px;
  color: var(--text-secondary);
  font-size: 14px;
  line-height: 20px;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 4px;
}

@keyframes rise {
  from {
    translate: 0 8px;
  }
}
