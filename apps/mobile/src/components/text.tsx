import type { ColorName } from '@longbed/shared';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, textStyles, useTheme, type TextVariant } from '@/theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, for money and countdowns. */
  isTabular?: boolean;
};

export function Text({
  variant = 'body',
  color = variant === 'label' ? 'textSecondary' : 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
