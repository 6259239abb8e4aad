import { uploadPhoto, type PhotoUpload } from '@longbed/api-client';
import { UPLOAD_TIMEOUT_MS } from '@longbed/shared';

import { serializeMultipartBody, type FilesAdapter } from '@/device';

import type { LocalPhoto } from './local-photo';

export type UploadPurpose = PhotoUpload['purpose'];

type UploadOptions = {
  files: FilesAdapter;
  purpose: UploadPurpose;
  /** Receives the share sent so far, from 0 to 1. */
  onProgress?: (progress: number) => void;
};

/** Uploads a photo that a job, an application or a message attaches later. A repeat is safe. */
export async function uploadLocalPhoto(
  { id, uri }: Pick<LocalPhoto, 'id' | 'uri'>,
  { files, purpose, onProgress }: UploadOptions,
): Promise<void> {
  await uploadPhoto({
    body: { id, purpose, file: await files.getUploadPart(uri) },
    bodySerializer: serializeMultipartBody,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
