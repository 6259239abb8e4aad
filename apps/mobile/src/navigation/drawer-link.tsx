import { StyleSheet } from 'react-native';

import { Pressable, Text } from '@/components';
import { MIN_TARGET_SIZE, spacing } from '@/theme';

/** A secondary destination in the drawer's footer. */
export function DrawerLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable onPress={onPress} style={styles.link}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
