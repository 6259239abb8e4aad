import { listJobsOptions, type CreateQuoteRequest } from '@longbed/api-client';
import { formatPrice } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/api/errors';
import { BackButton, Button, MapNotice, MapScreen, Text } from '@/components';
import { CardPicker } from '@/features/payments/components/card-picker';
import { PaymentPrompt } from '@/features/payments/components/payment-prompt';
import { useCardSelection } from '@/features/payments/hooks/use-card-selection';

import { BookingReview } from '../components/booking-review';
import { ConfirmErrorBanner, QuoteErrorState, RequoteBanner } from '../components/quote-notices';
import { QuoteSkeleton, QuoteSummary } from '../components/quote-summary';
import { RouteMap } from '../components/route-map';
import { buildQuoteRequest } from '../draft';
import { useConfirmBooking } from '../hooks/use-confirm-booking';
import { useDraft } from '../hooks/use-draft';
import { useQuote } from '../hooks/use-quote';
import { useTierPrices } from '../hooks/use-tier-prices';
import { formatWeekdayTime } from '../slot-groups';

/** Errors of Confirm that another notice explains. */
const EXPLAINED_ERROR_CODES = new Set<string | undefined>(['quote_expired', 'unpaid_charge']);

export function QuoteScreen() {
  const request = buildQuoteRequest(useDraft());

  // The draft is emptied as soon as the job exists.
  return request && <QuoteView request={request} />;
}

function QuoteView({ request }: { request: CreateQuoteRequest }) {
  const { selectedCard, selectCard } = useCardSelection();
  const { confirmBooking, isConfirming, error: confirmError, clearError } = useConfirmBooking();
  const { quote, previousPriceCents, isValid, error: quoteError, renewQuote } = useQuote(request, isConfirming);
  const previewPolyline = useTierPrices().data?.polyline;
  const unpaidJob = useQuery(listJobsOptions({ query: { filter: 'unpaid' } })).data?.items[0];
  const price = quote && formatPrice(quote.priceCents);

  function renderNotice() {
    if (unpaidJob) return <PaymentPrompt job={unpaidJob} />;
    if (confirmError && !EXPLAINED_ERROR_CODES.has(getErrorCode(confirmError))) {
      return <ConfirmErrorBanner error={confirmError} />;
    }
    if (!isValid || !quote || previousPriceCents === null) return null;
    return <RequoteBanner previousCents={previousPriceCents} priceCents={quote.priceCents} />;
  }

  const notice = renderNotice();
  const footer = (
    <>
      {notice}
      <CardPicker
        selectedCard={selectedCard}
        onSelect={(card) => {
          if (!isConfirming) clearError();
          selectCard(card);
        }}
      />
      <Button
        label={isValid || isConfirming ? `Confirm · ${price}` : 'Getting your price'}
        isLoading={isConfirming}
        disabled={!isValid || !selectedCard || unpaidJob !== undefined}
        onPress={() => quote && selectedCard && confirmBooking({ quote, paymentMethodId: selectedCard.id }, renewQuote)}
      />
      {!notice && (
        <Text variant="small" color="textSecondary" align="center">
          We hold {price ?? 'the fare'} now and charge it on delivery.
        </Text>
      )}
    </>
  );

  return (
    <MapScreen
      topLeft={<BackButton />}
      topCenter={
        request.scheduledFor && (
          <MapNotice tone="info" icon="calendar-outline" label={formatWeekdayTime(request.scheduledFor)} />
        )
      }
      renderMap={(padding) => (
        <RouteMap
          pickup={request.pickup}
          dropoff={request.dropoff}
          polyline={quote?.polyline ?? previewPolyline}
          padding={padding}
        />
      )}
      expandedContent={quote && !quoteError && <BookingReview />}
      footer={!quoteError && footer}
      isMapOptional={notice !== null}
    >
      {quoteError && <QuoteErrorState error={quoteError} onRetry={renewQuote} />}
      {!quoteError && (quote ? <QuoteSummary quote={quote} /> : <QuoteSkeleton />)}
    </MapScreen>
  );
}
