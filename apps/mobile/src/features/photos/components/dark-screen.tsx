import { colorTokens } from '@longbed/shared';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text, useBottomPadding } from '@/components';
import { ColorSchemeContext, MIN_TARGET_SIZE, spacing } from '@/theme';

type DarkScreenProps = {
  title: string;
  closeLabel: string;
  onClose: () => void;
  headerRight?: ReactNode;
  children: ReactNode;
};

/** The frame of the camera and the viewer. It is dark in both themes, so that the photo stands out. */
export function DarkScreen({ title, closeLabel, onClose, headerRight, children }: DarkScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top + spacing.sm, paddingBottom: bottomPadding }]}>
        <Row gap="sm" style={styles.header}>
          <IconButton icon="close" label={closeLabel} onPress={onClose} />
          <Text variant="heading" role="heading" align="center" style={styles.title}>
            {title}
          </Text>
          <View style={styles.headerRight}>{headerRight}</View>
        </Row>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.lg, backgroundColor: colorTokens.dark.background },
  header: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  headerRight: { width: MIN_TARGET_SIZE },
});
