import type { CancellationCause, JobResponse } from '@longbed/api-client';
import { formatMiles, formatMoney, joinDetails, sizeTierLabels } from '@longbed/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { AmountCard, Button, EmptyState, IconTile, ItemCard, Screen, Stack, useIsShortScreen } from '@/components';
import { useDriverService } from '@/features/driver/hooks/use-driver';
import { useQueuedEntries } from '@/features/offline-queue/hooks/use-offline-queue';
import { PhotoGrid } from '@/features/photos/components/photo-grid';

import { getJobPhotos, JOB_ENTRY_KINDS } from '../job-progress';
import { PendingWorkBanner, RefusedWorkBanner } from './queue-notices';
import { SupersededStepBanner } from './superseded-step-banner';

const PHOTO_HEIGHT = 120;

const cancellationMessages: Partial<Record<CancellationCause, string>> = {
  customer: 'The customer cancelled this haul.',
  cannot_pick_up: 'Thanks for waiting. Support will follow up with you.',
};

function describeEnding(job: JobResponse, isReleased: boolean) {
  if (isReleased) {
    const message = 'This haul is no longer yours. We’re sending another driver.';
    return { icon: 'swap-horizontal', tone: 'warning', title: 'Haul reassigned', message } as const;
  }
  if (job.status === 'cancelled') {
    const message = cancellationMessages[job.cancellationCause ?? 'ops'] ?? 'Longbed support cancelled this haul.';
    return { icon: 'close', tone: 'warning', title: 'Haul cancelled', message } as const;
  }
  const message = 'Nice work. This haul is done.';
  return { icon: 'checkmark', tone: 'success', title: 'Delivered', message } as const;
}

function describePay(job: JobResponse): string {
  if (job.status === 'cancelled') return 'For your time. It’s in your next payout.';
  if (job.tipCents > 0) return `Includes a ${formatMoney(job.tipCents)} tip`;
  return `Your share of the ${formatMoney(job.chargeCents ?? job.fareCents)} fare, plus any tip`;
}

/** How a job ended for its driver, and what it earned. */
export function JobSummary({ job, isReleased }: { job: JobResponse; isReleased: boolean }) {
  const navigation = useNavigation();
  const { updateAssignment } = useDriverService();
  const entries = useQueuedEntries(JOB_ENTRY_KINDS, job.id);
  const { icon, tone, ...wording } = describeEnding(job, isReleased);
  const payCents = isReleased ? 0 : job.driverShareCents + job.tipCents;
  const isShortScreen = useIsShortScreen();
  const helpButton = (
    <Button
      label="Get help"
      variant="text"
      onPress={() => navigation.navigate('NewSupportThread', { jobId: job.id, topic: 'driving' })}
    />
  );

  // Done, a swipe and Android's back button all count as having seen the summary.
  useEffect(
    () => navigation.addListener('beforeRemove', () => updateAssignment(job.id, () => ({ isDismissed: true }))),
    [job.id, navigation, updateAssignment],
  );

  return (
    <Screen
      hasOfflineBanner={entries.length === 0}
      footer={
        <Stack gap="xs">
          <Button label="Done" size="large" onPress={() => navigation.dispatch(StackActions.popToTop())} />
          {!isShortScreen && helpButton}
        </Stack>
      }
    >
      <EmptyState
        illustration={<IconTile name={icon} tone={tone} size={isShortScreen ? 52 : 72} isRound />}
        {...wording}
      />
      <SupersededStepBanner jobId={job.id} />
      <RefusedWorkBanner />
      <PendingWorkBanner />
      {payCents > 0 && (
        <AmountCard
          label="You earned"
          amount={formatMoney(payCents)}
          caption={describePay(job)}
          onPress={() => navigation.navigate('Earnings')}
        />
      )}
      <ItemCard
        sizeTier={job.sizeTier}
        title={job.itemDescription}
        subtitle={joinDetails(sizeTierLabels[job.sizeTier], `${formatMiles(job.distanceKm)} to ${job.dropoff.street}`)}
      />
      <PhotoGrid label="Delivery photos" photos={getJobPhotos(job, entries, 'delivery')} height={PHOTO_HEIGHT} />
      {isShortScreen && helpButton}
    </Screen>
  );
}
