import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, isNetworkError } from '@/api/errors';
import { useDevice } from '@/device';
import { useConnectionState } from '@/realtime/connection-store';
import { spacing } from '@/theme';

import { Banner } from './banner';
import { Button, type Action } from './button';
import { FadeIn } from './fade-in';
import { IconTile, type IconName } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { TruckIllustration } from './truck-illustration';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the default illustration, the empty truck. */
  icon?: IconName;
  illustration?: ReactNode;
  action?: Action;
};

export function EmptyState({ title, message, icon, illustration, action }: EmptyStateProps) {
  return (
    <FadeIn style={styles.state}>
      {icon ? <IconTile name={icon} size={64} isRound /> : (illustration ?? <TruckIllustration />)}
      <Stack gap="xs" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button style={styles.action} {...action} />}
    </FadeIn>
  );
}

type ErrorProps = { error: unknown; onRetry?: () => void };

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorProps) {
  const isOffline = isNetworkError(error);

  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'That didn’t load'}
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}

/** Reports a failed action beside its button. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorProps) {
  return error ? (
    <Banner tone="danger" message={getErrorMessage(error)} action={onRetry && { label: 'Retry', onPress: onRetry }} />
  ) : null;
}

/** Renders only while the server is unreachable. */
export function OfflineBanner() {
  return useConnectionState() === 'reconnecting' ? (
    <Banner tone="warning" icon="cloud-offline-outline" message="You’re offline. This may be out of date." />
  ) : null;
}

type PermissionStateProps = { icon: IconName; title: string; message: string };

export function PermissionState(props: PermissionStateProps) {
  const { launcher } = useDevice();

  return <EmptyState action={{ label: 'Open Settings', onPress: () => launcher.openSettings() }} {...props} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: 340 },
  action: { minWidth: 180, marginTop: spacing.sm },
});
