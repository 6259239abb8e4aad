import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESSED_OPACITY = 0.82;
const DISABLED_OPACITY = 0.4;

export type PressableProps = Omit<NativePressableProps, 'children' | 'onPressIn' | 'onPressOut' | 'style'> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it scales and dims while pressed, and dims when disabled. */
export function Pressable({ style, ...pressableProps }: PressableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressScale]) }],
  }));

  function animatePress(progress: number) {
    pressProgress.set(withTiming(progress, { duration: motion.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
