import {
  completeJob,
  deleteJobPhoto,
  startJob,
  uploadJobPhoto,
  type JobStepRequest,
  type PhotoResponse,
} from '@longbed/api-client';
import { UPLOAD_TIMEOUT_MS } from '@longbed/shared';
import type { Coordinate } from '@longbed/shared';

import { serializeMultipartBody, type DeviceAdapters } from '@/device';
import { getDriverStore, type DriverStore } from '@/features/driver/driver-store';
import type { EntryHandler } from '@/features/offline-queue/entry';

export type JobPhotoPurpose = 'pickup' | 'delivery';

type JobPhotoPayload = { purpose: JobPhotoPurpose; uri: string; takenAt: string; position: Coordinate | null };

async function loadDriverStore(adapters: DeviceAdapters, userId: string): Promise<DriverStore> {
  const driver = getDriverStore(adapters, userId);
  await driver.hydration;
  return driver;
}

/** Replaces the stored job's photo `photoId` with `photos`, so that it is current when the entry leaves the queue. */
function replacePhoto(driver: DriverStore, jobId: string, photoId: string, photos: PhotoResponse[]): void {
  driver.commitChange();
  driver.updateAssignment(jobId, ({ job }) => ({
    job: { ...job, photos: [...job.photos.filter(({ id }) => id !== photoId), ...photos] },
  }));
}

/** The group of each of these entries is its job's id, and a photo's id is its entry's id. */
export const jobPhotoHandler: EntryHandler<JobPhotoPayload> = {
  async send({ id, groupId: jobId, payload: { purpose, uri, takenAt, position } }, adapters, userId) {
    const { data: photo } = await uploadJobPhoto({
      path: { job_id: jobId },
      body: { id, purpose, takenAt, ...position, file: await adapters.files.getUploadPart(uri) },
      bodySerializer: serializeMultipartBody,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    replacePhoto(await loadDriverStore(adapters, userId), jobId, id, [photo]);
  },

  release: ({ payload }, { files }) => files.remove(payload.uri),
};

export const jobPhotoRemovalHandler: EntryHandler<{ photoId: string }> = {
  async send({ groupId: jobId, payload: { photoId } }, adapters, userId) {
    await deleteJobPhoto({ path: { job_id: jobId, photo_id: photoId } });
    replacePhoto(await loadDriverStore(adapters, userId), jobId, photoId, []);
  },
};

function createStepHandler(sendStep: typeof startJob | typeof completeJob): EntryHandler<JobStepRequest> {
  return {
    async send({ groupId: jobId, payload }, adapters, userId) {
      const { data } = await sendStep({ path: { job_id: jobId }, body: payload });
      const driver = await loadDriverStore(adapters, userId);

      if (data.job) driver.updateJob(data.job);
      else driver.updateAssignment(jobId, () => ({ isReleased: true }));
      const { supportThreadId } = data;
      driver.commitChange(supportThreadId ? { supersededStep: { jobId, supportThreadId } } : {});
    },
  };
}

export const jobStartHandler = createStepHandler(startJob);

export const jobCompleteHandler = createStepHandler(completeJob);
