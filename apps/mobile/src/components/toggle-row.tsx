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

function ToggleLabel({ label, description }: Pick<ToggleRowProps, 'label' | 'description'>) {
  return (
    <Stack isFlexible>
      <Text>{label}</Text>
      <FieldMessage hint={description} />
    </Stack>
  );
}

export function CheckboxRow({ value, onValueChange, error, disabled, ...text }: ToggleRowProps) {
  const styles = useStyles();
  const uncheckedColor = error ? 'danger' : 'textSecondary';

  return (
    <Stack gap="xs">
      <Pressable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.row}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'accent' : uncheckedColor} />
        <ToggleLabel {...text} />
      </Pressable>
      <FieldMessage error={error} />
    </Stack>
  );
}

export function SwitchRow({ value, onValueChange, error, disabled, ...text }: ToggleRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.pressDurationMs }) }],
  }));

  return (
    <Stack gap="xs">
      <Pressable
        role="switch"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        style={styles.row}
      >
        <ToggleLabel {...text} />
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      </Pressable>
      <FieldMessage error={error} />
    </Stack>
  );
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
