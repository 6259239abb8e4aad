import type { DimensionValue } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { radius, useTheme } from '@/theme';

import { Stack } from './layout';
import { useLoopProgress } from './use-loop-progress';

const PULSE_DURATION_MS = 1400;

type SkeletonProps = { width?: DimensionValue; height?: number; borderRadius?: number };

export function Skeleton({ width = '100%', height = 16, borderRadius = radius.control }: SkeletonProps) {
  const { colors } = useTheme();
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0.5, 1, 0.5]),
  }));

  return <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.subtle }, pulseStyle]} />;
}

type SkeletonListProps = { rowCount?: number; rowHeight?: number };

export function SkeletonList({ rowCount = 3, rowHeight = 72 }: SkeletonListProps) {
  return (
    <Stack gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} borderRadius={radius.card} />
      ))}
    </Stack>
  );
}
