import { getEarningsWeekOptions, type EarningsDay, type EarningsWeek } from '@longbed/api-client';
import { formatDay, formatMoney, formatTime } from '@longbed/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ErrorBanner, Section, Skeleton, Stack, Text } from '@/components';
import { radius, spacing } from '@/theme';

import { EarningsLines } from './earnings-lines';
import { TotalTiles } from './total-tiles';
import { WeekChart } from './week-chart';
import { WeekHeader } from './week-header';

const CHART_HEIGHT = 110;

/** Returns the tapped day when it is in `week`; otherwise today, or the week's last day with earnings. */
function findShownDay({ days, today }: EarningsWeek, tappedDate: string | undefined): EarningsDay | undefined {
  return (
    days.find(({ date }) => date === tappedDate) ??
    days.find(({ date }) => date === today) ??
    days.findLast(({ lines }) => lines.length > 0)
  );
}

export function WeekEarnings() {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();
  const weekQuery = useQuery({ ...getEarningsWeekOptions({ query: { weeksAgo } }), placeholderData: keepPreviousData });
  const { data: week, isError, isPlaceholderData } = weekQuery;
  const day = week && findShownDay(week, tappedDate);
  const canGoEarlier = week ? week.hasEarlierEarnings && !isPlaceholderData : isError;

  return (
    <Stack gap="lg" aria-busy={isPlaceholderData} style={isPlaceholderData && styles.stale}>
      <Card style={styles.chartCard}>
        <WeekHeader week={week} weeksAgo={weeksAgo} canGoEarlier={canGoEarlier} onChange={setWeeksAgo} />
        {week ? (
          <WeekChart days={week.days} selectedDate={day?.date} onSelect={setTappedDate} />
        ) : (
          <View style={styles.placeholder}>
            {isError && !weekQuery.isFetching ? (
              <ErrorBanner error={weekQuery.error} onRetry={weekQuery.refetch} />
            ) : (
              <Skeleton height={CHART_HEIGHT} borderRadius={radius.control} />
            )}
          </View>
        )}
      </Card>
      {week && <TotalTiles totals={week.totals} />}
      {day && <DayEarnings day={day} isToday={day.date === week.today} />}
    </Stack>
  );
}

function DayEarnings({ day, isToday }: { day: EarningsDay; isToday: boolean }) {
  const total = (
    <Text variant="captionStrong" isTabular>
      {formatMoney(day.totalCents)}
    </Text>
  );

  return (
    <Section title={isToday ? 'Today' : formatDay(day.date)} action={total}>
      {day.lines.length > 0 ? (
        <EarningsLines lines={day.lines} formatEarnedAt={formatTime} />
      ) : (
        <Text color="textSecondary">{isToday ? 'No hauls yet. Go Online to get offers.' : 'No hauls that day.'}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  placeholder: { paddingHorizontal: spacing.sm },
  stale: { opacity: 0.6 },
});
