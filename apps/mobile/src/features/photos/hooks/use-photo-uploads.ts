import { MAX_PHOTO_COUNT } from '@longbed/shared';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { isNetworkError } from '@/api/errors';
import { showErrorToast } from '@/components';
import { useDevice } from '@/device';

import type { DisplayPhoto } from '../local-photo';
import type { CaptureOptions } from '../photo-capture';
import { uploadLocalPhoto, type UploadPurpose } from '../upload-photo';
import { usePhotoPicker } from './use-photo-picker';

/** What a draft stores of a photo. */
export type DraftPhoto = { id: string; uri: string; isUploaded: boolean };

type PhotoUploadOptions = CaptureOptions & {
  purpose: UploadPurpose;
  /** Restored from a draft. Those that are not uploaded yet start again. */
  initialPhotos?: DraftPhoto[];
  /** Saves to a draft, which then owns the files. Without it they are deleted on unmount. */
  onChange?: (photos: DraftPhoto[]) => void;
};

/** Picks photos and uploads each at once, with progress and retry. */
export function usePhotoUploads({
  purpose,
  maxCount = MAX_PHOTO_COUNT,
  initialPhotos = [],
  onChange,
  ...captureOptions
}: PhotoUploadOptions) {
  const { files } = useDevice();
  const pickPhotos = usePhotoPicker();
  const [draftPhotos, setDraftPhotos] = useState(initialPhotos);
  const [progressById, setProgressById] = useState<Record<string, number | 'failed'>>({});

  const photos = useMemo(
    () =>
      draftPhotos.map(({ id, uri, isUploaded }): DisplayPhoto => {
        const progress = progressById[id] ?? 0;
        if (isUploaded) return { id, uri };
        return progress === 'failed' ? { id, uri, hasFailed: true } : { id, uri, progress };
      }),
    [draftPhotos, progressById],
  );

  async function uploadDraftPhoto(photo: DraftPhoto) {
    const setProgress = (progress: number | 'failed') =>
      setProgressById((current) => ({ ...current, [photo.id]: progress }));
    setProgress(0);
    try {
      await uploadLocalPhoto(photo, { files, purpose, onProgress: setProgress });
      setDraftPhotos((current) => current.map((item) => (item.id === photo.id ? { ...item, isUploaded: true } : item)));
    } catch (error) {
      setProgress('failed');
      // The tile already offers Retry, which is all that a lost signal needs.
      if (!isNetworkError(error)) showErrorToast(error);
    }
  }

  function removePhotos(removedPhotos: DraftPhoto[]) {
    setDraftPhotos((current) => current.filter((photo) => !removedPhotos.some(({ id }) => id === photo.id)));
    removedPhotos.forEach(({ uri }) => void files.remove(uri));
  }

  /** With a `maxCount` of 1, the new photo replaces the current one. */
  async function addPhotos() {
    const isReplacing = maxCount === 1;
    const pickedPhotos = await pickPhotos({ ...captureOptions, maxCount: isReplacing ? 1 : maxCount - photos.length });
    if (pickedPhotos.length === 0) return;

    const newPhotos = pickedPhotos.map(({ id, uri }) => ({ id, uri, isUploaded: false }));
    if (isReplacing) removePhotos(draftPhotos);
    setDraftPhotos((current) => [...current, ...newPhotos]);
    await Promise.all(newPhotos.map(uploadDraftPhoto));
  }

  const reportChange = useEffectEvent((changedPhotos: DraftPhoto[]) => onChange?.(changedPhotos));
  const resumeUploads = useEffectEvent(() =>
    draftPhotos.filter(({ isUploaded }) => !isUploaded).forEach(uploadDraftPhoto),
  );
  const releaseFiles = useEffectEvent(() => {
    if (!onChange) removePhotos(draftPhotos);
  });

  useEffect(() => {
    reportChange(draftPhotos);
  }, [draftPhotos]);

  useEffect(() => {
    resumeUploads();
    return () => releaseFiles();
  }, []);

  return {
    photos,
    photoIds: draftPhotos.filter(({ isUploaded }) => isUploaded).map(({ id }) => id),
    isUploading: photos.some(({ progress }) => progress !== undefined),
    hasFailed: photos.some(({ hasFailed }) => hasFailed),
    add: addPhotos,
    retry: (photoId: string) => draftPhotos.filter(({ id }) => id === photoId).forEach(uploadDraftPhoto),
    remove: (photoId: string) => removePhotos(draftPhotos.filter(({ id }) => id === photoId)),
  };
}
