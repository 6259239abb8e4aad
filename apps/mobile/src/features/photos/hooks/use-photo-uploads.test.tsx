import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPhoto } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import { pressButton, renderWithProviders } from '@/testing/render';

import { PhotoStrip } from '../components/photo-strip';
import { usePhotoUploads } from './use-photo-uploads';

function Uploader(options) {
  const { photos, photoIds, add, remove, retry } = usePhotoUploads({ purpose: 'item', title: 'Photos', ...options });
  return (
    <>
      <PhotoStrip photos={photos} onAdd={add} onRemove={remove} onRetry={retry} />
      <Text>{photoIds.length} uploaded</Text>
    </>
  );
}

async function addLibraryPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
}

function getUploadedIds() {
  return httpMock.history.post.map(({ data }) => data.get('id'));
}

it('uploads a library photo with the 120 s timeout', async () => {
  httpMock.onPost('/photos').reply(200, buildPhoto());
  renderWithProviders(<Uploader />);

  await addLibraryPhoto();

  await screen.findByText('1 uploaded');
  expect(httpMock.history.post).toMatchObject([{ timeout: 120_000 }]);
});

it('retries a failed upload under the same id', async () => {
  httpMock.onPost('/photos').networkErrorOnce().onPost('/photos').reply(200, buildPhoto());
  renderWithProviders(<Uploader />);
  await addLibraryPhoto();

  await pressButton('Retry photo 1');

  await screen.findByText('1 uploaded');
  const [firstId] = getUploadedIds();
  expect(getUploadedIds()).toEqual([firstId, firstId]);
});

it('resumes only the unfinished uploads of a draft', async () => {
  httpMock.onPost('/photos').reply(200, buildPhoto());
  const initialPhotos = [
    { id: 'finished', uri: 'file:///documents/1.jpg', isUploaded: true },
    { id: 'unfinished', uri: 'file:///documents/2.jpg', isUploaded: false },
  ];

  renderWithProviders(<Uploader initialPhotos={initialPhotos} onChange={jest.fn()} />);

  await screen.findByText('2 uploaded');
  expect(getUploadedIds()).toEqual(['unfinished']);
});

it('deletes the file of a removed photo', async () => {
  httpMock.onPost('/photos').reply(200, buildPhoto());
  const { adapters } = renderWithProviders(<Uploader />);
  await addLibraryPhoto();
  await screen.findByText('1 uploaded');

  await pressButton('Remove photo 1');

  expect(screen.getByText('0 uploaded')).toBeOnTheScreen();
  expect(adapters.files.persistedUris.size).toBe(0);
});
