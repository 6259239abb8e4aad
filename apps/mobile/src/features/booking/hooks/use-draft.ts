import { useStore } from 'zustand';

import { useDevice } from '@/device';
import { useCurrentUser } from '@/session/session-store';

import type { BookingDraft } from '../draft';
import { getDraftStore, type DraftStore } from '../draft-store';

export function useDraftStore(): DraftStore {
  return getDraftStore(useDevice(), useCurrentUser().id);
}

export function useDraft(): BookingDraft;
export function useDraft<Value>(select: (draft: BookingDraft) => Value): Value;
export function useDraft(select = (draft: BookingDraft): unknown => draft) {
  return useStore(useDraftStore(), select);
}
