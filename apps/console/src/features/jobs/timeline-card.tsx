import type { OpsJob } from '@longbed/api-client';
import { formatDate, formatDay, joinDetails } from '@longbed/shared';

import { Card, LocalTime, Stack, Text } from '@/components';
import { formatTimezone } from '@/format';

import styles from './job.module.css';
import { describeEvent } from './timeline';

export function TimelineCard({ job }: { job: OpsJob }) {
  // Accepting departs at once, so the two would share a time.
  const events = job.timeline.filter((event) => event.action !== 'depart');

  return (
    <Card
      title="Timeline"
      action={<Text variant="caption">{joinDetails(formatDay(job.createdAt), formatTimezone(job.timezone))}</Text>}
    >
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
              <LocalTime
                timestamp={event.createdAt}
                timezone={job.timezone}
                format={isBookingDay ? 'time' : 'dateTime'}
              />
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
