import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { typeScale } from '@longbed/shared';
import { StyleSheet } from 'react-native';

export const fontAssets = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  Sora_700Bold,
  ...Ionicons.font,
};

export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  brand: 'Sora_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

/** The largest multiplier that the system text size applies. */
export const MAX_FONT_SCALE = 2;

export const textStyles = StyleSheet.create({
  display: { fontSize: 32, lineHeight: 38, fontFamily: fonts.brand, letterSpacing: -0.8 },
  amount: { ...typeScale.amount, fontFamily: fonts.bold, letterSpacing: -0.6 },
  title: { ...typeScale.title, fontFamily: fonts.bold, letterSpacing: -0.4 },
  heading: { ...typeScale.heading, fontFamily: fonts.semibold },
  body: { ...typeScale.body, fontFamily: fonts.regular },
  bodyStrong: { ...typeScale.body, fontFamily: fonts.semibold },
  caption: { ...typeScale.caption, fontFamily: fonts.regular },
  captionStrong: { ...typeScale.caption, fontFamily: fonts.semibold },
  label: {
    ...typeScale.label,
    fontFamily: fonts.semibold,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  small: { ...typeScale.label, fontFamily: fonts.regular },
  smallStrong: { ...typeScale.label, fontFamily: fonts.semibold },
});

export type TextVariant = keyof typeof textStyles;
