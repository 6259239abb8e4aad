import type { QuoteResponse } from '@longbed/api-client';
import { formatCountdown, formatPrice } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { useCountdown } from '@/api/use-countdown';
import { AmountCard, AmountLines, Row, Skeleton, Stack, StatusPill, Text } from '@/components';
import { radius } from '@/theme';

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

export function QuoteSummary({ quote }: { quote: QuoteResponse }) {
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
      <AmountLines lines={buildPriceLines(quote)} />
    </>
  );
}

export function QuoteSkeleton() {
  return (
    <Stack accessible role="progressbar" aria-label="Getting your price" gap="md">
      <Skeleton height={96} borderRadius={radius.card} />
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Row key={width} justify="space-between">
          <Skeleton width={width} />
          <Skeleton width={52} />
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ terms: { flexShrink: 1 } });
