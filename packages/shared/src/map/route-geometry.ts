import polyline from '@mapbox/polyline';

import { getDistanceMeters, type Coordinate } from '../geo';

/** Decodes the server's encoded polyline, which has precision 5. */
export function decodePolyline(encodedPolyline: string): Coordinate[] {
  return polyline.decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}

export type Bounds = { south: number; west: number; north: number; east: number };

// About 220 m, so that fitting a single point does not zoom in without limit.
const MIN_BOUNDS_MARGIN_DEGREES = 0.002;

export function getBounds(coordinates: Coordinate[]): Bounds {
  const [south, north] = getRange(coordinates.map(({ lat }) => lat));
  const [west, east] = getRange(coordinates.map(({ lng }) => lng));
  return { south, west, north, east };
}

function getRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const middle = (min + max) / 2;
  return [Math.min(min, middle - MIN_BOUNDS_MARGIN_DEGREES), Math.max(max, middle + MIN_BOUNDS_MARGIN_DEGREES)];
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** Returns the offset in degrees of latitude on both axes, which is accurate at the scale of a city. */
function getPlanarOffset(from: Coordinate, to: Coordinate): { east: number; north: number } {
  return { east: (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180), north: to.lat - from.lat };
}

/** Returns degrees clockwise from north, from 0 to 360. */
export function getBearing(from: Coordinate, to: Coordinate): number {
  const { east, north } = getPlanarOffset(from, to);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

function projectOntoSegment(position: Coordinate, start: Coordinate, end: Coordinate): Coordinate {
  const segment = getPlanarOffset(start, end);
  const offset = getPlanarOffset(start, position);
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  if (squaredLength === 0) return start;
  const fraction = (offset.east * segment.east + offset.north * segment.north) / squaredLength;
  return interpolateCoordinate(start, end, Math.min(1, Math.max(0, fraction)));
}

/** Returns the part of `route` from its point nearest to `position` to its end. */
export function getRemainingRoute(route: Coordinate[], position: Coordinate): Coordinate[] {
  let nearest: { distanceMeters: number; point: Coordinate; nextIndex: number } | undefined;
  for (let nextIndex = 1; nextIndex < route.length; nextIndex++) {
    const point = projectOntoSegment(position, route[nextIndex - 1]!, route[nextIndex]!);
    const distanceMeters = getDistanceMeters(position, point);
    if (!nearest || distanceMeters < nearest.distanceMeters) nearest = { distanceMeters, point, nextIndex };
  }
  return nearest ? [nearest.point, ...route.slice(nearest.nextIndex)] : route;
}
