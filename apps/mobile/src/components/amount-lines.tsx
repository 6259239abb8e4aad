import { StyleSheet } from 'react-native';

import { Row, Stack } from './layout';
import { Text } from './text';

export type AmountLine = { label: string; value: string; isTotal?: boolean };

export function AmountLines({ lines }: { lines: AmountLine[] }) {
  return (
    <Stack style={styles.lines}>
      {lines.map(({ label, value, isTotal = false }, index) => (
        <Row key={index} accessible gap="md" align="flex-start">
          <Text variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
            {label}
          </Text>
          <Text variant={isTotal ? 'heading' : 'body'} align="right" isTabular style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
