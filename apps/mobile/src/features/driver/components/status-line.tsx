import type { ColorName } from '@longbed/shared';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, type IconName } from '@/components';
import { usePendingWork } from '@/features/active-job/hooks/use-pending-work';

export function StatusLine({ icon, color, label }: { icon: IconName; color: ColorName; label: string }) {
  return (
    <Row gap="sm" role="status" aria-live="polite">
      <Icon name={icon} color={color} />
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** Renders nothing while work is queued, since `PendingWorkBanner` then reports the lost signal. */
export function NoSignalLine({ label }: { label: string }) {
  return usePendingWork() ? null : <StatusLine icon="cloud-offline-outline" color="warning" label={label} />;
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
