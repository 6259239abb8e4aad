import { formatMoney, formatWeekday } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { AmountCard, Banner, Row, Skeleton, Stack, StatTile } from '@/components';
import { radius } from '@/theme';

import { useEarnings } from '../hooks/use-earnings';
import { HaulCountTile } from './total-tiles';

/** Driver Home's summary. It opens Earnings. */
export function TodayEarnings() {
  const navigation = useNavigation();
  const { data, isError, refetch } = useEarnings();

  if (!data) {
    return isError ? (
      <Banner tone="warning" message="Today’s earnings didn’t load." action={{ label: 'Retry', onPress: refetch }} />
    ) : (
      <Stack gap="md">
        <Skeleton height={94} borderRadius={radius.card} />
        <Skeleton height={66} borderRadius={radius.card} />
      </Stack>
    );
  }
  return (
    <Stack gap="md">
      <AmountCard
        label="Today"
        amount={formatMoney(data.today.totalCents)}
        onPress={() => navigation.navigate('Earnings')}
      />
      <Row gap="sm" align="stretch">
        <HaulCountTile count={data.today.tripCount} />
        <StatTile value={formatMoney(data.today.tipCents)} label="Tips" />
        <StatTile value={formatWeekday(data.nextPayout.date)} label="Payout" />
      </Row>
    </Stack>
  );
}
