import { formatPrice } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { getErrorCode, getErrorMessage, isRetryableError, isServiceError } from '@/api/errors';
import { invalidateOperations } from '@/api/query-client';
import { Banner, EmptyState, ErrorBanner, ErrorState } from '@/components';

/** Takes the place of the price when the server gives none, and leads to the step that can fix it. */
export function QuoteErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useNavigation();

  if (isRetryableError(error)) return <ErrorState error={error} onRetry={onRetry} />;
  if (getErrorCode(error) === 'slot_unavailable') {
    const pickAnotherTime = () => {
      void invalidateOperations('getSlotCalendar');
      navigation.goBack();
    };
    return (
      <EmptyState
        icon="calendar-outline"
        title="That time is too soon now"
        message={getErrorMessage(error)}
        action={{ label: 'Pick another time', onPress: pickAnotherTime }}
      />
    );
  }
  // The contact's phone number is the one value that the server checks more strictly than the form.
  const isContactRefused = getErrorCode(error) === 'invalid_request';
  return (
    <EmptyState
      icon={isContactRefused ? 'call-outline' : 'map-outline'}
      title="We can’t price this haul"
      message={isContactRefused ? 'A contact’s phone number isn’t a valid US number.' : getErrorMessage(error)}
      action={{ label: 'Edit the stops', onPress: () => navigation.navigate('NewJobWhere', undefined, { pop: true }) }}
    />
  );
}

export function RequoteBanner({ previousCents, priceCents }: { previousCents: number; priceCents: number }) {
  return previousCents === priceCents ? (
    <Banner tone="info" icon="refresh" message={`We refreshed your quote. It’s still ${formatPrice(priceCents)}.`} />
  ) : (
    <Banner
      tone="warning"
      title={`The price changed from ${formatPrice(previousCents)} to ${formatPrice(priceCents)}`}
      message="Your quote expired, so we priced the route again."
    />
  );
}

export function ConfirmErrorBanner({ error }: { error: unknown }) {
  if (isServiceError(error)) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="We didn’t hear back"
        message="We’re checking on it. Confirming again won’t book you twice."
      />
    );
  }
  return <ErrorBanner error={error} />;
}
