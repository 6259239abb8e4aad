import { formatMoney } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components';

import { useEarnings } from '../hooks/use-earnings';

/** Renders nothing unless a payout waits for new bank details. */
export function FailedPayoutBanner({ hasAction = true }: { hasAction?: boolean }) {
  const navigation = useNavigation();
  const failedCents = useEarnings().data?.failedPayoutCents ?? 0;

  return failedCents > 0 ? (
    <Banner
      tone="danger"
      title={`We couldn’t send ${formatMoney(failedCents)}`}
      message="It goes out once you update your bank details."
      action={hasAction ? { label: 'Update', onPress: () => navigation.navigate('BankDetails') } : undefined}
    />
  ) : null;
}
