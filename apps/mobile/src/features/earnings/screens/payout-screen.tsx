import { getPayoutOptions } from '@longbed/api-client';
import { formatDate, formatDay, formatMoney } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { AmountCard, QueryState, Screen, Section, SkeletonList, StatusPill } from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { EarningsLines } from '../components/earnings-lines';
import { FailedPayoutBanner } from '../components/failed-payout-banner';
import { TotalTiles } from '../components/total-tiles';
import { refreshEarnings } from '../earnings-cache';
import { describeDestination, payoutPills } from '../payout-wording';

export function PayoutScreen({ route }: ScreenProps<'Payout'>) {
  const payoutQuery = useQuery(getPayoutOptions({ path: { payout_id: route.params.payoutId } }));
  const { data } = payoutQuery;

  return (
    <Screen title="Payout" subtitle={data && formatDay(data.sentAt ?? data.createdAt)} onRefresh={refreshEarnings}>
      <QueryState query={payoutQuery} skeleton={<SkeletonList rowCount={4} rowHeight={88} />}>
        {(payout) => (
          <>
            {payout.status === 'failed' && <FailedPayoutBanner />}
            <AmountCard
              label={`Earned through ${formatDate(payout.periodEnd)}`}
              amount={formatMoney(payout.amountCents)}
              caption={describeDestination(payout.account)}
              trailing={<StatusPill {...payoutPills[payout.status]} />}
            />
            <TotalTiles totals={payout.totals} />
            <Section title="In this payout">
              <EarningsLines lines={payout.entries} formatEarnedAt={formatDay} />
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
