import type { QuoteResponse } from '@longbed/api-client';
import { formatCountdown, formatPrice } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { useCountdown } from '@/api/use-countdown';
import {
  AmountCard,
  AmountLines,
  Row,
  Skeleton,
  Stack,
  StatusPill,
  Text,
  useIsShortScreen,
  type AmountLine,
} from '@/components';
import { radius, spacing } from '@/theme';

import { buildPriceLines } from '../price-lines';
import { describeRoute } from '../route-text';

const SKELETON_LINE_WIDTHS = ['28%', '42%', '34%', '26%'] as const;

function LockCountdown({ expiresAt }: { expiresAt: string }) {
  const remainingSeconds = useCountdown(expiresAt);

  return remainingSeconds > 0 ? (
    <StatusPill label={`Locked for ${formatCountdown(remainingSeconds)}`} tone="warning" />
  ) : (
    <StatusPill label="Expired" />
  );
}

/** Two columns of small text, which leave a short screen's height to the map. */
function CompactAmountLines({ lines }: { lines: AmountLine[] }) {
  const middleIndex = Math.ceil(lines.length / 2);

  return (
    <Row align="flex-start" style={styles.grid}>
      {[lines.slice(0, middleIndex), lines.slice(middleIndex)].map((columnLines, columnIndex) => (
        <Stack key={columnIndex} gap="xs" style={styles.column}>
          {columnLines.map(({ label, value }) => (
            <Row key={label} accessible gap="xs" justify="space-between">
              <Text variant="small" color="textSecondary">
                {label}
              </Text>
              <Text variant="small" isTabular>
                {value}
              </Text>
            </Row>
          ))}
        </Stack>
      ))}
    </Row>
  );
}

export function QuoteSummary({ quote }: { quote: QuoteResponse }) {
  const Lines = useIsShortScreen() ? CompactAmountLines : AmountLines;

  return (
    <>
      <AmountCard
        testID="quote-price"
        label="Fixed price"
        amount={formatPrice(quote.priceCents)}
        trailing={
          <Stack gap="xs" align="flex-end" style={styles.terms}>
            <LockCountdown expiresAt={quote.expiresAt} />
            <Text variant="small" color="textSecondary" align="right">
              {describeRoute(quote)}
            </Text>
          </Stack>
        }
      />
      <Lines lines={buildPriceLines(quote)} />
    </>
  );
}

export function QuoteSkeleton() {
  const lineWidths = useIsShortScreen() ? SKELETON_LINE_WIDTHS.slice(0, 1) : SKELETON_LINE_WIDTHS;

  return (
    <Stack accessible role="progressbar" aria-label="Getting your price" gap="md">
      <Skeleton height={96} borderRadius={radius.card} />
      {lineWidths.map((width) => (
        <Row key={width} justify="space-between">
          <Skeleton width={width} />
          <Skeleton width={52} />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  terms: { flexShrink: 1 },
  grid: { flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.xs },
  column: { flexGrow: 1 },
});
