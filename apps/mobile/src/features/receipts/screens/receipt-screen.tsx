import { getJobOptions, type JobResponse } from '@longbed/api-client';
import { formatDayTime } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { invalidateOperations } from '@/api/query-client';
import { Button, QueryState, Row, Screen, SkeletonList } from '@/components';
import { useBookAgain } from '@/features/booking/hooks/use-book-again';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { ReceiptDetails } from '../components/receipt-details';
import { useReceipt } from '../hooks/use-receipt';

const skeleton = <SkeletonList rowCount={4} rowHeight={104} />;

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  const { jobId } = route.params;
  const jobQuery = useQuery(getJobOptions({ path: { job_id: jobId } }));
  const job = jobQuery.data;
  const endedAt = job?.deliveredAt ?? job?.cancelledAt;

  const footer = job && (
    <Row gap="sm" align="stretch">
      <Button
        label="Get help"
        variant="outline"
        onPress={() => navigation.navigate('NewSupportThread', { jobId })}
        style={styles.action}
      />
      <BookAgainButton job={job} />
    </Row>
  );

  return (
    <Screen
      title="Receipt"
      subtitle={endedAt ? formatDayTime(endedAt) : undefined}
      footer={footer}
      onRefresh={() => invalidateOperations('getJob', 'getReceipt')}
    >
      <QueryState query={jobQuery} skeleton={skeleton}>
        {(loadedJob) => <JobReceipt key={loadedJob.id} job={loadedJob} />}
      </QueryState>
    </Screen>
  );
}

/** It is outlined while the receipt's error shows Retry, since a screen has one orange button. */
function BookAgainButton({ job }: { job: JobResponse }) {
  const bookAgain = useBookAgain();
  const variant = useReceipt(job).isLoadingError ? 'outline' : 'primary';
  return <Button label="Book again" variant={variant} onPress={() => bookAgain(job)} style={styles.action} />;
}

function JobReceipt({ job }: { job: JobResponse }) {
  return (
    <QueryState query={useReceipt(job)} skeleton={skeleton}>
      {(receipt) => <ReceiptDetails job={job} receipt={receipt} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: spacing.xs } });
