import type { JobResponse, PhotoResponse } from '@longbed/api-client';

import { toDisplayPhotos, type DisplayPhoto } from '@/features/photos/local-photo';

/** A driver's name is empty once the account is deleted, which happens only after the job has ended. */
export function getDriverName(job: JobResponse): string {
  return job.driver?.firstName || 'your driver';
}

export function getJobPhotos(job: JobResponse, purpose: PhotoResponse['purpose']): DisplayPhoto[] {
  return toDisplayPhotos(job.photos.filter((photo) => photo.purpose === purpose));
}
