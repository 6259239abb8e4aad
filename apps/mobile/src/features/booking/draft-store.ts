import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createUserScope } from '@/session/user-scope';

import { EMPTY_DRAFT, type BookingDraft } from './draft';

/** Returns the user's draft store, which writes every change to the device. */
export const getDraftStore = createUserScope(({ storage, files }, userId) => {
  const store = createStore(
    persist(() => EMPTY_DRAFT, { name: `booking-draft:${userId}`, storage: createJSONStorage(() => storage) }),
  );

  /** Replaces the draft with `fields`, and deletes its photo files. An unanswered Confirm is still tracked. */
  function resetDraft(fields: Partial<BookingDraft> = {}): void {
    const { photos, pendingConfirmation } = store.getState();
    store.setState({ ...EMPTY_DRAFT, pendingConfirmation, ...fields });
    photos.forEach(({ uri }) => void files.remove(uri));
  }

  return { ...store, resetDraft };
});

export type DraftStore = ReturnType<typeof getDraftStore>;
