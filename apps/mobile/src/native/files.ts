import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilesAdapter } from '@/device';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

/** Resolves by name, because iOS moves the documents directory when the app is updated. */
function getPersistedFile(uri: string): File {
  return new File(getPhotoDirectory(), Paths.basename(uri));
}

export const files: FilesAdapter = {
  async persist(uri) {
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, `${randomUUID()}.jpg`);
    await new File(uri).move(destination);
    return destination.uri;
  },

  resolveUri: (uri) => getPersistedFile(uri).uri,

  async remove(uri) {
    const file = getPersistedFile(uri);
    if (file.exists) file.delete();
  },

  async getUploadPart(uri) {
    const file = getPersistedFile(uri);
    // React Native reports a missing file as a network error, which a caller would retry without end.
    if (!file.exists) throw new Error(`No persisted file exists at uri=${file.uri}`);
    // React Native's FormData takes this descriptor in place of a Blob, and streams the file.
    return { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob;
  },
};
