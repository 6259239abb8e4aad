import {
  getDriverApplicationOptions,
  getDriverApplicationQueryKey,
  type DriverProfileResponse,
} from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/query-client';
import { useSocketEvent } from '@/realtime/hooks';

/** The user's application or driver record. Its `data` is null when they have never applied. */
export function useDriverProfile() {
  const query = useQuery({ ...getDriverApplicationOptions(), select: ({ profile }) => profile });
  useSocketEvent('user.updated', () => query.refetch());
  return query;
}

export function storeDriverProfile(profile: DriverProfileResponse): void {
  queryClient.setQueryData(getDriverApplicationQueryKey(), { profile });
}
