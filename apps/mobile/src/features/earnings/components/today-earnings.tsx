import { formatMoney, formatWeekday } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';

import { AmountCard, Banner, Row, Skeleton, Stack, StatTile } from '@/components';
import { radius } from '@/theme';

import { useEarnings } from '../hooks/use-earnings';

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
        <StatTile value={String(data.today.tripCount)} label={data.today.tripCount === 1 ? 'Haul' : 'Hauls'} />
        <StatTile value={formatMoney(data.today.tipCents)} label="Tips" />
        <StatTile value={formatWeekday(data.nextPayout.date)} label="Payout" />
      </Row>
    </Stack>
  );
}
