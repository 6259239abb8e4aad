import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { FadeIn, Text, TruckIllustration, useMeasuredHeight } from '@/components';
import { spacing, useTheme } from '@/theme';

const TRUCK_WIDTH_RATIO = 0.74;
const MIN_TRUCK_WIDTH = 96;
const TRUCK_ASPECT_RATIO = 170 / 92;
const HEADLINE_HEIGHT = 114;
const GLOW_SIZE = 520;

/** The truck and the headline. The truck shrinks, and then both hide, as the keyboard reduces the height. */
export function SignInHero() {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [heroHeight, measureHero] = useMeasuredHeight();
  const [illustrationHeight, measureIllustration] = useMeasuredHeight();
  const truckWidth = Math.min(width * TRUCK_WIDTH_RATIO, (illustrationHeight - spacing.xl) * TRUCK_ASPECT_RATIO);

  if (heroHeight < HEADLINE_HEIGHT * fontScale) return <View onLayout={measureHero} style={styles.hero} />;

  return (
    <FadeIn onLayout={measureHero} style={styles.hero}>
      <View onLayout={measureIllustration} style={styles.illustration}>
        <Svg aria-hidden width={GLOW_SIZE} height={GLOW_SIZE} style={styles.glow}>
          <Defs>
            <RadialGradient id="hero-glow">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.24} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={GLOW_SIZE} height={GLOW_SIZE} fill="url(#hero-glow)" />
        </Svg>
        {truckWidth >= MIN_TRUCK_WIDTH && (
          <View style={styles.truck}>
            <TruckIllustration load="large" width={truckWidth} />
          </View>
        )}
      </View>
      <Text variant="display" role="heading">
        Big stuff,{'\n'}moved{' '}
        <Text variant="display" color="accentText">
          today.
        </Text>
      </Text>
      <Text color="textSecondary" style={styles.tagline}>
        A local pickup truck at a fixed price.
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, justifyContent: 'flex-end' },
  illustration: { flexGrow: 1, alignItems: 'center', pointerEvents: 'none' },
  glow: { position: 'absolute', bottom: 110 - GLOW_SIZE / 2 },
  truck: { position: 'absolute', bottom: spacing.xl },
  tagline: { marginTop: spacing.lg },
});
