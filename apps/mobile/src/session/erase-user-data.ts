import { Image } from 'expo-image';

import type { DeviceAdapters } from '@/device';
import { getDraftStore } from '@/features/booking/draft-store';
import { getChatDraftStore } from '@/features/chat/draft-store';
import { getOfflineQueue } from '@/features/offline-queue/offline-queue';

/** Removes what the device holds of a deleted account: drafts, queued writes, their photos and the image cache. */
export async function eraseUserData(adapters: DeviceAdapters, userId: string): Promise<void> {
  const { storage } = adapters;
  const bookingDraft = getDraftStore(adapters, userId);
  const chatDrafts = getChatDraftStore(adapters, userId);

  // Only these stores know their photo files, so they are loaded and emptied before their keys are removed.
  await Promise.all([bookingDraft.persist.rehydrate(), chatDrafts.persist.rehydrate()]);
  bookingDraft.resetDraft({ pendingConfirmation: null });
  chatDrafts.discardAllDrafts();
  await getOfflineQueue(adapters, userId).discard(() => true);

  const userKeys = (await storage.getAllKeys()).filter((key) => key.endsWith(`:${userId}`));
  await Promise.all(userKeys.map((key) => storage.removeItem(key)));
  await Image.clearDiskCache();
}
