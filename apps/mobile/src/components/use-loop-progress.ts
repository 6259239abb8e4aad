import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const REDUCED_MOTION_PROGRESS = 0.5;

/** Returns a value that runs from 0 to 1 every `durationMs`, and is constant under reduced motion. */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? REDUCED_MOTION_PROGRESS : 0);

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [durationMs, isMotionReduced, progress]);

  return progress;
}
