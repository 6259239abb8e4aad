import type { JobResponse } from '@longbed/api-client';
import { decodePolyline, type MapPadding, type MapScene } from '@longbed/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { RecenterableMap } from '@/components';

import { getNextStopKind, jobPhases } from '../job-phase';
import type { TrackingStore } from '../tracking-store';
import { SearchPulse } from './search-pulse';

const SEARCH_ZOOM = 14;
const ARRIVAL_ZOOM = 16;

function useScene(job: JobResponse, tracking: TrackingStore): MapScene {
  const phase = jobPhases[job.status];
  const stopKind = getNextStopKind(job.status);
  const hasArrived = useStore(tracking, (state) => state.hasArrived);
  const etaPolyline = useStore(tracking, ({ eta }) => (eta?.stop === stopKind ? eta.polyline : undefined));

  const bookedPolyline = phase === 'scheduled' || stopKind === 'dropoff' ? job.polyline : undefined;
  const polyline = etaPolyline ?? bookedPolyline;
  const route = useMemo(() => (polyline ? decodePolyline(polyline) : []), [polyline]);
  const { pickup, dropoff } = job;

  if (phase === 'scheduled') return { camera: { fit: [pickup, dropoff, ...route] }, pickup, dropoff, route };
  if (phase !== 'tracking') return { camera: { center: pickup, zoom: SEARCH_ZOOM }, pickup, isInteractive: false };

  const stop = job[stopKind];
  const path = route.length > 0 ? route : [job.driverPosition ?? stop];
  return {
    camera: hasArrived ? { center: stop, zoom: ARRIVAL_ZOOM } : { fit: [stop, ...path] },
    [stopKind]: stop,
    route,
    truck: tracking,
    isRouteTrimmed: true,
  };
}

type JobMapProps = { job: JobResponse; tracking: TrackingStore; padding: MapPadding };

/** One map for every open status, so that a change of status animates the camera instead of remounting the map. */
export function JobMap({ job, tracking, padding }: JobMapProps) {
  const scene = useScene(job, tracking);

  return (
    <>
      <RecenterableMap {...scene} padding={padding} cameraKey={job.status} />
      {job.status === 'searching' && <SearchPulse padding={padding} />}
    </>
  );
}
