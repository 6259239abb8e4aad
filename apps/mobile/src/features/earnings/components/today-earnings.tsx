import { formatMoney, formatWeekday } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { AmountCard, Banner, Row, Skeleton, StatTile } from '@/components';
import { radius } from '@/theme';

import { useEarnings } from '../hooks/use-earnings';
import { HaulCountTile } from './total-tiles';

/** Driver Home's total. It opens Earnings. */
export function TodayAmount() {
  const navigation = useNavigation();
  const { data, isError, refetch } = useEarnings();

  if (data) {
    const amount = formatMoney(data.today.totalCents);
    return <AmountCard label="Today" amount={amount} onPress={() => navigation.navigate('Earnings')} />;
  }
  return isError ? (
    <Banner tone="warning" message="Today’s earnings didn’t load." action={{ label: 'Retry', onPress: refetch }} />
  ) : (
    <Skeleton height={94} borderRadius={radius.card} />
  );
}

/** Renders nothing after a failure, which `TodayAmount` reports. */
export function TodayTiles() {
  const { data, isError } = useEarnings();

  if (!data) return isError ? null : <Skeleton height={66} borderRadius={radius.card} />;
  return (
    <Row gap="sm" align="stretch">
      <HaulCountTile count={data.today.tripCount} />
      <StatTile value={formatMoney(data.today.tipCents)} label="Tips" />
      <StatTile value={formatWeekday(data.nextPayout.date)} label="Payout" />
    </Row>
  );
}
