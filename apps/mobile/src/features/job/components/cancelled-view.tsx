import type { CancellationCause, JobResponse } from '@longbed/api-client';
import { formatDate, formatDayTime, formatMoney, formatPrice, joinDetails, sizeTierLabels } from '@longbed/shared';
import { StackActions, useNavigation } from '@react-navigation/native';

import { AmountLines, Button, Card, IconTile, ItemCard, Row, Screen, Stack } from '@/components';
import { useBookAgain } from '@/features/booking/hooks/use-book-again';
import { PaymentPrompt } from '@/features/payments/components/payment-prompt';

import { HelpButton } from './help-button';
import { JobStops } from './job-details';
import { SheetHeading } from './sheet-heading';

const causeMessages: Record<CancellationCause, string> = {
  customer: 'You cancelled this haul.',
  no_driver: 'We couldn’t find a driver in time. Sorry about that.',
  payment: 'We couldn’t hold the fare on your card before the pickup time.',
  cannot_pick_up: 'Your driver waited but couldn’t pick up the item. Support will follow up.',
  ops: 'Longbed support cancelled this haul.',
};

export function CancelledView({ job }: { job: JobResponse }) {
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  const chargeCents = job.chargeCents ?? 0;

  return (
    <Screen
      title="Haul cancelled"
      subtitle={job.cancelledAt ? formatDayTime(job.cancelledAt) : undefined}
      headerRight={<HelpButton jobId={job.id} variant="filled" />}
      footer={
        <>
          {chargeCents > 0 ? (
            <Button
              label="View receipt"
              variant="outline"
              onPress={() => navigation.navigate('Receipt', { jobId: job.id })}
            />
          ) : (
            <Button label="Book again" variant="outline" onPress={() => bookAgain(job)} />
          )}
          <Button label="Back to Home" onPress={() => navigation.dispatch(StackActions.popToTop())} />
        </>
      }
    >
      <Row gap="md">
        <IconTile
          name={chargeCents > 0 ? 'receipt-outline' : 'checkmark'}
          tone={chargeCents > 0 ? 'warning' : 'success'}
          size={48}
          isRound
        />
        <Stack isFlexible>
          <SheetHeading
            title={chargeCents > 0 ? `${formatPrice(chargeCents)} charge` : 'No charge'}
            subtitle={causeMessages[job.cancellationCause ?? 'ops']}
          />
        </Stack>
      </Row>
      <PaymentPrompt job={job} />
      <ItemCard
        sizeTier={job.sizeTier}
        title={job.itemDescription}
        subtitle={joinDetails(sizeTierLabels[job.sizeTier], `booked ${formatDate(job.createdAt)}`)}
      />
      <JobStops job={job} />
      <Card>
        <AmountLines
          lines={[
            { label: `${formatPrice(job.fareCents)} fare`, value: 'Not charged' },
            { label: chargeCents > 0 ? 'Charge' : 'Total', value: formatMoney(chargeCents), isTotal: true },
          ]}
        />
      </Card>
    </Screen>
  );
}
