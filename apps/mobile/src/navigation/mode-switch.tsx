import { Icon, Pressable, Row, Text, useIsNarrow } from '@/components';
import type { AppMode } from '@/session/session-store';
import { createStyles, MIN_TARGET_SIZE, radius, spacing } from '@/theme';

const modeOptions = [
  { mode: 'customer', label: 'Customer', icon: 'cube-outline' },
  { mode: 'driver', label: 'Driver', icon: 'speedometer-outline' },
] as const;

export function ModeSwitch({ mode, onChange }: { mode: AppMode; onChange: (mode: AppMode) => void }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();

  return (
    <Row role="radiogroup" aria-label="Mode" style={styles.track}>
      {modeOptions.map((option) => {
        const isSelected = option.mode === mode;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Pressable
            key={option.mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.mode)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {!isNarrow && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="captionStrong" color={color}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { padding: spacing.xs, borderRadius: radius.control + spacing.xs, backgroundColor: colors.subtle },
  option: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
