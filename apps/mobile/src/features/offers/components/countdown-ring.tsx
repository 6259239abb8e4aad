import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components';
import { useTheme } from '@/theme';

const STROKE_WIDTH = 6;
const URGENT_SECONDS = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type CountdownRingProps = { remainingSeconds: number; totalSeconds: number; size: number };

export function CountdownRing({ remainingSeconds, totalSeconds, size }: CountdownRingProps) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingShare = useSharedValue(remainingSeconds / totalSeconds);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - remainingShare.get()) }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  useEffect(() => {
    const nextShare = Math.max(0, remainingSeconds - 1) / totalSeconds;
    remainingShare.set(withTiming(nextShare, { duration: 1000, easing: Easing.linear }));
  }, [remainingSeconds, remainingShare, totalSeconds]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingSeconds} seconds left`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.borderStrong} />
        <AnimatedCircle
          {...circle}
          stroke={remainingSeconds <= URGENT_SECONDS ? colors.danger : colors.accent}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={arcProps}
        />
      </Svg>
      <Text variant="title" isTabular maxFontSizeMultiplier={1.2} style={styles.seconds}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  seconds: { fontSize: 22 },
});
