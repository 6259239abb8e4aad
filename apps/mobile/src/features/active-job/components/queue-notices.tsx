import { Banner, MapNotice, showActionSheet, useIsNarrow } from '@/components';
import type { QueueEntry } from '@/features/offline-queue/entry-handlers';
import { useOfflineQueue, useQueuedEntries } from '@/features/offline-queue/hooks/use-offline-queue';
import { useConnectionState } from '@/realtime/hooks';

import { usePendingWork } from '../hooks/use-pending-work';
import { JOB_ENTRY_KINDS } from '../job-progress';
import { describeRefusal, findRefusedEntry } from '../refused-entries';

/** Floats over the map of a job. */
export function PendingWorkNotice() {
  const pendingWork = usePendingWork();
  const isReconnecting = useConnectionState() === 'reconnecting';
  const isNarrow = useIsNarrow();

  if (pendingWork) {
    const { tone, icon, label, shortLabel } = pendingWork;
    return <MapNotice tone={tone} icon={icon} label={isNarrow ? shortLabel : label} />;
  }
  const label = isNarrow ? 'No signal. Keep going.' : 'No signal. You can keep working.';
  return isReconnecting ? <MapNotice icon="cloud-offline-outline" label={label} /> : null;
}

export function PendingWorkBanner() {
  const pendingWork = usePendingWork();

  return pendingWork && <Banner tone={pendingWork.tone} icon={pendingWork.icon} title={pendingWork.label} />;
}

/** Shows the oldest refused job entry, with the two ways to unblock its job. */
export function RefusedWorkBanner() {
  const queue = useOfflineQueue();
  const entries = useQueuedEntries(JOB_ENTRY_KINDS);
  const refusedEntry = findRefusedEntry(entries);
  if (!refusedEntry) return null;

  const { id, kind, groupId } = refusedEntry;
  const wording = describeRefusal(refusedEntry);
  const isStep = kind === 'job_start' || kind === 'job_complete';
  // What follows a step depends on it, and would be refused without it.
  const discardedEntries: QueueEntry[] = isStep
    ? entries.slice(entries.indexOf(refusedEntry)).filter((entry) => entry.groupId === groupId)
    : [refusedEntry];

  function showFixOptions() {
    void showActionSheet({
      ...wording,
      actions: [
        { label: 'Try again', icon: 'refresh', onPress: () => queue.retry(id) },
        {
          label: isStep ? 'Redo this step' : 'Skip it',
          description: discardedEntries.length > 1 ? 'You’ll also redo what you did after it.' : undefined,
          icon: 'arrow-undo-outline',
          isDestructive: true,
          onPress: () => queue.discard((entry) => discardedEntries.some((discarded) => discarded.id === entry.id)),
        },
      ],
    });
  }

  return <Banner tone="danger" {...wording} action={{ label: 'Fix', onPress: showFixOptions }} />;
}
