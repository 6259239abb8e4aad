import type { PhotoResponse } from '@longbed/api-client';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSession } from '@/session/session-context';

/** `id` is the idempotency key of this exact content, so a retry sends it once. */
export type ReplyDraft = { id: string; body: string; photos: PhotoResponse[] };

const EMPTY_DRAFT: ReplyDraft = { id: '', body: '', photos: [] };

const useDraftStore = create(
  persist<Record<string, ReplyDraft | undefined>>(() => ({}), {
    name: 'longbed.console.drafts',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

/** The agent's unsent reply to a thread. It survives navigation and a reload of the tab. */
export function useReplyDraft(threadId: string) {
  const key = `${useSession().agent.id}/${threadId}`;

  function updateDraft(getChanges: (draft: ReplyDraft) => Partial<ReplyDraft>): void {
    useDraftStore.setState(({ [key]: draft = EMPTY_DRAFT }) => ({
      [key]: { ...draft, ...getChanges(draft), id: crypto.randomUUID() },
    }));
  }

  return {
    draft: useDraftStore((drafts) => drafts[key] ?? EMPTY_DRAFT),
    setBody: (body: string) => updateDraft(() => ({ body })),
    addPhoto: (photo: PhotoResponse) => updateDraft(({ photos }) => ({ photos: [...photos, photo] })),
    removePhoto: (photoId: string) =>
      updateDraft(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) })),
    clearDraft: () => useDraftStore.setState({ [key]: undefined }),
  };
}
