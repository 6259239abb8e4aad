import type { JobSummary } from '@longbed/api-client';
import { formatDate, formatPrice, joinDetails } from '@longbed/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Row, Stack, Text, TruckIllustration } from '@/components';

import { getJobTotalCents, hasEnded } from '../history-rows';
import { ChargePill } from './charge-pill';

export function HistoryCard({ job }: { job: JobSummary }) {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate(hasEnded(job) ? 'Receipt' : 'Job', { jobId: job.id })}>
      <Row gap="md">
        <TruckIllustration load={job.sizeTier} width={68} />
        <Stack gap="xs" isFlexible>
          <Row gap="sm" align="flex-start">
            <Stack isFlexible>
              <Text variant="bodyStrong" numberOfLines={2}>
                {job.itemDescription}
              </Text>
            </Stack>
            <Text variant="bodyStrong" isTabular>
              {formatPrice(getJobTotalCents(job))}
            </Text>
          </Row>
          <Row gap="xs" justify="space-between" style={styles.details}>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {joinDetails(formatDate(job.scheduledFor ?? job.createdAt), `to ${job.dropoff.street}`)}
            </Text>
            <ChargePill job={job} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

// The pill moves to its own line on a narrow screen.
const styles = StyleSheet.create({ details: { flexWrap: 'wrap' } });
