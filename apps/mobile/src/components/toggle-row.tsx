import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, MIN_TARGET_SIZE, motion, radius, spacing } from '@/theme';

import { FieldMessage } from './field';
import { Icon } from './icon';
import { Stack } from './layout';
import { Pressable } from './pressable';
import { Text } from './text';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

type ToggleRowProps = {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  error?: string;
  disabled?: boolean;
};

type ToggleFrameProps = ToggleRowProps & { role: 'checkbox' | 'switch'; leading?: ReactNode; trailing?: ReactNode };

function ToggleFrame({
  label,
  description,
  value,
  onValueChange,
  error,
  leading,
  trailing,
  ...pressableProps
}: ToggleFrameProps) {
  const styles = useStyles();

  return (
    <Stack gap="xs">
      <Pressable aria-checked={value} onPress={() => onValueChange(!value)} style={styles.row} {...pressableProps}>
        {leading}
        <Stack isFlexible>
          <Text>{label}</Text>
          <FieldMessage hint={description} />
        </Stack>
        {trailing}
      </Pressable>
      <FieldMessage error={error} />
    </Stack>
  );
}

export function CheckboxRow(props: ToggleRowProps) {
  const uncheckedColor = props.error ? 'danger' : 'textSecondary';
  const checkbox = props.value ? (
    <Icon name="checkbox" size={24} color="accent" />
  ) : (
    <Icon name="square-outline" size={24} color={uncheckedColor} />
  );

  return <ToggleFrame role="checkbox" leading={checkbox} {...props} />;
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.pressDurationMs }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.checkedThumb, thumbStyle]} />
    </View>
  );
}

export function SwitchRow(props: ToggleRowProps) {
  return <ToggleFrame role="switch" trailing={<SwitchTrack isOn={props.value} />} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
