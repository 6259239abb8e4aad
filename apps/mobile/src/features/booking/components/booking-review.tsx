import type { QuoteResponse } from '@longbed/api-client';
import { formatCount, formatDayTime, joinDetails, sizeTierLabels } from '@longbed/shared';

import { ItemCard } from '@/components';
import { JobStops } from '@/features/job/components/job-details';

import { useDraft } from '../hooks/use-draft';

/** The stops and the item, for a last look before Confirm. */
export function BookingReview({ quote }: { quote: QuoteResponse }) {
  const { itemDescription, photos, hasLiftingHelp } = useDraft();

  return (
    <>
      <JobStops job={quote} />
      <ItemCard
        sizeTier={quote.sizeTier}
        title={itemDescription}
        subtitle={joinDetails(
          sizeTierLabels[quote.sizeTier],
          quote.scheduledFor ? formatDayTime(quote.scheduledFor) : 'now',
          photos.length > 0 && formatCount(photos.length, 'photo'),
          hasLiftingHelp && 'help to lift',
        )}
      />
    </>
  );
}
