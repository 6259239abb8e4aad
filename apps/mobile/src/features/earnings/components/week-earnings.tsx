import { getEarningsWeekOptions, type EarningsDay, type EarningsWeek } from '@longbed/api-client';
import { formatDate, formatDay, formatMoney, formatTime } from '@longbed/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, QueryState, Row, Section, SkeletonList, Stack, Text } from '@/components';
import { spacing } from '@/theme';

import { EarningsLines, TotalTiles } from './earnings-lines';
import { WeekChart } from './week-chart';

/** Returns the tapped day when it is in `week`; otherwise today, or the week's last day with earnings. */
function findShownDay({ days, today }: EarningsWeek, tappedDate: string | undefined): EarningsDay | undefined {
  return (
    days.find(({ date }) => date === tappedDate) ??
    days.find(({ date }) => date === today) ??
    days.findLast(({ lines }) => lines.length > 0)
  );
}

function formatWeek({ days }: EarningsWeek): string {
  return [days.at(0), days.at(-1)].map((day) => day && formatDate(day.date)).join(' – ');
}

export function WeekEarnings() {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [tappedDate, setTappedDate] = useState<string>();
  const weekQuery = useQuery({ ...getEarningsWeekOptions({ query: { weeksAgo } }), placeholderData: keepPreviousData });

  return (
    <QueryState query={weekQuery} skeleton={<SkeletonList rowCount={2} rowHeight={140} />}>
      {(week) => {
        const day = findShownDay(week, tappedDate);
        return (
          <>
            <Card style={styles.chartCard}>
              <Row>
                <IconButton
                  icon="chevron-back"
                  label="Previous week"
                  variant="plain"
                  disabled={!week.hasEarlierEarnings || weekQuery.isPlaceholderData}
                  onPress={() => setWeeksAgo(weeksAgo + 1)}
                />
                <Stack isFlexible align="center">
                  <Text variant="caption" color="textSecondary">
                    {formatWeek(week)}
                  </Text>
                  <Text variant="title" isTabular>
                    {formatMoney(week.totals.totalCents)}
                  </Text>
                </Stack>
                <IconButton
                  icon="chevron-forward"
                  label="Next week"
                  variant="plain"
                  disabled={weeksAgo === 0}
                  onPress={() => setWeeksAgo(weeksAgo - 1)}
                />
              </Row>
              <WeekChart days={week.days} selectedDate={day?.date} onSelect={setTappedDate} />
            </Card>
            <TotalTiles totals={week.totals} />
            {day && <DayEarnings day={day} isToday={day.date === week.today} />}
          </>
        );
      }}
    </QueryState>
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
});
