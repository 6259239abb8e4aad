import { isServiceError } from '@/api/errors';
import { Banner } from '@/components';

export function ServiceErrorBanner({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return isServiceError(error) ? (
    <Banner
      tone="danger"
      icon="cloud-offline-outline"
      title="Can't reach sign-in service"
      message="Check your connection and try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : null;
}
