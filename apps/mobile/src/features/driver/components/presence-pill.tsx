import { View } from 'react-native';

import { Row, Text } from '@/components';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { useDriverState } from '../hooks/use-driver';

export function PresencePill() {
  const styles = useStyles();
  const isOnline = useDriverState((state) => state.isOnline);
  const inactiveLabel = useDriverState(({ otherSession }) => (otherSession ? 'Other phone' : 'Offline'));

  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.pill}>
      <View style={[styles.dot, isOnline && styles.onlineDot]} />
      <Text variant="bodyStrong">{isOnline ? 'Online' : inactiveLabel}</Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.textSecondary },
  onlineDot: { backgroundColor: colors.success },
}));
