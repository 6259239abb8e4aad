import type { EarningsLine, LedgerKind } from '@longbed/api-client';
import { formatMoney, formatSignedMoney, joinDetails } from '@longbed/shared';

import { ListRow, Stack, Text, type IconName } from '@/components';

const kindWordings: Record<LedgerKind, { icon: IconName; note?: string }> = {
  fare_share: { icon: 'cube-outline' },
  tip: { icon: 'heart-outline', note: 'tip' },
  cancellation_share: { icon: 'close-circle-outline', note: 'cancellation fee' },
  adjustment: { icon: 'construct-outline', note: 'adjustment' },
};

type EarningsLinesProps = { lines: EarningsLine[]; formatEarnedAt: (timestamp: string) => string };

export function EarningsLines({ lines, formatEarnedAt }: EarningsLinesProps) {
  return (
    <Stack>
      {lines.map((line, index) => (
        <ListRow
          key={line.id}
          icon={kindWordings[line.kind].icon}
          title={line.itemDescription}
          subtitle={joinDetails(
            formatEarnedAt(line.earnedAt),
            kindWordings[line.kind].note,
            line.includedTipCents > 0 && `includes ${formatMoney(line.includedTipCents)} tip`,
            line.reason,
          )}
          trailing={
            <Text variant="bodyStrong" color={line.amountCents < 0 ? 'danger' : 'success'} isTabular>
              {formatSignedMoney(line.amountCents)}
            </Text>
          }
          hasDivider={index < lines.length - 1}
        />
      ))}
    </Stack>
  );
}
