import { getMe } from '@longbed/api-client';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { initializeServices } from '@/services';
import { createTestAdapters } from '@/testing/adapters';
import { buildUser } from '@/testing/builders';
import { buildError, httpMock } from '@/testing/http';
import '@/testing/render';

import { endRefusedSession } from './refused-token';
import { sendPendingRevocation } from './revocation';

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

/** Returns a device that holds drafts and a queued message of user-1, each with a photo, and a queue of user-2. */
function createUsedDevice() {
  const adapters = createTestAdapters();
  const values = {
    'booking-draft:user-1': { state: { photos: [{ uri: 'item.jpg' }] }, version: 0 },
    'chat-drafts:user-1': { state: { chat: { body: 'Hi', photos: [{ uri: 'draft.jpg' }] } }, version: 0 },
    'offline-queue:user-1': [{ id: '1', kind: 'chat_message', payload: { photos: [{ uri: 'queued.jpg' }] } }],
    'driver-state:user-1': { state: { isOnline: true }, version: 0 },
    'offline-queue:user-2': [],
  };
  for (const [key, value] of Object.entries(values)) adapters.storage.values.set(key, JSON.stringify(value));
  for (const uri of ['item.jpg', 'draft.jpg', 'queued.jpg']) adapters.files.persistedUris.add(uri);
  return adapters;
}

async function launchSignedIn() {
  const adapters = createUsedDevice();
  adapters.secureStorage.values.set('session', JSON.stringify({ token: 'token-1', user: buildUser() }));
  await initializeServices(adapters);
  return adapters;
}

async function waitForTokenRemoval(adapters) {
  await waitFor(() => expect(adapters.secureStorage.values.has('session')).toBe(false));
}

async function refuseRequest(code: string) {
  const adapters = await launchSignedIn();
  httpMock.onGet('/me').reply(401, buildError(code));
  await expect(getMe()).rejects.toThrow();
  await waitForTokenRemoval(adapters);
  return adapters;
}

beforeEach(() => clearDiskCache.mockClear());

it('removes the stored data of a deleted account, and of no other user', async () => {
  const { storage } = await refuseRequest('account_deleted');

  expect([...storage.values.keys()]).toEqual(['offline-queue:user-2']);
});

it('deletes the photo files and the image cache of a deleted account', async () => {
  const { files } = await refuseRequest('account_deleted');

  expect(files.persistedUris.size).toBe(0);
  expect(clearDiskCache).toHaveBeenCalled();
});

it('keeps the queue, the drafts and their photos when the session has only expired', async () => {
  const { storage, files } = await refuseRequest('unauthenticated');

  expect(storage.values).toEqual(createUsedDevice().storage.values);
  expect(files.persistedUris.size).toBe(3);
});

it('learns of the deletion after the socket refuses the token, although the first request is lost', async () => {
  const adapters = await launchSignedIn();
  httpMock.onGet('/me').networkErrorOnce().onGet('/me').reply(401, buildError('account_deleted'));

  await endRefusedSession('token-1');

  await waitForTokenRemoval(adapters);
  expect(adapters.files.persistedUris.size).toBe(0);
});

it('learns of the deletion when it revokes the token of an offline sign-out', async () => {
  const adapters = createUsedDevice();
  adapters.secureStorage.values.set('pending-revocation', JSON.stringify({ token: 'token-1', userId: 'user-1' }));
  httpMock.onPost('/auth/sign-out').reply(401, buildError('account_deleted'));
  await initializeServices(adapters);

  await sendPendingRevocation(adapters);

  expect([...adapters.storage.values.keys()]).toEqual(['offline-queue:user-2']);
});
