import type { SizeTier, TierPrice } from '@longbed/api-client';
import { formatPrice, sizeTierExamples, sizeTierLabels, sizeTiers } from '@longbed/shared';
import { StyleSheet, View } from 'react-native';

import { Row, SelectableCard, Skeleton, Text, TruckIllustration, useIsNarrow } from '@/components';
import { useDevice } from '@/device';
import { spacing } from '@/theme';

type SizePickerProps = {
  value: SizeTier | null;
  prices: TierPrice[] | undefined;
  isLoadingPrices: boolean;
  onChange: (sizeTier: SizeTier) => void;
};

export function SizePicker({ value, prices, isLoadingPrices, onChange }: SizePickerProps) {
  const { haptics } = useDevice();
  const isNarrow = useIsNarrow();

  return (
    <View role="radiogroup" aria-label="Size" style={styles.grid}>
      {sizeTiers.map((sizeTier) => {
        const priceCents = prices?.find((tier) => tier.sizeTier === sizeTier)?.priceCents;
        const price = priceCents === undefined ? undefined : formatPrice(priceCents);
        const isSelected = sizeTier === value;
        const priceText = isLoadingPrices ? (
          <Skeleton width={30} height={14} />
        ) : (
          <Text variant="bodyStrong" color={isSelected ? 'accentText' : 'text'} isTabular>
            {price}
          </Text>
        );
        return (
          <SelectableCard
            key={sizeTier}
            isSelected={isSelected}
            accessibilityLabel={[sizeTierLabels[sizeTier], price, sizeTierExamples[sizeTier]]
              .filter(Boolean)
              .join(', ')}
            onPress={() => {
              haptics.play('selection');
              onChange(sizeTier);
            }}
            style={styles.tile}
          >
            <Row justify="space-between" style={styles.row}>
              <TruckIllustration load={sizeTier} width={isNarrow ? 72 : 104} />
              {isNarrow && priceText}
            </Row>
            <Row justify="space-between" style={styles.row}>
              <Text variant="bodyStrong">{sizeTierLabels[sizeTier]}</Text>
              {!isNarrow && priceText}
            </Row>
            <Text variant="small" color="textSecondary">
              {sizeTierExamples[sizeTier]}
            </Text>
          </SelectableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md, paddingHorizontal: 10 },
  row: { flexWrap: 'wrap' },
});
