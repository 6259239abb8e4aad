import { formatCount, formatDayTime, joinDetails, sizeTierLabels } from '@longbed/shared';

import { ItemCard } from '@/components';
import { JobStops } from '@/features/job/components/job-details';

import { useDraft } from '../hooks/use-draft';

/** The draft's stops and item, for a last look before Confirm. */
export function BookingReview() {
  const { pickup, dropoff, sizeTier, itemDescription, photos, hasLiftingHelp, isScheduled, scheduledFor } = useDraft();
  if (!pickup || !dropoff || !sizeTier) return null;

  return (
    <>
      <JobStops job={{ pickup, dropoff }} />
      <ItemCard
        sizeTier={sizeTier}
        title={itemDescription}
        subtitle={joinDetails(
          sizeTierLabels[sizeTier],
          isScheduled && scheduledFor ? formatDayTime(scheduledFor) : 'now',
          photos.length > 0 && formatCount(photos.length, 'photo'),
          hasLiftingHelp && 'help to lift',
        )}
      />
    </>
  );
}
