import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme';

type FadeInProps = ViewProps & { delayMs?: number };

/** Fades in and rises when it mounts. Reanimated skips the animation under reduced motion. */
export function FadeIn({ delayMs = 0, style, ...viewProps }: FadeInProps) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.enterDurationMs })));
  }, [delayMs, progress]);

  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.enterOffset }],
  }));

  return <Animated.View style={[style, enterStyle]} {...viewProps} />;
}
