import { createTestAdapters } from '@/testing/adapters';

import { getDraftStore } from './draft-store';

async function openStore(adapters, userId: string) {
  const store = getDraftStore(adapters, userId);
  await store.persist.rehydrate();
  return store;
}

/** A copy of the adapters keeps the device's storage and gets new stores, as a restart does. */
async function saveDraftAndRestart() {
  const adapters = createTestAdapters();
  await (await openStore(adapters, 'user-1')).setState({ itemDescription: 'Oak dresser' });
  return { ...adapters };
}

it('restores a draft after a restart', async () => {
  const store = await openStore(await saveDraftAndRestart(), 'user-1');

  expect(store.getState().itemDescription).toBe('Oak dresser');
});

it('keeps a draft from another user of the device', async () => {
  const store = await openStore(await saveDraftAndRestart(), 'user-2');

  expect(store.getState().itemDescription).toBe('');
});

it('deletes the photo files of a discarded draft', async () => {
  const adapters = createTestAdapters();
  const store = await openStore(adapters, 'user-1');
  store.setState({ photos: [{ id: 'photo-1', uri: await adapters.files.persist('/cache/1.jpg'), isUploaded: true }] });

  store.resetDraft();

  expect(adapters.files.persistedUris.size).toBe(0);
});

it('keeps tracking an unanswered Confirm when the draft is discarded', async () => {
  const store = await openStore(createTestAdapters(), 'user-1');
  store.setState({ pendingConfirmation: { quoteId: 'quote-1', expiresAt: '2027-01-13T15:10:00Z' } });

  store.resetDraft();

  expect(store.getState().pendingConfirmation?.quoteId).toBe('quote-1');
});
