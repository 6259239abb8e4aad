import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

import { Icon, type IconName } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

type ChipProps = Omit<PressableProps, 'children'> & {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
};

export function Chip({ label, icon, isSelected, style, ...pressableProps }: ChipProps) {
  const styles = useStyles();

  return (
    <Pressable aria-selected={isSelected} style={[styles.target, style]} {...pressableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} />}
        <Text variant="captionStrong" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls through the screen's side padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
