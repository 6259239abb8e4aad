import type { JobResponse } from '@longbed/api-client';
import { formatDate, formatTime } from '@longbed/shared';
import { View } from 'react-native';

import { Card, Row, Section, Text } from '@/components';
import { createStyles, radius, spacing } from '@/theme';

import { getDriverName } from '../job-fields';

export function JobTimeline({ job }: { job: JobResponse }) {
  const styles = useStyles();
  const steps = [
    { label: 'Booked', time: job.createdAt },
    { label: `${getDriverName(job)} accepted`, time: job.assignedAt },
    { label: 'Loaded', time: job.loadedAt },
    { label: 'Delivered', time: job.deliveredAt },
  ];

  function formatStepTime(time: string): string {
    const isEarlierDay = formatDate(time) !== formatDate(job.assignedAt ?? time);
    return isEarlierDay ? `${formatDate(time)}, ${formatTime(time)}` : formatTime(time);
  }

  return (
    <Section title="Timeline">
      <Card style={styles.card}>
        {steps.map(({ label, time }) => (
          <Row key={label} accessible gap="md">
            <View style={[styles.dot, time !== null && styles.completedDot]} />
            <Text color={time ? 'text' : 'textSecondary'} style={styles.label}>
              {label}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {time ? formatStepTime(time) : 'Not yet'}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  completedDot: { backgroundColor: colors.success },
  label: { flex: 1 },
}));
