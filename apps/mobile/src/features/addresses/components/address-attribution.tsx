import { StyleSheet } from 'react-native';

import { Text } from '@/components';

export function AddressAttribution() {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.attribution}>
      Addresses © OpenStreetMap contributors
    </Text>
  );
}

const styles = StyleSheet.create({ attribution: { marginTop: 'auto' } });
