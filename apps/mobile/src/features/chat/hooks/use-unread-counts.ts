import { getUnreadCountsOptions, type UnreadCounts } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

const NO_UNREAD_MESSAGES: UnreadCounts = { jobs: {}, supportThreads: {} };

export function useUnreadCounts(): UnreadCounts {
  return useQuery(getUnreadCountsOptions()).data ?? NO_UNREAD_MESSAGES;
}

export function useUnreadJobMessageCount(jobId: string): number {
  return useUnreadCounts().jobs[jobId] ?? 0;
}

export function useUnreadSupportCount(): number {
  return Object.values(useUnreadCounts().supportThreads).reduce((total, count) => total + count, 0);
}
