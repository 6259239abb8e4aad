import { getToneTint, jobStatusLabels, jobStatusTones, toneColorNames, type Tone } from '@longbed/shared';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Text } from './text';

const MAX_BADGE_COUNT = 99;

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: getToneTint(colors, tone) }]}>
      <Text variant="smallStrong" color={toneColorNames[tone]} isTabular numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function JobStatusPill({ status }: { status: keyof typeof jobStatusLabels }) {
  return <StatusPill label={jobStatusLabels[status]} tone={jobStatusTones[status]} />;
}

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count, isSolid = false }: { count: number; isSolid?: boolean }) {
  const { colors } = useTheme();
  if (count === 0) {
    return null;
  }

  const backgroundColor = isSolid ? colors.accent : getToneTint(colors, 'accent');
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="smallStrong" color={isSolid ? 'onAccent' : 'accentText'}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
});
