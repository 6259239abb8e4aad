import { createToastHook } from '@gluestack-ui/toast';
import { toneColorNames, type Tone } from '@longbed/shared';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getErrorMessage } from '@/api/errors';
import { createStyles, radius, spacing } from '@/theme';

import { toneIcons } from './banner';
import { FadeIn } from './fade-in';
import { Icon } from './icon';
import { Text } from './text';

const TOAST_DURATION_MS = 4000;

type ToastContent = { message: string; tone: Tone };

/** Lets touches reach the controls under a toast, such as Back. */
function NonInteractiveView(props: ViewProps) {
  return <View {...props} style={{ pointerEvents: 'none' }} />;
}

const useToast = createToastHook(View, NonInteractiveView);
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
    toast.closeAll();
    toast.show({
      placement: 'top',
      // gluestack never clears its own timer, so the toast has one that ends with it.
      duration: null,
      render: ({ id }) => <Toast {...content} onTimeout={() => toast.close(id)} />,
    });
  }, [content, toast]);

  return null;
}

function Toast({ message, tone, onTimeout }: ToastContent & { onTimeout: () => void }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // gluestack wraps a toast in React Native's SafeAreaView, which pads on iOS only.
  const marginTop = spacing.sm + (Platform.OS === 'ios' ? 0 : insets.top);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <FadeIn role="status" style={[styles.toast, { marginTop, width: width - 2 * spacing.lg }]}>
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
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
