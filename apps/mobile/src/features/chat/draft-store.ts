import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalPhoto } from '@/features/photos/local-photo';
import { createUserScope } from '@/session/user-scope';

export type MessageContent = { body: string; photos: LocalPhoto[] };

const EMPTY_CONTENT: MessageContent = { body: '', photos: [] };

/** Returns the user's unsent text and photos by conversation key. They survive leaving the chat and a restart. */
export const getChatDraftStore = createUserScope(({ storage, files, crashReporter }, userId) => {
  // The drafts in memory stay usable on a full disk.
  const setItem = (key: string, value: string) => storage.setItem(key, value).catch(crashReporter.recordError);
  const store = createStore(
    persist<Record<string, MessageContent | undefined>>(() => ({}), {
      name: `chat-drafts:${userId}`,
      storage: createJSONStorage(() => ({ getItem: storage.getItem, removeItem: storage.removeItem, setItem })),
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
    photos.forEach(({ uri }) => void files.remove(uri));
  }

  return { ...store, getDraft, updateDraft, takeDraft, discardAllDrafts };
});
