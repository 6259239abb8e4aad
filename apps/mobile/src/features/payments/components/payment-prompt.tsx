import { hasFailedPayment, listJobsOptions, payJobMutation, type JobSummary } from '@longbed/api-client';
import { formatDayTime, formatPrice } from '@longbed/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { storeJob } from '@/api/job-cache';
import { Banner, Button, ErrorBanner, showToast } from '@/components';
import { useReceipt } from '@/features/receipts/hooks/use-receipt';

import { CardSheet } from './card-sheet';
import { useCardSelection } from '../hooks/use-card-selection';

type PromptProps = { job: JobSummary };

/** One prompt for each of the customer's jobs that needs another card. */
export function PaymentPrompts() {
  const unpaidJobs = useQuery(listJobsOptions({ query: { filter: 'unpaid' } })).data?.items ?? [];
  const openJobs = useQuery(listJobsOptions({ query: { filter: 'open' } })).data?.items ?? [];

  return [...unpaidJobs, ...openJobs].filter(hasFailedPayment).map((job) => <PaymentPrompt key={job.id} job={job} />);
}

/** Renders nothing unless the job's charge or the renewal of its hold failed. */
export function PaymentPrompt({ job }: PromptProps) {
  if (!hasFailedPayment(job)) return null;
  return job.paymentStatus === 'payment_failed' ? <FailedChargePrompt job={job} /> : <FailedHoldPrompt job={job} />;
}

function FailedChargePrompt({ job }: PromptProps) {
  const amount = formatPrice(useReceipt(job).data?.dueCents ?? job.chargeCents ?? 0);

  return (
    <CardPrompt
      job={job}
      title="Your payment didn’t go through"
      message={`Pay ${amount} to book your next haul.`}
      actionLabel="Pay now"
      confirmLabel={`Pay ${amount}`}
      successMessage={`Paid ${amount}. Thank you.`}
    />
  );
}

function FailedHoldPrompt({ job }: PromptProps) {
  return (
    <CardPrompt
      job={job}
      title="Your card was declined"
      message={`Choose another before ${formatDayTime(job.scheduledFor ?? job.createdAt)} to keep your booking.`}
      actionLabel="Update"
      confirmLabel={`Hold ${formatPrice(job.fareCents)} on this card`}
      successMessage="Your haul is confirmed."
    />
  );
}

type CardPromptProps = PromptProps & {
  title: string;
  message: string;
  actionLabel: string;
  confirmLabel: string;
  successMessage: string;
};

function CardPrompt({ job, title, message, actionLabel, confirmLabel, successMessage }: CardPromptProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { selectedCard, selectCard } = useCardSelection();
  const payment = useMutation({
    ...payJobMutation(),
    onSuccess(paidJob) {
      setIsOpen(false);
      storeJob(paidJob);
      // The charge may have been waived, or the job cancelled, while the sheet was open.
      const { paymentStatus } = paidJob;
      if (paymentStatus === 'captured' || paymentStatus === 'authorized') showToast(successMessage, 'success');
    },
  });

  return (
    <>
      <Banner
        tone="danger"
        icon="card-outline"
        title={title}
        message={message}
        action={{ label: actionLabel, onPress: () => setIsOpen(true) }}
      />
      <CardSheet
        isVisible={isOpen}
        title="Choose a card"
        message={job.itemDescription}
        selectedCard={selectedCard}
        onSelect={(card) => {
          if (payment.isError) payment.reset();
          selectCard(card);
        }}
        onClose={() => setIsOpen(false)}
      >
        <ErrorBanner error={payment.error} />
        {selectedCard && (
          <Button
            label={confirmLabel}
            isLoading={payment.isPending}
            onPress={() => payment.mutate({ path: { job_id: job.id }, body: { paymentMethodId: selectedCard.id } })}
          />
        )}
      </CardSheet>
    </>
  );
}
