export { motion, radius, spacing } from '@longbed/shared';
export { ColorSchemeContext, createStyles, useSystemColorScheme, useTheme } from './theme';
export { fontAssets, fonts, MAX_FONT_SCALE, textStyles, type TextVariant } from './typography';

/** The smallest side of anything that can be tapped, in points. */
export const MIN_TARGET_SIZE = 44;

/** The height of buttons and fields, in points. */
export const CONTROL_HEIGHT = 52;
