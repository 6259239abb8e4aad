import type { JobResponse, ReceiptResponse, TipOptions } from '@longbed/api-client';
import { formatMoney, formatTime, joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { AmountCard, AmountLines, Card, Icon, IconTile, ListRow, Row, RowText, Stack, StopList } from '@/components';
import { formatWeekdayTime } from '@/features/booking/slot-groups';
import { getDriverName, getJobPhotos } from '@/features/job/job-fields';
import { PaymentPrompt } from '@/features/payments/components/payment-prompt';
import { PhotoGrid } from '@/features/photos/components/photo-grid';

import { useRating } from '../hooks/use-rating';
import { buildReceiptLines } from '../receipt-lines';
import { ChargePill } from './charge-pill';
import { SavedRating } from './rating-card';

type ReceiptProps = { job: JobResponse; receipt: ReceiptResponse };

const PHOTO_GROUPS = [
  { purpose: 'pickup', label: 'Pickup' },
  { purpose: 'delivery', label: 'Delivery' },
] as const;

export function ReceiptDetails({ job, receipt }: ReceiptProps) {
  const navigation = useNavigation();
  const { rating } = useRating(job.id, receipt);
  const hasLines = receipt.lines.length > 0;

  return (
    <>
      <PaymentPrompt job={job} />
      <AmountCard
        label={job.itemDescription}
        amount={formatMoney(receipt.totalCents)}
        caption={hasLines ? undefined : 'You weren’t charged.'}
        trailing={<ChargePill job={job} />}
      />
      {job.deliveredAt && <FeedbackLink job={job} tipOptions={receipt.tipOptions} isRated={rating !== null} />}
      <Card>
        <StopList
          pickup={{
            title: job.pickup.label,
            subtitle: job.loadedAt ? `Picked up ${formatTime(job.loadedAt)}` : 'Pickup',
          }}
          dropoff={{
            title: job.dropoff.label,
            subtitle: job.deliveredAt ? `Delivered ${formatTime(job.deliveredAt)}` : 'Drop-off',
          }}
        />
      </Card>
      <ProofPhotos job={job} />
      {hasLines && (
        <Card>
          <AmountLines lines={buildReceiptLines(job, receipt)} />
        </Card>
      )}
      {rating && <SavedRating rating={rating} driverName={getDriverName(job)} />}
      <Stack>
        {job.driver && (
          <ListRow
            icon="person-outline"
            title={`Driven by ${getDriverName(job)}`}
            subtitle={joinDetails(job.driver.truck, job.driver.plate)}
            hasDivider={receipt.canReportDamage}
          />
        )}
        {receipt.canReportDamage && (
          <ListRow
            icon="alert-circle-outline"
            title="Report damage"
            subtitle="We’ll check it against the photos."
            hasChevron
            onPress={() => navigation.navigate('NewSupportThread', { jobId: job.id, topic: 'damage' })}
          />
        )}
      </Stack>
    </>
  );
}

/** The groups share a row unless one has more than 2 photos, whose tiles would be too small to tap. */
function ProofPhotos({ job }: { job: JobResponse }) {
  const groups = PHOTO_GROUPS.map(({ purpose, label }) => ({
    label,
    photos: getJobPhotos(job, purpose),
  })).filter(({ photos }) => photos.length > 0);

  if (groups.length === 0) return null;
  if (groups.some(({ photos }) => photos.length > 2)) {
    return groups.map((group) => <PhotoGrid key={group.label} {...group} />);
  }
  return (
    <Row gap="sm" align="flex-start">
      {groups.map((group) => (
        <Stack key={group.label} isFlexible>
          <PhotoGrid {...group} height={88} />
        </Stack>
      ))}
    </Row>
  );
}

type FeedbackLinkProps = { job: JobResponse; tipOptions: TipOptions | null; isRated: boolean };

/** Leads back to Complete & Pay while a rating or a tip can still be added. */
function FeedbackLink({ job, tipOptions, isRated }: FeedbackLinkProps) {
  const navigation = useNavigation();
  const action = isRated ? 'Tip' : `Rate${tipOptions ? ' or tip' : ''}`;

  if (isRated && !tipOptions) return null;
  return (
    <Card onPress={() => navigation.navigate('Job', { jobId: job.id })}>
      <Row gap="md">
        <IconTile name={isRated ? 'heart-outline' : 'star-outline'} tone="accent" />
        <RowText
          title={`${action} ${getDriverName(job)}`}
          subtitle={tipOptions && `Tip until ${formatWeekdayTime(tipOptions.availableUntil)}`}
        />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}
