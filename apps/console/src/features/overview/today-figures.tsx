import type { LiveDriver } from '@longbed/api-client';
import { formatDuration, formatMoney } from '@longbed/shared';

import { QueryState, Skeleton } from '@/components';
import { formatNumber } from '@/format';

import styles from './figures.module.css';
import { useFigures } from './use-figures';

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

export function FiguresSkeleton() {
  return <Skeleton height={114} />;
}

export function TodayFigures({ drivers }: { drivers: LiveDriver[] }) {
  const busyCount = drivers.filter((driver) => driver.jobId).length;

  return (
    <QueryState query={useFigures()} skeleton={<FiguresSkeleton />}>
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
