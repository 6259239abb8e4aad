import type { JobSummary } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';

import { confirm } from '@/components';

import { hasContent } from '../draft';
import { useDraftStore } from './use-draft';

type PastJob = Pick<JobSummary, 'pickup' | 'dropoff' | 'itemDescription' | 'sizeTier'>;

/** Returns a function that opens New Job with the stops and the item of a past job. */
export function useBookAgain(): (job: PastJob) => Promise<void> {
  const navigation = useNavigation();
  const store = useDraftStore();

  return async ({ pickup, dropoff, itemDescription, sizeTier }) => {
    const canReplaceDraft =
      !hasContent(store.getState()) ||
      (await confirm({
        title: 'Replace your unfinished booking?',
        message: 'You started another haul and haven’t booked it yet.',
        confirmLabel: 'Replace it',
        cancelLabel: 'Keep it',
      }));
    if (!canReplaceDraft) return;
    store.resetDraft({ pickup, dropoff, itemDescription, sizeTier });
    navigation.navigate('NewJobWhere');
  };
}
