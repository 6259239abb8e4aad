import { expect, it } from 'vitest';

import { decodePolyline, getBearing, getBounds, getRemainingRoute } from './route-geometry';

const ROUTE = [
  { lat: 38, lng: -77 },
  { lat: 39, lng: -77 },
  { lat: 39, lng: -76 },
];

it('decodes a polyline of precision 5', () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
  ]);
});

it('starts the remaining route at the point nearest to the truck', () => {
  expect(getRemainingRoute(ROUTE, { lat: 38.5, lng: -77.01 })).toEqual([{ lat: 38.5, lng: -77 }, ROUTE[1], ROUTE[2]]);
});

it('drops the segments that the truck has passed', () => {
  expect(getRemainingRoute(ROUTE, { lat: 39, lng: -76.5 })).toEqual([{ lat: 39, lng: -76.5 }, ROUTE[2]]);
});

it('handles a route that repeats a point', () => {
  expect(getRemainingRoute([ROUTE[0], ROUTE[0]], ROUTE[1])).toEqual([ROUTE[0], ROUTE[0]]);
});

it('measures a westward bearing as 270 degrees', () => {
  expect(getBearing(ROUTE[2], ROUTE[1])).toBe(270);
});

it('bounds every coordinate', () => {
  expect(getBounds(ROUTE)).toEqual({ south: 38, west: -77, north: 39, east: -76 });
});

it('gives a single coordinate bounds with an area', () => {
  expect(getBounds([{ lat: 38, lng: -77 }])).toEqual({ south: 37.998, west: -77.002, north: 38.002, east: -76.998 });
});
