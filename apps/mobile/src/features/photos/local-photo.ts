import { getServerNow } from '@/api/server-clock';
import type { DeviceAdapters, DeviceImage } from '@/device';

/** A compressed photo in storage that survives a restart. Its owner deletes it with `files.remove(uri)`. */
export type LocalPhoto = {
  /** Also the upload's idempotency key. */
  id: string;
  uri: string;
  /** ISO 8601, by the server's clock. */
  takenAt: string;
};

/** A photo to show: one from the server, or a local one with its upload state. */
export type DisplayPhoto = {
  id: string;
  uri: string;
  /** From 0 to 1 while it uploads. */
  progress?: number;
  hasFailed?: boolean;
};

export function toDisplayPhotos(photos: { id: string; url: string }[]): DisplayPhoto[] {
  return photos.map(({ id, url }) => ({ id, uri: url }));
}

export async function createLocalPhoto(adapters: DeviceAdapters, image: DeviceImage): Promise<LocalPhoto> {
  const takenAt = new Date(getServerNow()).toISOString();
  const compressedImage = await adapters.photos.compress(image);
  return { id: adapters.createUuid(), uri: await adapters.files.persist(compressedImage.uri), takenAt };
}
