import { motion, type MapPadding } from '@longbed/shared';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, radius, useTheme } from '@/theme';

import type { StopKind } from '../draft-stop';

const HEAD_SIZE = 30;
const STEM_HEIGHT = 26;
const SHADOW_HEIGHT = 6;
const LIFT_HEIGHT = 10;

type CenterPinProps = { kind: StopKind; padding: MapPadding; isLifted: boolean };

/** A pin whose tip is at the center of the map's padded area. */
export function CenterPin({ kind, padding, isLifted }: CenterPinProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = colors[kind];
  const isRound = kind === 'pickup';
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isLifted ? -LIFT_HEIGHT : 0, { duration: motion.pressDurationMs }) }],
  }));

  return (
    <View aria-hidden style={[styles.frame, padding]}>
      <View style={styles.shadow}>
        <Animated.View style={[styles.pin, liftStyle]}>
          <View style={[styles.head, { backgroundColor }, isRound && styles.round]}>
            <View style={[styles.core, isRound && styles.round]} />
          </View>
          <View style={[styles.stem, { backgroundColor }]} />
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  shadow: {
    width: 14,
    height: SHADOW_HEIGHT,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  pin: { position: 'absolute', bottom: SHADOW_HEIGHT / 2, alignItems: 'center' },
  head: { width: HEAD_SIZE, height: HEAD_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  core: { width: 10, height: 10, backgroundColor: colors.background },
  round: { borderRadius: radius.pill },
  stem: { width: 3, height: STEM_HEIGHT },
}));
