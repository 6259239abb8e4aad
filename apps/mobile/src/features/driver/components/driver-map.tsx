import { listServiceAreasOptions } from '@longbed/api-client';
import type { MapPadding } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { RecenterableMap } from '@/components';
import { usePositionStore } from '@/features/location/hooks/use-position';

const TRUCK_ZOOM = 14;
const AREA_ZOOM = 11;

/** Follows the truck, or shows the service area until the phone knows where it is. */
export function DriverMap({ padding }: { padding: MapPadding }) {
  const { store: truck } = usePositionStore();
  const hasPosition = useStore(truck, ({ position }) => position !== null);
  const firstPosition = useMemo(() => (hasPosition ? truck.getState().position : null), [hasPosition, truck]);
  const area = useQuery(listServiceAreasOptions()).data?.items[0];
  const center = firstPosition ?? area?.center;

  return center ? (
    <RecenterableMap
      camera={{ center, zoom: firstPosition ? TRUCK_ZOOM : AREA_ZOOM }}
      padding={padding}
      boundary={area?.boundary}
      truck={truck}
      isFollowingTruck
    />
  ) : null;
}
