import { formatDay, formatMoney, joinDetails } from '@longbed/shared';

import { AmountCard, QueryState, Screen, SkeletonList } from '@/components';
import type { ScreenProps } from '@/navigation/routes';

import { FailedPayoutBanner } from '../components/failed-payout-banner';
import { PayoutList } from '../components/payout-list';
import { WeekEarnings } from '../components/week-earnings';
import { refreshEarnings } from '../earnings-cache';
import { useEarnings } from '../hooks/use-earnings';
import { describeDestination } from '../payout-wording';

export function EarningsScreen({ navigation }: ScreenProps<'Earnings'>) {
  return (
    <Screen title="Earnings" onRefresh={refreshEarnings}>
      <QueryState query={useEarnings()} skeleton={<SkeletonList rowCount={4} rowHeight={116} />}>
        {({ nextPayout, account }) => (
          <>
            <FailedPayoutBanner />
            <AmountCard
              label={joinDetails('Next payout', formatDay(nextPayout.date))}
              amount={formatMoney(Math.max(0, nextPayout.amountCents))}
              caption={
                nextPayout.amountCents < 0
                  ? `An adjustment of ${formatMoney(nextPayout.amountCents)} carries over to your next earnings.`
                  : describeDestination(account)
              }
              onPress={() => navigation.navigate('BankDetails')}
            />
            <WeekEarnings />
            <PayoutList />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
