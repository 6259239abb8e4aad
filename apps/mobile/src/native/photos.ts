import { JPEG_QUALITIES, MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PIXELS } from '@longbed/shared';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { DeviceImage, PhotosAdapter } from '@/device';

/** Measures the decoded image, since a picker's reported size can ignore the EXIF rotation. */
async function renderWithinSideLimit(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_SIDE_PIXELS) return original;
    original.release();
    const size = width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS };
    return await context.resize(size).renderAsync();
  } finally {
    context.release();
  }
}

async function saveWithinByteLimit(image: ImageRef): Promise<DeviceImage> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(uri);
    if (file.size <= MAX_PHOTO_BYTES) return { uri, width, height };
    file.delete();
  }
  throw new Error(`The photo exceeds MAX_PHOTO_BYTES=${MAX_PHOTO_BYTES} at quality=${JPEG_QUALITIES.at(-1)}`);
}

export const photos: PhotosAdapter = {
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's picker ignores the limit before the system photo picker is installed.
    return (assets ?? []).slice(0, maxCount).map(({ uri, width, height }) => ({ uri, width, height }));
  },

  async compress({ uri }) {
    const image = await renderWithinSideLimit(uri);
    try {
      return await saveWithinByteLimit(image);
    } finally {
      image.release();
      // The camera and the picker write their own copy to the cache, with the photo's location in its EXIF data.
      new File(uri).delete();
    }
  },
};
