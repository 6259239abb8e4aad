import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { Pressable } from './pressable';
import { Text } from './text';

export type CardProps = {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ onPress, style, ...viewProps }: CardProps) {
  const styles = useStyles();

  return onPress ? (
    <Pressable onPress={onPress} style={[styles.card, style]} {...viewProps} />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
}

type SelectableCardProps = CardProps & {
  isSelected: boolean;
  disabled?: boolean;
  /** Centers the content in a control-sized tile, as for days, slots and tips. */
  isCompact?: boolean;
};

/** One option of a single choice. Its role is `radio`. */
export function SelectableCard({ isSelected, isCompact = false, style, ...pressableProps }: SelectableCardProps) {
  const styles = useStyles();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isCompact && styles.compact, isSelected && styles.selected, style]}
      {...pressableProps}
    />
  );
}

/** A figure with its name. Tiles in a `Row` share its width equally. */
export function StatTile({ value, label }: { value: string; label: string }) {
  const styles = useStyles();

  return (
    <Card style={styles.statTile}>
      <Text variant="heading" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  statTile: { flex: 1, alignSelf: 'stretch', padding: spacing.md, paddingRight: spacing.xs },
}));
