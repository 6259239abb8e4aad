import type { JobResponse } from '@longbed/api-client';
import { formatCount } from '@longbed/shared';

import { isActiveStatus, type StopKind } from '@/features/driver/driver-state';
import type { QueueEntry } from '@/features/offline-queue/entry-handlers';
import { toDisplayPhotos, type DisplayPhoto } from '@/features/photos/local-photo';

import type { JobPhotoPurpose } from './job-entries';

export const JOB_ENTRY_KINDS = ['job_photo', 'job_photo_removal', 'job_start', 'job_complete'] as const;

export type JobEntry = QueueEntry<(typeof JOB_ENTRY_KINDS)[number]>;

export function selectJobEntries(entries: QueueEntry[]): JobEntry[] {
  return entries.filter((entry): entry is JobEntry => JOB_ENTRY_KINDS.some((kind) => kind === entry.kind));
}

function hasEntry(entries: JobEntry[], kind: JobEntry['kind']): boolean {
  return entries.some((entry) => entry.kind === kind);
}

/** Returns the stop that the driver works toward, counting the job's queued steps; null once the job is over. */
export function getNextStop(job: JobResponse, entries: JobEntry[]): StopKind | null {
  if (!isActiveStatus(job.status) || hasEntry(entries, 'job_complete')) return null;
  return job.status === 'loaded' || hasEntry(entries, 'job_start') ? 'dropoff' : 'pickup';
}

/** Returns the photos that the job will have once its queued `entries` are sent. */
export function getJobPhotos(job: JobResponse, entries: JobEntry[], purpose: JobPhotoPurpose): DisplayPhoto[] {
  const sentPhotos = toDisplayPhotos(job.photos.filter((photo) => photo.purpose === purpose));
  const photos = new Map(sentPhotos.map((photo) => [photo.id, photo]));
  for (const entry of entries) {
    if (entry.kind === 'job_photo' && entry.payload.purpose === purpose) {
      photos.set(entry.id, { id: entry.id, uri: entry.payload.uri, hasFailed: entry.errorCode !== null });
    } else if (entry.kind === 'job_photo_removal') {
      photos.delete(entry.payload.photoId);
    }
  }
  return [...photos.values()];
}

/** Lists queued work in the driver's words: `2 photos and “Start Job”`. */
export function describeEntries(entries: JobEntry[]): string {
  const photoCount = entries.filter(({ kind }) => kind === 'job_photo').length;
  const parts = [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    hasEntry(entries, 'job_start') && '“Start Job”',
    hasEntry(entries, 'job_complete') && '“Mark Complete”',
  ].filter(Boolean);
  if (parts.length > 1) return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
  return parts[0] || '1 change';
}
