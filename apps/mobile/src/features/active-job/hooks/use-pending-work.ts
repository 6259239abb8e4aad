import { useIsQueueStalled, useQueuedEntries } from '@/features/offline-queue/hooks/use-offline-queue';
import { useConnectionState } from '@/realtime/hooks';

import { describeEntries, JOB_ENTRY_KINDS } from '../job-progress';
import { findRefusedEntry } from '../refused-entries';

/** Describes the job entries on their way to the server. Returns null when there are none. */
export function usePendingWork() {
  const entries = useQueuedEntries(JOB_ENTRY_KINDS);
  const isStalled = useIsQueueStalled();
  const isReconnecting = useConnectionState() === 'reconnecting';
  // A refusal has its own banner, and blocks the entries after it.
  if (entries.length === 0 || findRefusedEntry(entries)) return null;

  const work = describeEntries(entries);
  if (!isReconnecting && !isStalled) {
    return { tone: 'info', icon: 'cloud-upload-outline', label: `Sending ${work}`, shortLabel: 'Sending' } as const;
  }
  const label = isReconnecting ? `No signal. ${work} will send when you’re back.` : `Still trying to send ${work}`;
  const shortLabel = isReconnecting ? 'No signal. Work saved.' : 'Still sending';
  return { tone: 'warning', icon: 'cloud-offline-outline', label, shortLabel } as const;
}
