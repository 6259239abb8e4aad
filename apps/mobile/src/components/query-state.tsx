import type { ReactNode } from 'react';

import { motion } from '@/theme';

import { FadeIn } from './fade-in';
import { SkeletonList } from './skeleton';
import { ErrorState } from './states';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  /** A placeholder in the content's shape. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, even after a failed refetch; without data, its error or a skeleton. */
export function QueryState<Data>({ query, skeleton = <SkeletonList />, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    <FadeIn accessible role="progressbar" aria-label="Loading" delayMs={motion.skeletonDelayMs}>
      {skeleton}
    </FadeIn>
  );
}
