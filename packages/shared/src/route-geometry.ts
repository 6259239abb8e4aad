import polyline from '@mapbox/polyline';

import type { Coordinate } from './geo';

/** Decodes the server's encoded polyline, which has precision 5. */
export function decodePolyline(encodedPolyline: string): Coordinate[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}
