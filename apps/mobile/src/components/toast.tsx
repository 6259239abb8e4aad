import { createToastHook } from '@gluestack-ui/toast';
import { toneColorNames, type Tone } from '@longbed/shared';
import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '@/api/errors';
import { createStyles, radius, spacing } from '@/theme';

import { toneIcons } from './banner';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;

type ToastContent = { message: string; tone: Tone };

const useToast = createToastHook(View, View);
const usePendingToastStore = create<{ content?: ToastContent }>(() => ({}));

export function showToast(message: string, tone: Tone = 'success'): void {
  usePendingToastStore.setState({ content: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}

/** Hands `showToast` calls to gluestack's toast list, whose API is a hook. */
export function ToastHost() {
  const toast = useToast();
  const content = usePendingToastStore((state) => state.content);

  useEffect(() => {
    if (!content) {
      return;
    }
    usePendingToastStore.setState({ content: undefined });
    AccessibilityInfo.announceForAccessibility(content.message);
    toast.show({
      placement: 'top',
      duration: TOAST_DURATION_MS,
      render: () => <Toast {...content} />,
    });
  }, [content, toast]);

  return null;
}

function Toast({ message, tone }: ToastContent) {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return (
    <FadeIn role="status" style={[styles.toast, { maxWidth: width - 2 * spacing.lg }]}>
      <Icon name={toneIcons[tone]} color={toneColorNames[tone]} />
      <Text variant="captionStrong" style={styles.message}>
        {message}
      </Text>
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
