import { replyToThread } from '@longbed/api-client';
import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';

import { Button, ErrorBanner, Row, Text, TextArea } from '@/components';

import styles from './support.module.css';
import { MAX_MESSAGE_LENGTH } from './thread-labels';

/** `id` is the idempotency key of this exact text, so a retry sends it once. */
type Draft = { id: string; body: string };

// By thread id, so that a draft survives a visit to the job or to another thread.
const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));

export function ReplyForm({ threadId }: { threadId: string }) {
  const draft = useDrafts((drafts) => drafts[threadId]);
  const reply = useMutation({
    mutationFn: (body: Draft) => replyToThread({ path: { thread_id: threadId }, body }),
    onSuccess: () => useDrafts.setState({ [threadId]: undefined }),
  });
  const canSend = Boolean(draft?.body.trim()) && !reply.isPending;

  function sendDraft() {
    if (draft && canSend) reply.mutate(draft);
  }

  return (
    <div className={styles.replyForm}>
      <ErrorBanner error={reply.error} />
      <TextArea
        label="Reply"
        isLabelHidden
        placeholder="Write a reply"
        maxLength={MAX_MESSAGE_LENGTH}
        readOnly={reply.isPending}
        value={draft?.body ?? ''}
        onChange={({ target }) => useDrafts.setState({ [threadId]: { id: crypto.randomUUID(), body: target.value } })}
        onKeyDown={(event) => event.key === 'Enter' && (event.metaKey || event.ctrlKey) && sendDraft()}
      />
      <Row isSpread>
        <Text variant="caption">Ctrl or ⌘ + Enter sends</Text>
        <Button variant="primary" disabled={!canSend} isLoading={reply.isPending} onClick={sendDraft}>
          Send reply
        </Button>
      </Row>
    </div>
  );
}
