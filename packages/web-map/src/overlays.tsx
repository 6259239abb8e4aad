import {
  useTruckMotion,
  type ColorTokens,
  type Coordinate,
  type MapArea,
  type MapBoundary,
  type TruckScene,
} from '@longbed/shared';
import { Layer, Source } from '@vis.gl/react-maplibre';
import type { LineString, MultiPolygon, Point } from 'geojson';
import { memo, useMemo } from 'react';

import { SceneMarker } from './markers';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const METERS_PER_PIXEL_AT_ZOOM_0 = 78_271.517;
const MAX_ZOOM = 22;

type LineProps = { id: string; coordinates: Coordinate[]; color: string; width: number; casingColor: string };

export const Line = memo(function Line({ id, coordinates, color, width, casingColor }: LineProps) {
  const data: LineString = { type: 'LineString', coordinates: coordinates.map(({ lat, lng }) => [lng, lat]) };
  return (
    <Source id={id} type="geojson" data={data}>
      <Layer type="line" layout={ROUND_LINE} paint={{ 'line-color': casingColor, 'line-width': width + 4 }} />
      <Layer type="line" layout={ROUND_LINE} paint={{ 'line-color': color, 'line-width': width }} />
    </Source>
  );
});

export function BoundaryLine({ boundary, colors }: { boundary: MapBoundary; colors: ColorTokens }) {
  const data = useMemo<MultiPolygon>(() => ({ type: 'MultiPolygon', coordinates: boundary.coordinates }), [boundary]);
  return (
    <Source type="geojson" data={data}>
      <Layer
        type="line"
        paint={{ 'line-color': colors.accent, 'line-opacity': 0.45, 'line-width': 1.2, 'line-dasharray': [4, 3] }}
      />
    </Source>
  );
}

export function AreaCircle({ area, colors }: { area: MapArea; colors: ColorTokens }) {
  const { kind, center, radiusMeters } = area;
  const data: Point = { type: 'Point', coordinates: [center.lng, center.lat] };
  const radiusAtZoom0 = radiusMeters / (METERS_PER_PIXEL_AT_ZOOM_0 * Math.cos((center.lat * Math.PI) / 180));
  const radiusAtMaxZoom = radiusAtZoom0 * 2 ** MAX_ZOOM;
  return (
    <Source type="geojson" data={data}>
      <Layer
        type="circle"
        paint={{
          'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 0, radiusAtZoom0, MAX_ZOOM, radiusAtMaxZoom],
          'circle-color': colors[kind],
          'circle-opacity': 0.3,
          'circle-stroke-color': colors[kind],
          'circle-stroke-width': 1.5,
        }}
      />
    </Source>
  );
}

export function RouteAndTruck({ colors, ...scene }: TruckScene & { colors: ColorTokens }) {
  const isAnimated = useMemo(() => !matchMedia('(prefers-reduced-motion: reduce)').matches, []);
  const { frame, visibleRoute } = useTruckMotion(scene, isAnimated);
  return (
    <>
      {visibleRoute.length > 1 && (
        <Line id="route" coordinates={visibleRoute} color={colors.accent} width={4.5} casingColor={colors.mapLand} />
      )}
      {frame && <SceneMarker kind="truck" position={frame} heading={frame.heading} colors={colors} />}
    </>
  );
}
