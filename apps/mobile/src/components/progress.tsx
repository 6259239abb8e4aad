import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, radius } from '@/theme';

import { Row, Stack } from './layout';
import { Text } from './text';
import { useLoopProgress } from './use-loop-progress';

const SWEEP_DURATION_MS = 1800;
const SWEEP_WIDTH_PERCENT = 34;

type StepProgressProps = { steps: readonly string[]; currentIndex: number };

export function StepProgress({ steps, currentIndex }: StepProgressProps) {
  const styles = useStyles();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex]}`}
      align="flex-start"
      style={styles.steps}
    >
      {steps.map((step, index) => (
        <Stack key={step} style={[styles.steps, styles.step]}>
          <View style={[styles.track, styles.stepTrack, index <= currentIndex && styles.fill]} />
          <Text
            variant={index === currentIndex ? 'smallStrong' : 'small'}
            color={index === currentIndex ? 'text' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {step}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

function Sweep() {
  const styles = useStyles();
  const progress = useLoopProgress(SWEEP_DURATION_MS);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${progress.get() * (100 + SWEEP_WIDTH_PERCENT) - SWEEP_WIDTH_PERCENT}%` }],
  }));

  return (
    <Animated.View style={sweepStyle}>
      <View style={[styles.track, styles.fill, { width: `${SWEEP_WIDTH_PERCENT}%` }]} />
    </Animated.View>
  );
}

type ProgressBarProps = {
  /** From 0 to 1. Without it the bar is indeterminate. */
  progress?: number;
  label?: string;
};

export function ProgressBar({ progress, label = 'Progress' }: ProgressBarProps) {
  const styles = useStyles();
  const percent = progress === undefined ? undefined : Math.round(progress * 100);

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      {percent === undefined ? <Sweep /> : <View style={[styles.track, styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  steps: { gap: 6 },
  step: { flexGrow: 1, flexShrink: 1 },
  // Steps are equally wide, except that a label wider than this widens its own.
  stepTrack: { minWidth: 60 },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  fill: { backgroundColor: colors.accent },
}));
