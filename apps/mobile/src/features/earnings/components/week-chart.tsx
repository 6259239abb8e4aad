import type { EarningsDay } from '@longbed/api-client';
import { formatDay, formatMoney, formatWeekday } from '@longbed/shared';
import { View } from 'react-native';

import { Pressable, Row, Text, TruckIllustration } from '@/components';
import { createStyles, spacing } from '@/theme';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

type WeekChartProps = { days: EarningsDay[]; selectedDate: string | undefined; onSelect: (date: string) => void };

/** One bar a day. A tap selects the day whose hauls are listed. */
export function WeekChart({ days, selectedDate, onSelect }: WeekChartProps) {
  const styles = useStyles();
  const maxCents = Math.max(1, ...days.map(({ totalCents }) => totalCents));

  return (
    <Row role="radiogroup" aria-label="Earnings by day">
      {days.every(({ lines }) => lines.length === 0) && (
        <View style={styles.illustration}>
          <TruckIllustration width={130} />
        </View>
      )}
      {days.map(({ date, totalCents }) => {
        const isSelected = date === selectedDate;
        const height = Math.max(MIN_BAR_HEIGHT, (totalCents / maxCents) * MAX_BAR_HEIGHT);
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDay(date)}, ${formatMoney(totalCents)}`}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <View style={styles.track}>
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            </View>
            <Text variant={isSelected ? 'captionStrong' : 'caption'} color={isSelected ? 'text' : 'textSecondary'}>
              {formatWeekday(date).charAt(0)}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  illustration: { position: 'absolute', top: spacing.sm, left: 0, right: 0, alignItems: 'center', opacity: 0.55 },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: 22, borderRadius: 6, backgroundColor: colors.borderStrong },
  selectedBar: { backgroundColor: colors.accent },
}));
