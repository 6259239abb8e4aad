import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
const mockDeleteFile = jest.fn();
// A saved file's URI ends in its byte count.
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: Number(uri.split('/').at(-1)), delete: () => mockDeleteFile(uri) })),
}));

const SOURCE = { uri: 'file:///cache/source.heic', width: 1, height: 1 };

function mockDecodedImage({ width, height, bytesAtFullQuality = 500_000 }) {
  let scale = 1;
  const context = {
    release: () => {},
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    async renderAsync() {
      const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      const saveAsync = async ({ compress }) => ({ ...size, uri: `file:///cache/${bytesAtFullQuality * compress}` });
      return { ...size, saveAsync, release: () => {} };
    },
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

it.each([
  { width: 4032, height: 3024, expected: { width: 1600, height: 1200 } },
  { width: 3024, height: 4032, expected: { width: 1200, height: 1600 } },
  { width: 800, height: 600, expected: { width: 800, height: 600 } },
])('fits a $width x $height photo within 1600 px', async ({ expected, ...size }) => {
  mockDecodedImage(size);

  expect(await photos.compress(SOURCE)).toMatchObject(expected);
});

it('deletes the full-size source', async () => {
  mockDecodedImage({ width: 4032, height: 3024 });
  mockDeleteFile.mockClear();

  await photos.compress(SOURCE);

  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/source.heic']]);
});

it('lowers the quality until the file is within 1 MB', async () => {
  mockDecodedImage({ width: 1600, height: 1600, bytesAtFullQuality: 1_800_000 });

  expect((await photos.compress(SOURCE)).uri).toBe('file:///cache/900000');
});

it('rejects a photo that no quality brings within 1 MB', async () => {
  mockDecodedImage({ width: 1600, height: 1600, bytesAtFullQuality: 9_000_000 });

  await expect(photos.compress(SOURCE)).rejects.toThrow('exceeds MAX_PHOTO_BYTES=1000000');
});

it('returns no more photos than the limit from a picker that ignores it', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [SOURCE, SOURCE, SOURCE] });

  expect(await photos.pickFromLibrary(2)).toHaveLength(2);
});

it('returns no photos when the picker is dismissed', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickFromLibrary(4)).toEqual([]);
});
