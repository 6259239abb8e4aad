import { getConfigOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { GlowCard, Text, TruckIllustration, useIsNarrow } from '@/components';
import { spacing } from '@/theme';

export function ApplyCard({ onPress }: { onPress: () => void }) {
  const { data: config } = useQuery(getConfigOptions());
  const isNarrow = useIsNarrow();

  return (
    <GlowCard onPress={onPress} style={[styles.card, !isNarrow && styles.illustratedCard]}>
      {!isNarrow && <TruckIllustration width={110} />}
      <Text variant="heading" style={!isNarrow && styles.title}>
        Apply to Drive
      </Text>
      <Text variant="caption" color="textSecondary">
        Keep {config ? `${config.driverSharePercent}%` : 'most'} of fares and all tips.
      </Text>
    </GlowCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  illustratedCard: { paddingTop: spacing.xs },
  title: { marginTop: spacing.xs },
});
