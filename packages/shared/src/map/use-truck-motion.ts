import { useEffect, useMemo, useState } from 'react';

import type { Coordinate } from '../geo';
import { getRemainingRoute } from './route-geometry';
import type { MapScene } from './scene';
import { subscribeToTruckFrames, type TruckFrame } from './truck-motion';

export type TruckScene = Pick<MapScene, 'truck' | 'route' | 'isRouteTrimmed'>;

type TruckMotion = { frame: TruckFrame | null; visibleRoute: Coordinate[] };

/** Re-renders its component on each frame of the truck's movement, so call it from a leaf of the map. */
export function useTruckMotion({ truck, route, isRouteTrimmed }: TruckScene, isAnimated: boolean): TruckMotion {
  const [latestFrame, setLatestFrame] = useState<TruckFrame | null>(null);
  useEffect(() => truck && subscribeToTruckFrames(truck, setLatestFrame, { isAnimated }), [truck, isAnimated]);

  const frame = truck ? latestFrame : null;
  const trimPosition = isRouteTrimmed ? frame?.origin : undefined;
  const visibleRoute = useMemo(
    () => (route && trimPosition ? getRemainingRoute(route, trimPosition) : (route ?? [])),
    [route, trimPosition],
  );
  return { frame, visibleRoute };
}
