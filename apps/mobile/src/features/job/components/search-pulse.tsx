import { withAlpha, type MapPadding } from '@longbed/shared';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useLoopProgress } from '@/components';
import { createStyles, radius } from '@/theme';

const PULSE_DURATION_MS = 4200;
const RING_PHASES = [0, 1 / 3, 2 / 3];
const RING_SIZE = 400;

function Ring({ progress, phase }: { progress: SharedValue<number>; phase: number }) {
  const styles = useStyles();
  const ringStyle = useAnimatedStyle(() => {
    const ringProgress = (progress.get() + phase) % 1;
    return {
      opacity: interpolate(ringProgress, [0, 0.1, 1], [0, 1, 0]),
      transform: [{ scale: interpolate(ringProgress, [0, 1], [0.08, 1]) }],
    };
  });

  return <Animated.View style={[styles.ring, ringStyle]} />;
}

/** Rings that spread from the center of the map's visible area. */
export function SearchPulse({ padding }: { padding: MapPadding }) {
  const styles = useStyles();
  const progress = useLoopProgress(PULSE_DURATION_MS);

  return (
    <View aria-hidden style={[styles.area, padding]}>
      {RING_PHASES.map((phase) => (
        <Ring key={phase} progress={progress} phase={phase} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderColor: withAlpha(colors.accent, 0.5),
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.accent, 0.14),
  },
}));
