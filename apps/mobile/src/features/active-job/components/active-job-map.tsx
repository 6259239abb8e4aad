import type { JobResponse } from '@longbed/api-client';
import { decodePolyline, type MapPadding } from '@longbed/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { RecenterableMap } from '@/components';
import type { StopKind } from '@/features/driver/driver-state';
import { usePositionStore } from '@/features/location/hooks/use-position';

const ARRIVAL_ZOOM = 16;

type ActiveJobMapProps = { job: JobResponse; stopKind: StopKind; isNearStop: boolean; padding: MapPadding };

export function ActiveJobMap({ job, stopKind, isNearStop, padding }: ActiveJobMapProps) {
  const { store: truck } = usePositionStore();
  const hasPosition = useStore(truck, ({ position }) => position !== null);
  const stop = job[stopKind];
  // Without a signal the drop-off leg has no ETA, and the booked route stands in.
  const bookedPolyline = stopKind === 'dropoff' ? job.polyline : '';
  const polyline = job.eta?.stop === stopKind ? job.eta.polyline : bookedPolyline;
  const route = useMemo(() => decodePolyline(polyline), [polyline]);
  // The camera moves with each new route, not with each fix.
  const path = useMemo(() => {
    const { position } = truck.getState();
    return hasPosition && position ? [position, ...route] : route;
  }, [hasPosition, route, truck]);

  return (
    <RecenterableMap
      camera={isNearStop ? { center: stop, zoom: ARRIVAL_ZOOM } : { fit: [stop, ...path] }}
      cameraKey={`${stopKind}/${isNearStop}`}
      padding={padding}
      {...{ [stopKind]: stop }}
      route={isNearStop ? null : route}
      truck={truck}
      isRouteTrimmed
    />
  );
}
