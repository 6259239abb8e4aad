import type { OpsJob } from '@longbed/api-client';
import { formatDate, formatDay, formatTime } from '@longbed/shared';

import { Card, Stack, Text } from '@/components';
import { formatDateTime } from '@/format';

import styles from './job.module.css';
import { describeEvent } from './timeline';

export function TimelineCard({ job }: { job: OpsJob }) {
  // Accepting departs at once, so the two would share a time.
  const events = job.timeline.filter((event) => event.action !== 'depart');

  return (
    <Card title="Timeline" action={<Text variant="caption">{formatDay(job.createdAt)}</Text>}>
      <ol className={styles.timeline}>
        {events.map((event) => {
          const { title, caption, tone } = describeEvent(event, job.offers);
          const isBookingDay = formatDate(event.createdAt) === formatDate(job.createdAt);
          return (
            <li key={event.id} data-tone={tone}>
              <Stack gap={0}>
                <Text>{title}</Text>
                <Text variant="caption">{caption}</Text>
              </Stack>
              <time dateTime={event.createdAt}>{(isBookingDay ? formatTime : formatDateTime)(event.createdAt)}</time>
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
