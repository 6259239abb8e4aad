import type { EarningsWeek } from '@longbed/api-client';
import { formatDate, formatMoney } from '@longbed/shared';

import { IconButton, Row, Stack, Text } from '@/components';

function formatWeek({ days }: EarningsWeek): string {
  return [days.at(0), days.at(-1)].map((day) => day && formatDate(day.date)).join(' – ');
}

function formatWeeksAgo(weeksAgo: number): string {
  return ['This week', 'Last week'][weeksAgo] ?? `${weeksAgo} weeks ago`;
}

type WeekHeaderProps = {
  /** Undefined while the week is loading, and when it failed to load. */
  week: EarningsWeek | undefined;
  weeksAgo: number;
  canGoEarlier: boolean;
  onChange: (weeksAgo: number) => void;
};

export function WeekHeader({ week, weeksAgo, canGoEarlier, onChange }: WeekHeaderProps) {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        variant="plain"
        disabled={!canGoEarlier}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <Stack isFlexible align="center" aria-live="polite">
        <Text variant="caption" color="textSecondary">
          {week ? formatWeek(week) : formatWeeksAgo(weeksAgo)}
        </Text>
        <Text variant="title" color={week ? 'text' : 'textSecondary'} isTabular>
          {week ? formatMoney(week.totals.totalCents) : '–'}
        </Text>
      </Stack>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        variant="plain"
        disabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </Row>
  );
}
