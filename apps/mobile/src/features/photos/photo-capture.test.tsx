import { act, fireEvent, screen } from '@testing-library/react-native';

import { FullScreenModal } from '@/components';
import { createTestAdapters } from '@/testing/adapters';
import { pressButton, renderWithProviders } from '@/testing/render';

import { capturePhotos } from './photo-capture';

async function openCamera({ maxCount = 4, adapters = createTestAdapters() } = {}) {
  renderWithProviders(<></>, { adapters });
  let result;
  await act(async () => {
    result = capturePhotos({ title: 'Pickup photos', maxCount });
  });
  return { adapters, result };
}

it('returns compressed, persisted photos in the order taken', async () => {
  const { adapters, result } = await openCamera();

  for (const name of ['Take photo', 'Add another', 'Take photo', 'Use 2 photos']) await pressButton(name);

  expect((await result).map(({ uri }) => uri)).toEqual([...adapters.files.persistedUris]);
  expect(adapters.photos.compress).toHaveBeenCalledTimes(2);
});

it('replaces a retaken photo and deletes its file', async () => {
  const { adapters, result } = await openCamera();

  for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo']) await pressButton(name);

  const secondUri = await adapters.files.persist.mock.results[1].value;
  expect(await result).toMatchObject([{ uri: secondUri }]);
  expect([...adapters.files.persistedUris]).toEqual([secondUri]);
});

it('offers no further photo at maxCount', async () => {
  await openCamera({ maxCount: 1 });

  await pressButton('Take photo');

  await screen.findByRole('button', { name: 'Use photo' });
  expect(screen.queryByRole('button', { name: 'Add another' })).toBeNull();
});

it('asks before discarding photos, and then deletes them', async () => {
  const { adapters, result } = await openCamera();

  for (const name of ['Take photo', 'Add another', 'Close camera', 'Discard']) await pressButton(name);

  expect(await result).toEqual([]);
  expect(adapters.files.persistedUris.size).toBe(0);
});

it('asks before Android’s back button discards a photo', async () => {
  await openCamera();
  await pressButton('Take photo');

  act(() => void fireEvent(screen.UNSAFE_getByType(FullScreenModal), 'requestClose'));

  expect(await screen.findByText('Discard 1 photo?')).toBeOnTheScreen();
});

it('says so when a photo cannot be saved', async () => {
  const { adapters } = await openCamera();
  adapters.files.persist.mockRejectedValueOnce(new Error('No space left on device'));

  await pressButton('Take photo');

  expect(await screen.findByText('The camera didn’t work. Try again.')).toBeOnTheScreen();
});

it('links to Settings when the user refuses the permission', async () => {
  const adapters = createTestAdapters();
  Object.assign(adapters.camera.permission, { status: 'undetermined', answer: 'denied' });
  await openCamera({ adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(adapters.launcher.openSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('does not ask again when a refused permission reads as undetermined', async () => {
  const adapters = createTestAdapters();
  adapters.camera.permission.status = 'undetermined';
  adapters.camera.permission.request.mockResolvedValue('denied');
  await openCamera({ adapters });

  await act(async () => adapters.appState.setForeground(true));

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(adapters.camera.permission.request).toHaveBeenCalledTimes(1);
});
