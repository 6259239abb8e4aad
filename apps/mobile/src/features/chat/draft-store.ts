import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistStorage } from '@/device';
import type { LocalPhoto } from '@/features/photos/local-photo';
import { createUserScope } from '@/session/user-scope';

export type MessageContent = { body: string; photos: LocalPhoto[] };

const EMPTY_CONTENT: MessageContent = { body: '', photos: [] };

/** Returns the user's unsent text and photos by conversation key. They survive leaving the chat and a restart. */
export const getChatDraftStore = createUserScope((adapters, userId) => {
  const store = createStore(
    persist<Record<string, MessageContent | undefined>>(() => ({}), {
      name: `chat-drafts:${userId}`,
      storage: createPersistStorage(adapters),
    }),
  );

  function getDraft(conversationKey: string): MessageContent {
    return store.getState()[conversationKey] ?? EMPTY_CONTENT;
  }

  function updateDraft(conversationKey: string, changes: Partial<MessageContent>): void {
    store.setState({ [conversationKey]: { ...getDraft(conversationKey), ...changes } });
  }

  /** Removes the draft and returns it. The caller then owns its photo files. */
  function takeDraft(conversationKey: string): MessageContent {
    const draft = getDraft(conversationKey);
    store.setState({ [conversationKey]: undefined });
    return draft;
  }

  function discardAllDrafts(): void {
    const photos = Object.keys(store.getState()).flatMap((conversationKey) => takeDraft(conversationKey).photos);
    photos.forEach(({ uri }) => void adapters.files.remove(uri));
  }

  return { ...store, getDraft, updateDraft, takeDraft, discardAllDrafts };
});
