import type { JobStatusEvent, MessageNewEvent } from '@longbed/api-client';

import { invalidateOperations, queryClient } from '@/api/query-client';
import { useDevice } from '@/device';
import { useSocketEvent } from '@/realtime/hooks';
import { useCurrentUser } from '@/session/session-store';
import { useSignOutHandler } from '@/session/sign-out';

import { useChatDraftStore } from '../hooks/use-chat-draft-store';
import { getMessagesOptions, storeMessage } from '../message-cache';

/** A job's change can replace its driver, which starts a new chat. */
async function refreshJobChat({ jobId }: JobStatusEvent): Promise<void> {
  const { queryKey } = getMessagesOptions({ channel: 'job', channelId: jobId });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    invalidateOperations('getJobChat', 'getUnreadCounts'),
  ]);
}

/** Keeps conversations, support threads and unread counts current, and discards the drafts at sign-out. */
export function ChatSync() {
  const { haptics, appState } = useDevice();
  const userId = useCurrentUser().id;
  const draftStore = useChatDraftStore();

  async function receiveMessage(event: MessageNewEvent) {
    await storeMessage(event, event.message);
    if (event.message.senderId === userId) return;
    if (appState.isForeground()) haptics.play('selection');
    await invalidateOperations('getUnreadCounts');
  }

  useSocketEvent('message.new', receiveMessage);
  useSocketEvent('job.status', refreshJobChat);
  useSocketEvent('thread.updated', () => invalidateOperations('listSupportThreads', 'getSupportThread'));
  useSignOutHandler({ onSignOut: draftStore.discardAllDrafts });

  return null;
}
