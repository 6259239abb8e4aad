import { StyleSheet } from 'react-native';

import { Row, Skeleton, Stack } from '@/components';

const ROW_WIDTHS = ['62%', '48%', '55%'] as const;

/** A placeholder in the shape of a list of addresses. */
export function AddressSkeleton() {
  return ROW_WIDTHS.map((width) => (
    <Row key={width} gap="md" style={styles.row}>
      <Skeleton width={36} height={36} />
      <Stack gap="sm" isFlexible>
        <Skeleton width={width} height={14} />
        <Skeleton width="36%" height={10} />
      </Stack>
    </Row>
  ));
}

const styles = StyleSheet.create({ row: { height: 60 } });
