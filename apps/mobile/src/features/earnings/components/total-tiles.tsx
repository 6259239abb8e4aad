import type { EarningsTotals } from '@longbed/api-client';
import { formatMoney, formatSignedMoney } from '@longbed/shared';

import { Row, Stack, StatTile, Text } from '@/components';

export function HaulCountTile({ count }: { count: number }) {
  return <StatTile value={String(count)} label={count === 1 ? 'Haul' : 'Hauls'} />;
}

export function TotalTiles({ totals }: { totals: EarningsTotals }) {
  return (
    <Stack gap="sm">
      <Row gap="sm" align="stretch">
        <HaulCountTile count={totals.tripCount} />
        <StatTile value={formatMoney(totals.fareShareCents)} label="Fare share" />
        <StatTile value={formatMoney(totals.tipCents)} label="Tips" />
      </Row>
      {totals.otherCents !== 0 && (
        <Text variant="caption" color="textSecondary">
          Cancellation fees and adjustments: {formatSignedMoney(totals.otherCents)}
        </Text>
      )}
    </Stack>
  );
}
