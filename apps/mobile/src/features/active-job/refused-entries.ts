import { getCodeMessage } from '@/api/errors';

import type { JobEntry } from './job-progress';

const refusalTitles: Record<JobEntry['kind'], string> = {
  job_photo: 'A photo wasn’t accepted',
  job_photo_removal: 'A photo wasn’t removed',
  job_start: 'Start Job didn’t go through',
  job_complete: 'Mark Complete didn’t go through',
};

export function findRefusedEntry(entries: JobEntry[]): JobEntry | undefined {
  return entries.find(({ errorCode }) => errorCode !== null);
}

export function describeRefusal({ kind, errorCode }: JobEntry): { title: string; message: string } {
  return { title: refusalTitles[kind], message: getCodeMessage(errorCode ?? undefined) };
}
