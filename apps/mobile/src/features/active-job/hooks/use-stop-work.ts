import type { ClientConfig } from '@longbed/api-client';
import type { Coordinate } from '@longbed/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getServerNow } from '@/api/server-clock';
import { showToast } from '@/components';
import { useDevice } from '@/device';
import { useDriverService, useDriverState } from '@/features/driver/hooks/use-driver';
import { useIsWithinRadius, usePositionStore } from '@/features/location/hooks/use-position';
import { useOfflineQueue } from '@/features/offline-queue/hooks/use-offline-queue';
import type { LocalPhoto } from '@/features/photos/local-photo';
import { capturePhotos } from '@/features/photos/photo-capture';

import { confirmPosition } from '../confirm-position';
import { getJobPhotos } from '../job-progress';
import { stopWordings } from '../stop-wordings';
import type { JobInProgress } from './use-job-in-progress';

const stopSteps = {
  pickup: { purpose: 'pickup', entryKind: 'job_start' },
  dropoff: { purpose: 'delivery', entryKind: 'job_complete' },
} as const;

/** The driver's work at the next stop: arriving, its photos and its step. Every write goes through the queue. */
export function useStopWork(
  { job, stopKind, entries }: JobInProgress,
  { arrivalRadiusM, maxPhotoCount }: ClientConfig,
) {
  const { files, haptics, crashReporter } = useDevice();
  const { updateAssignment } = useDriverService();
  const { getCurrentPosition } = usePositionStore();
  const queue = useOfflineQueue();
  const { purpose, entryKind } = stopSteps[stopKind];
  const { id: jobId, [stopKind]: stop } = job;
  const photos = getJobPhotos(job, entries, purpose);
  const isNearStop = useIsWithinRadius(stop, arrivalRadiusM);
  const hasMarkedArrival = useDriverState(({ assignment }) => assignment?.arrivedAt === stopKind);

  // Arrival is stored, so that a drifting fix cannot take the screen back a step.
  useEffect(() => {
    if (isNearStop) updateAssignment(jobId, () => ({ arrivedAt: stopKind }));
  }, [isNearStop, jobId, stopKind, updateAssignment]);

  async function getCoordinate(): Promise<Coordinate | null> {
    const position = await getCurrentPosition();
    return position && { lat: position.lat, lng: position.lng };
  }

  function reportSaveFailure(error: Error) {
    crashReporter.recordError(error);
    showToast('We couldn’t save that on your phone. Free up some space and try again.', 'danger');
  }

  async function enqueuePhoto({ id, uri, takenAt }: LocalPhoto, position: Coordinate | null) {
    try {
      await queue.enqueue({ id, kind: 'job_photo', groupId: jobId, payload: { purpose, uri, takenAt, position } });
    } catch (error) {
      await files.remove(uri);
      throw error;
    }
  }

  const photoAddition = useMutation({
    async mutationFn() {
      const { photoLabel: title, photoHint: hint } = stopWordings[stopKind];
      // The fix is requested while the camera is open, so that it delays nothing.
      const [newPhotos, position] = await Promise.all([
        capturePhotos({ title, hint, maxCount: maxPhotoCount - photos.length }),
        getCoordinate(),
      ]);
      await Promise.all(newPhotos.map((photo) => enqueuePhoto(photo, position)));
    },
    onError: reportSaveFailure,
  });

  const photoRemoval = useMutation({
    async mutationFn(photoId: string) {
      // A queued photo may have reached the server although its response was lost, so the removal is always sent.
      await queue.enqueue({ id: `remove:${photoId}`, kind: 'job_photo_removal', groupId: jobId, payload: { photoId } });
      await queue.discard(({ id }) => id === photoId);
    },
    onError: reportSaveFailure,
  });

  const step = useMutation({
    async mutationFn() {
      const position = await getCoordinate();
      if (!(await confirmPosition({ position, stop, stopKind, radiusMeters: arrivalRadiusM }))) return;
      const payload = { deviceTime: new Date(getServerNow()).toISOString(), position };
      await queue.enqueue({ id: `${entryKind}:${jobId}`, kind: entryKind, groupId: jobId, payload });
      haptics.play('success');
    },
    onError: reportSaveFailure,
  });

  return {
    isNearStop,
    hasArrived: isNearStop || hasMarkedArrival || photos.length > 0,
    markArrival: () => updateAssignment(jobId, () => ({ arrivedAt: stopKind })),
    photos,
    addPhotos: () => !photoAddition.isPending && photoAddition.mutate(),
    removePhoto: (photoId: string) => photoRemoval.mutate(photoId),
    canFinishStop: photos.some(({ hasFailed }) => !hasFailed) && !photoAddition.isPending,
    finishStop: () => step.mutate(),
    isFinishingStop: step.isPending,
  };
}
