import { getErrorStatus } from '@longbed/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoCloudOfflineOutline, IoLockClosedOutline, IoSearchOutline } from 'react-icons/io5';

import { getErrorMessage } from '@/api/errors';
import truckUrl from '@/assets/truck-empty.svg';

import { Button } from './button';
import { Columns, Stack } from './layout';
import styles from './states.module.css';
import { Banner, IconTile } from './status';
import { Text } from './text';

export function Skeleton({ height, rowCount = 1, gap = 8 }: { height: number; rowCount?: number; gap?: number }) {
  return (
    <div className={styles.skeleton} style={{ gap }} role="status" aria-label="Loading" aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} style={{ height }} />
      ))}
    </div>
  );
}

export function DetailSkeleton({ hasTable }: { hasTable?: boolean }) {
  return (
    <Columns hasTable={hasTable}>
      <Stack gap={20}>
        <Skeleton height={420} />
        <Skeleton height={140} />
      </Stack>
      <Skeleton height={180} rowCount={3} gap={20} />
    </Columns>
  );
}

export function EmptyState({ title, message, action }: { title: string; message: string; action?: ReactNode }) {
  return (
    <div className={styles.state}>
      <img src={truckUrl} alt="" width={136} height={74} />
      <Text variant="heading">{title}</Text>
      <p>{message}</p>
      {action}
    </div>
  );
}

/** By HTTP status, the refusals that a retry cannot change. */
const REFUSAL_LOOKS: Record<number, { title: string; icon: IconType }> = {
  403: { title: 'No access', icon: IoLockClosedOutline },
  404: { title: 'Not found', icon: IoSearchOutline },
  422: { title: 'Not found', icon: IoSearchOutline },
};

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const refusal = REFUSAL_LOOKS[getErrorStatus(error) ?? 0];
  return (
    <div className={styles.state} role="alert">
      <IconTile icon={refusal?.icon ?? IoCloudOfflineOutline} tone={refusal ? 'neutral' : 'danger'} isLarge />
      <Text variant="heading">{refusal?.title ?? 'This didn’t load'}</Text>
      <p>{getErrorMessage(error)}</p>
      {!refusal && <Button onClick={onRetry}>Retry</Button>}
    </div>
  );
}

export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger">{getErrorMessage(error)}</Banner> : null;
}

type QueryStateProps<Data> = {
  query: UseQueryResult<Data, unknown>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, or its loading or error state. After a failed refresh the last data stays. */
export function QueryState<Data>({ query: { data, error, refetch }, skeleton, children }: QueryStateProps<Data>) {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={() => refetch()} /> : skeleton;
}
