import { View } from 'react-native';

import { Row, Text } from '@/components';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

export function PresencePill({ isOnline }: { isOnline: boolean }) {
  const styles = useStyles();

  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.pill}>
      <View style={[styles.dot, isOnline && styles.onlineDot]} />
      <Text variant="bodyStrong">{isOnline ? 'Online' : 'Offline'}</Text>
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
