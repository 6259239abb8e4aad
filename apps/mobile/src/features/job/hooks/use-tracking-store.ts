import type { JobResponse } from '@longbed/api-client';
import { useEffect, useState } from 'react';

import { patchJob } from '@/api/job-cache';
import { useSocketEvent } from '@/realtime/hooks';

import { createTrackingStore, mergeTrackingState, type TrackingState, type TrackingStore } from '../tracking-store';

function readTrackingState(job: JobResponse): TrackingState {
  return { position: job.driverPosition, eta: job.eta, hasArrived: job.hasDriverArrived };
}

/** Follows the job's driver. Each leg, which is one driver heading to one stop, gets a new store. */
export function useTrackingStore(job: JobResponse): TrackingStore {
  const legKey = `${job.assignedAt}/${job.status}`;
  const [leg, setLeg] = useState(() => ({ key: legKey, store: createTrackingStore(readTrackingState(job)) }));
  if (leg.key !== legKey) setLeg({ key: legKey, store: createTrackingStore(readTrackingState(job)) });
  const { store } = leg;

  useEffect(() => {
    store.setState((state) => mergeTrackingState(state, readTrackingState(job)));
  }, [job, store]);

  useSocketEvent('driver.position', (event) => {
    if (event.jobId === job.id) store.setState((state) => mergeTrackingState(state, event));
  });

  // The cached job keeps the last position for the next visit, which may be offline.
  useEffect(
    () => () => {
      const { position, eta, hasArrived } = store.getState();
      patchJob(job.id, job.version, { driverPosition: position, eta, hasDriverArrived: hasArrived });
    },
    [job.id, job.version, store],
  );

  return store;
}
