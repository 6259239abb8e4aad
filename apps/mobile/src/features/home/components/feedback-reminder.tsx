import { listJobsOptions, type JobSummary } from '@longbed/api-client';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { Icon, ItemCard, useIsNarrow } from '@/components';
import { useRating } from '@/features/receipts/hooks/use-rating';
import { useReceipt } from '@/features/receipts/hooks/use-receipt';

function getDeliveryTime({ deliveredAt, createdAt }: JobSummary): number {
  return Date.parse(deliveredAt ?? createdAt);
}

/** Leads to Complete & Pay of the latest delivery, until it is rated or tipped or its tip window closes. */
export function FeedbackReminder() {
  const jobs = useQuery(listJobsOptions({ query: { filter: 'completed' } })).data?.items ?? [];
  const [latestJob] = [...jobs].sort((first, second) => getDeliveryTime(second) - getDeliveryTime(first));

  return latestJob ? <ReminderCard key={latestJob.id} job={latestJob} /> : null;
}

function ReminderCard({ job }: { job: JobSummary }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { data: receipt } = useReceipt(job);
  const { rating } = useRating(job.id, receipt);

  if (!receipt?.tipOptions || rating) return null;
  return (
    <ItemCard
      sizeTier={job.sizeTier}
      title="Your haul has arrived"
      subtitle="See the photos, rate and tip"
      trailing={!isNarrow && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      onPress={() => navigation.navigate('Job', { jobId: job.id })}
    />
  );
}
