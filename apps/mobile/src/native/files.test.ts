import { File, Paths } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

async function persistCachedPhoto() {
  const cachedFile = new File(Paths.cache, 'photo.jpg');
  cachedFile.write('jpeg');
  return files.persist(cachedFile.uri);
}

it('persists a photo in the documents directory', async () => {
  const uri = await persistCachedPhoto();

  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('jpeg');
});

it('leaves no copy of a persisted photo in the cache', async () => {
  await persistCachedPhoto();

  expect(new File(Paths.cache, 'photo.jpg').exists).toBe(false);
});

it('uploads a photo whose URI is from before the documents directory moved', async () => {
  const uri = await persistCachedPhoto();
  const name = Paths.basename(uri);

  const part = await files.getUploadPart(`file:///previous-container/photos/${name}`);

  expect(part).toEqual({ uri, name, type: 'image/jpeg' });
});

it('rejects the upload of a removed photo', async () => {
  const uri = await persistCachedPhoto();
  await files.remove(uri);

  await expect(files.getUploadPart(uri)).rejects.toThrow('No persisted file');
});

it('ignores the removal of a photo that is already gone', async () => {
  await expect(files.remove('file:///documents/photos/gone.jpg')).resolves.toBeUndefined();
});

it('resolves a URI from before the documents directory moved', async () => {
  const uri = await persistCachedPhoto();

  expect(files.resolveUri(`file:///previous-container/photos/${Paths.basename(uri)}`)).toBe(uri);
});
