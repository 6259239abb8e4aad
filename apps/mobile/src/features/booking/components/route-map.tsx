import { decodePolyline, type Coordinate, type MapScene } from '@longbed/shared';
import { useMemo } from 'react';

import { useDevice } from '@/device';

type RouteMapProps = Pick<MapScene, 'padding' | 'cameraKey' | 'isInteractive'> & {
  pickup: Coordinate;
  dropoff: Coordinate;
  /** Without it, the map shows the two stops alone. */
  polyline?: string;
};

export function RouteMap({ polyline, ...scene }: RouteMapProps) {
  const { Map } = useDevice();
  const route = useMemo(() => (polyline ? decodePolyline(polyline) : []), [polyline]);

  return <Map camera={{ fit: [scene.pickup, scene.dropoff, ...route] }} route={route} {...scene} />;
}
