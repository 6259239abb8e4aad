import { getToneTint, type ColorName } from '@longbed/shared';
import { ActivityIndicator } from 'react-native';

import { CONTROL_HEIGHT, createStyles, fonts, MIN_TARGET_SIZE, radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

const labelColors = {
  primary: 'onAccent',
  outline: 'text',
  text: 'link',
  danger: 'danger',
} as const satisfies Record<string, ColorName>;

/** A labeled callback, as banners and empty states take for their one button. */
export type Action = { label: string; onPress: () => void };

export type ButtonProps = Omit<PressableProps, 'children'> & {
  label: string;
  variant?: keyof typeof labelColors;
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Dimmed orange turns brown on a dark background, so a disabled primary button is gray.
  const isMuted = variant === 'primary' && disabled && !isLoading;
  const labelColor = isMuted ? 'text' : labelColors[variant];
  const isProminent = size !== 'small' && variant !== 'text';

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], styles[variant], isMuted && styles.muted, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant="bodyStrong"
        color={labelColor}
        align="center"
        style={[styles.label, isProminent && styles.prominentLabel]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: MIN_TARGET_SIZE },
  regular: { minHeight: CONTROL_HEIGHT },
  large: { minHeight: 56 },
  primary: { backgroundColor: colors.accent },
  muted: { backgroundColor: colors.borderStrong },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
  danger: { backgroundColor: getToneTint(colors, 'danger') },
  label: { flexShrink: 1 },
  prominentLabel: { fontSize: 16, fontFamily: fonts.bold },
}));
