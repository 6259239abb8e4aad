.skeleton {
  display: grid;
  align-content: start;
  animation: appear 260ms 300ms backwards;
}

.skeleton > div {
  border-radius: 14px;
  background: var(--subtle);
  animation: pulse 900ms alternate infinite;
}

.state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 40px 20px;
  text-align: center;
}

.state > :first-child {
  margin-bottom: 8px;
}

.state > p {
  max-width: 380px;
  margin-bottom: 8px;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
  text-wrap: balance;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
