import type { JobResponse, ReceiptResponse } from '@longbed/api-client';
import { formatMoney } from '@longbed/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { AmountLines, Button, Card, ErrorBanner, QueryState, SkeletonList } from '@/components';
import { getDriverName } from '@/features/job/job-fields';
import { CardPicker } from '@/features/payments/components/card-picker';
import { useDiscardGuard } from '@/navigation/use-discard-guard';

import { DeliveryScreen } from './delivery-screen';
import { RatingForm, SavedRating } from './rating-card';
import { CustomTipField, TipPicker } from './tip-picker';
import { useFeedbackForm } from '../hooks/use-feedback-form';
import { useReceipt } from '../hooks/use-receipt';
import { buildChargeLines } from '../receipt-lines';

/** The screen of a delivered job. The fare is captured without it; it adds the rating and the tip. */
export function CompleteAndPay({ job }: { job: JobResponse }) {
  const receiptQuery = useReceipt(job);

  return receiptQuery.data ? (
    <FeedbackScreen job={job} receipt={receiptQuery.data} />
  ) : (
    <DeliveryScreen job={job}>
      <QueryState query={receiptQuery} skeleton={<SkeletonList rowHeight={110} />}>
        {() => null}
      </QueryState>
    </DeliveryScreen>
  );
}

function getSubmitLabel({ tipCents, isTipCustom, hasNewRating }: ReturnType<typeof useFeedbackForm>): string {
  const tipLabel = tipCents > 0 ? `${formatMoney(tipCents)} tip` : isTipCustom && 'tip';
  const parts = [tipLabel, hasNewRating && 'rating'].filter(Boolean);
  return parts.length > 0 ? `Send ${parts.join(' and ')}` : 'View receipt';
}

function FeedbackScreen({ job, receipt }: { job: JobResponse; receipt: ReceiptResponse }) {
  const navigation = useNavigation();
  const feedback = useFeedbackForm(job, receipt);
  const { control, rating, tipCents, cardSelection, submission } = feedback;
  const driverName = getDriverName(job);

  useDiscardGuard(feedback.hasUnsentComment);
  useEffect(() => {
    if (submission.isSuccess) navigation.dispatch(StackActions.popTo('Receipt', { jobId: job.id }));
  }, [job.id, navigation, submission.isSuccess]);

  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      {receipt.tipOptions && feedback.isTipCustom && <CustomTipField control={control} options={receipt.tipOptions} />}
      {cardSelection && tipCents > 0 && (
        <CardPicker selectedCard={cardSelection.selectedCard} onSelect={cardSelection.selectCard} />
      )}
      <Button label={getSubmitLabel(feedback)} isLoading={submission.isPending} onPress={feedback.sendFeedback} />
    </>
  );

  return (
    <DeliveryScreen job={job} footer={footer}>
      {rating ? (
        <SavedRating rating={rating} driverName={driverName} />
      ) : (
        <RatingForm control={control} driverName={driverName} isRefused={feedback.isRatingRefused} />
      )}
      {receipt.tipOptions && <TipPicker control={control} options={receipt.tipOptions} driverName={driverName} />}
      <Card>
        <AmountLines lines={buildChargeLines(job, receipt, tipCents)} />
      </Card>
    </DeliveryScreen>
  );
}
