.panes {
  display: flex;
  flex: 1;
  gap: 16px;
  min-height: 0;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.backLink {
  display: none;
}

.inbox,
.thread,
.placeholder {
  display: flex;
  flex-direction: column;
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.inbox {
  flex: 0 1 300px;
  gap: 8px;
  padding: 8px;
}

.threadList {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

.threadLink {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  padding: 12px;
  border-radius: var(--radius-control);
  outline-offset: -2px;
  font-size: 14px;
  line-height: 20px;
}

.threadLink:hover {
  background: color-mix(in srgb, var(--text) 3%, transparent);
}

.threadLink[aria-current='page'] {
  background: var(--accent-tint);
}

.waitingTime {
  color: var(--tone);
  font-size: 13px;
  white-space: nowrap;
}

.thread,
.placeholder {
  flex: 1 1 420px;
}

.placeholder {
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 32px;
}

.threadSkeleton,
.threadHeader,
.replyForm {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px 20px;
}

.threadHeader {
  border-bottom: 1px solid var(--border);
}

.replyForm {
  border-top: 1px solid var(--border);
}

.assigneeName {
  max-width: 130px;
}

.assigneeMenu {
  width: 300px;
  max-height: 320px;
  overflow-y: auto;
}

.assigneeItem {
  justify-content: space-between;
}

.attachments {
  display: flex;
  gap: 8px;
}

.attachments li {
  position: relative;
}

.attachments img {
  display: block;
  width: 72px;
  height: 72px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--subtle);
  object-fit: cover;
}

.attachments button {
  position: absolute;
  top: 4px;
  right: 4px;
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border: 1px solid var(--border-strong);
  border-radius: 50%;
  background: var(--card);
}

/* Reversed, so that the browser keeps the newest message in view. */
.messageLog {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 12px;
  min-height: 120px;
  padding: 16px 20px;
  overflow-y: auto;
  outline-offset: -2px;
}

.linkedJob {
  flex: 0 1 310px;
  min-width: 0;
  overflow-y: auto;
  border-radius: var(--radius-card);
  font-size: 14px;
}

.linkedJob > section {
  min-height: 100%;
}

/* A narrow page shows the inbox or the open thread, not both. */
@container page (width < 920px) {
  .inbox {
    flex: 1;
  }

  .inbox:has(+ .thread),
  .backLink + .filters,
  .placeholder {
    display: none;
  }

  .backLink {
    display: flex;
  }
}

@container page (width < 660px) {
  .panes {
    flex-direction: column;
  }

  .thread,
  .linkedJob {
    flex: none;
  }
}
