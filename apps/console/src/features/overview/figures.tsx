import { getOpsFiguresOptions, type LiveDriver } from '@longbed/api-client';
import { formatCount, formatDate, formatDay, formatDuration, formatMoney, formatPrice } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';

import { Card, QueryState, Row, Skeleton, Text } from '@/components';
import { formatNumber } from '@/format';

import styles from './figures.module.css';

const FIGURES_REFETCH_INTERVAL_MS = 30_000;

function useFigures() {
  return useQuery({ ...getOpsFiguresOptions(), refetchInterval: FIGURES_REFETCH_INTERVAL_MS });
}

function formatMatchTime(seconds: number | null): string {
  if (seconds === null) return '–';
  return seconds < 60 ? `${seconds} s` : formatDuration(seconds / 60);
}

function Figure({ label, value, caption }: { label: string; value: string; caption: string }) {
  return (
    <div>
      <dt>{label}</dt>
      <dd className={styles.value}>{value}</dd>
      <dd>{caption}</dd>
    </div>
  );
}

export function TodayFigures({ drivers }: { drivers: LiveDriver[] }) {
  const busyCount = drivers.filter((driver) => driver.jobId).length;

  return (
    <QueryState query={useFigures()} skeleton={<Skeleton height={118} />}>
      {({ days, bookedTodayCount, medianMatchS }) => {
        const { salesCents = 0, deliveredCount = 0, cancelledCount = 0 } = days.at(-1) ?? {};
        return (
          <dl className={styles.figures}>
            <Figure label="Sales today" value={formatMoney(salesCents)} caption="Fares, fees and tips" />
            <Figure label="Booked" value={formatNumber(bookedTodayCount)} caption="Since midnight" />
            <Figure label="Delivered" value={formatNumber(deliveredCount)} caption={`${cancelledCount} cancelled`} />
            <Figure label="Time to match" value={formatMatchTime(medianMatchS)} caption="Today’s median" />
            <Figure label="Drivers online" value={formatNumber(drivers.length)} caption={`${busyCount} on a job`} />
          </dl>
        );
      }}
    </QueryState>
  );
}

export function DailyChart() {
  const days = useFigures().data?.days;
  if (!days?.[0]) return null;
  const maxSalesCents = Math.max(...days.map((day) => day.salesCents));

  return (
    <Card title="Sales by day" action={<Text variant="caption">Best {formatPrice(maxSalesCents)}</Text>}>
      <div className={styles.bars}>
        {days.map(({ day, salesCents, deliveredCount }) => {
          const label = `${formatDay(day)}: ${formatMoney(salesCents)}, ${formatCount(deliveredCount, 'delivery', 'deliveries')}`;
          const height = `${(100 * salesCents) / (maxSalesCents || 1)}%`;
          return <div key={day} role="img" aria-label={label} title={label} style={{ height }} />;
        })}
      </div>
      <Row isSpread>
        <Text variant="caption">{formatDate(days[0].day)}</Text>
        <Text variant="caption">Today</Text>
      </Row>
    </Card>
  );
}
