import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { FadeIn } from './fade-in';
import { Stack } from './layout';
import { FullScreenModal } from './overlay';
import { Text } from './text';
import { useBottomPadding } from './use-bottom-padding';

type PanelProps = {
  title?: string;
  message?: string;
  /** Stays below the scrolling content, and so above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

type ModalPanelProps = PanelProps & { variant: 'dialog' | 'sheet' };

/** A centered dialog or a bottom sheet over a scrim. It expects to be inside a modal. */
export function ModalPanel({ variant, title, message, footer, onClose, children }: ModalPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const isSheet = variant === 'sheet';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[isSheet ? styles.sheetFrame : styles.dialogFrame, { marginTop: insets.top }]}>
        <FadeIn onAccessibilityEscape={onClose} style={[styles.panel, styles[variant]]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isSheet && !footer && { paddingBottom: bottomPadding }]}
          >
            {Boolean(title) && (
              <Stack gap="sm">
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
                {Boolean(message) && <Text color="textSecondary">{message}</Text>}
              </Stack>
            )}
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
        </FadeIn>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet with custom content. For a list of actions, call `showActionSheet`. */
export function ModalSheet({ isVisible, ...panelProps }: PanelProps & { isVisible: boolean }) {
  return isVisible ? (
    <FullScreenModal onRequestClose={panelProps.onClose}>
      <ModalPanel variant="sheet" {...panelProps} />
    </FullScreenModal>
  ) : null;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dialogFrame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  sheetFrame: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1, overflow: 'hidden', borderColor: colors.border },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  sheet: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    boxShadow: shadows.footerEdge,
  },
  title: { fontSize: 20, lineHeight: 26 },
}));
