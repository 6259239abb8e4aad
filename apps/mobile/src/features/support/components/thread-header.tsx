import type { SupportThreadResponse } from '@longbed/api-client';
import { formatDate } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Card, ItemCard, ListRow, StatusPill } from '@/components';

import { threadStatusPills, topics } from '../topics';

/** What the thread is about. */
export function ThreadHeader({ thread: { job, topic, status, createdAt } }: { thread: SupportThreadResponse }) {
  const { title, icon } = topics[topic];
  const statusPill = <StatusPill {...threadStatusPills[status]} />;

  if (!job) {
    return (
      <Card style={styles.topicCard}>
        <ListRow icon={icon} title={title} subtitle={`Started ${formatDate(createdAt)}`} trailing={statusPill} />
      </Card>
    );
  }

  return (
    <ItemCard
      sizeTier={job.sizeTier}
      title={job.itemDescription}
      subtitle={formatDate(job.createdAt)}
      trailing={statusPill}
    />
  );
}

const styles = StyleSheet.create({ topicCard: { paddingVertical: 0 } });
