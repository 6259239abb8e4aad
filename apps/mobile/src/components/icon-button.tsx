import type { ColorName } from '@longbed/shared';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, radius } from '@/theme';

import { Icon, type IconName } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { CountBadge } from './status-pill';

type IconButtonProps = Omit<PressableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `floating` is for buttons over a map. */
  variant?: 'plain' | 'filled' | 'floating' | 'accent';
  color?: ColorName;
  /** The number of unread items; 0 hides the badge. */
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'filled',
  color = variant === 'accent' ? 'onAccent' : 'text',
  badgeCount = 0,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Pressable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} isSolid />
      </View>
    </Pressable>
  );
}

type BackButtonProps = { variant?: 'plain' | 'floating'; onPress?: () => void };

export function BackButton({ variant = 'floating', onPress }: BackButtonProps) {
  const navigation = useNavigation();

  return (
    <IconButton icon="chevron-back" label="Back" variant={variant} onPress={onPress ?? (() => navigation.goBack())} />
  );
}

export function MenuButton() {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="menu"
      label="Open menu"
      variant="floating"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  filled: { backgroundColor: colors.subtle },
  floating: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  accent: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
