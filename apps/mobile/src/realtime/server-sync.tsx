import { getMeOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyJobStatusEvent } from '@/api/job-cache';
import { queryClient } from '@/api/query-client';
import { useDevice } from '@/device';
import { setCurrentUser, useSessionStore } from '@/session/session-store';

import { useResync, useSocketEvent } from './hooks';
import { connectSocket } from './socket';

/** Holds the socket open, and keeps the query cache and the session's user current. */
export function ServerSync() {
  const adapters = useDevice();
  const token = useSessionStore((state) => state.token);
  const { data: user, refetch: refetchUser } = useQuery({ ...getMeOptions(), meta: { isTransient: true } });

  useEffect(() => (token ? connectSocket(adapters, token) : undefined), [adapters, token]);
  useEffect(() => user && setCurrentUser(user), [user]);

  useResync(() => queryClient.invalidateQueries());
  useSocketEvent('job.status', applyJobStatusEvent);
  useSocketEvent('user.updated', () => refetchUser());

  return null;
}
