import { getToneTint } from '@longbed/shared';
import type { ReactNode } from 'react';

import { Icon, Pressable, Text, type IconName } from '@/components';
import { createStyles, fonts, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

type DrawerRowProps = {
  label: string;
  icon: IconName;
  isActive?: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
};

export function DrawerRow({ label, icon, isActive = false, trailing, ...pressableProps }: DrawerRowProps) {
  const styles = useStyles();
  const color = isActive ? 'accentText' : 'textSecondary';

  return (
    <Pressable aria-selected={isActive} style={[styles.row, isActive && styles.active]} {...pressableProps}>
      <Icon name={icon} color={color} />
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 9,
    paddingRight: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderRadius: radius.control,
  },
  active: { borderLeftColor: colors.accent, backgroundColor: getToneTint(colors, 'accent') },
  label: { flex: 1, fontFamily: fonts.medium },
}));
