import 'maplibre-gl/dist/maplibre-gl.css';
import './web-map.css';

import { listServiceAreasOptions, type ServiceAreaSummary } from '@longbed/api-client';
import {
  colorTokens,
  getCameraTarget,
  MAP_FIT_MARGIN,
  useMapCamera,
  type Bounds,
  type CameraTarget,
  type ColorScheme,
  type Coordinate,
  type MapPadding,
  type MapScene,
  type MapSize,
} from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { Map, type ErrorEvent, type MapRef } from '@vis.gl/react-maplibre';
import maplibre, { type Map as MaplibreMap } from 'maplibre-gl';
import { useEffect, useMemo, useState, type CSSProperties } from 'react';

import { buildBasemapStyle } from './basemap-style';
import { FleetMarker, SceneMarker, type FleetTruck } from './markers';
import { AreaCircle, BoundaryLine, Line, RouteAndTruck } from './overlays';

export type WebMapProps = MapScene & {
  /** An absolute URL, since MapLibre's workers fetch the tiles. */
  apiUrl: string;
  colorScheme: ColorScheme;
  /** The areas whose basemaps are drawn. Defaults to the active ones. */
  serviceAreas?: Pick<ServiceAreaSummary, 'id' | 'basemap'>[];
  /** Where a truck has been. */
  trail?: Coordinate[];
  trucks?: FleetTruck[];
  onLoad?: (map: MaplibreMap) => void;
};

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const CAMERA_DURATION_MS = 450;
const SERVICE_AREAS_STALE_TIME_MS = 60_000;
// MapLibre's tiles are twice the size of Google's, so its zoom levels are one lower.
const ZOOM_OFFSET = -1;

function convertToLngLatBounds({ west, south, east, north }: Bounds): [number, number, number, number] {
  return [west, south, east, north];
}

function getInitialViewState(target: CameraTarget | null) {
  if (!target) return undefined;
  if ('bounds' in target) return { bounds: convertToLngLatBounds(target.bounds) };
  return { latitude: target.center.lat, longitude: target.center.lng, zoom: target.zoom + ZOOM_OFFSET };
}

function moveCamera(map: MapRef, target: CameraTarget, isAnimated: boolean) {
  const duration = isAnimated ? CAMERA_DURATION_MS : 0;
  if ('bounds' in target) {
    map.fitBounds(convertToLngLatBounds(target.bounds), { padding: MAP_FIT_MARGIN, linear: true, duration });
  } else {
    map.easeTo({ center: target.center, zoom: target.zoom + ZOOM_OFFSET, duration });
  }
}

/** A tile that fails to load leaves a gap, which the next camera move fills. */
function reportMapError({ error }: ErrorEvent) {
  if (!(error instanceof maplibre.AJAXError)) console.error(error);
}

/** Fills its positioned parent. It needs a QueryClientProvider and a configured API client. */
export function WebMap({ apiUrl, colorScheme, serviceAreas, trail, trucks, onLoad, ...scene }: WebMapProps) {
  const colors = colorTokens[colorScheme];
  const [map, setMap] = useState<MapRef | null>(null);
  const [size, setSize] = useState<MapSize>({ width: 0, height: 0 });
  const [isSettled, setIsSettled] = useState(false);
  const { data: activeAreas } = useQuery({ ...listServiceAreasOptions(), staleTime: SERVICE_AREAS_STALE_TIME_MS });
  const areas = serviceAreas ?? activeAreas?.items;
  const mapStyle = useMemo(() => buildBasemapStyle(apiUrl, areas ?? [], colors), [apiUrl, areas, colors]);

  const { top, right, bottom, left } = scene.padding ?? NO_PADDING;
  useEffect(() => void map?.setPadding({ top, right, bottom, left }), [map, top, right, bottom, left]);
  const handleDragStart = useMapCamera(scene, map && size, (target, isAnimated) => {
    if (map) moveCamera(map, target, isAnimated);
  });

  return (
    <div data-testid="map" aria-busy={!isSettled} style={{ ...styles.container, background: colors.mapLand }}>
      <Map
        ref={setMap}
        mapLib={maplibre}
        mapStyle={mapStyle}
        initialViewState={getInitialViewState(getCameraTarget(scene))}
        interactive={scene.isInteractive ?? true}
        attributionControl={false}
        dragRotate={false}
        touchPitch={false}
        renderWorldCopies={false}
        fadeDuration={0}
        minZoom={8}
        maxZoom={18}
        onLoad={({ target }) => onLoad?.(target)}
        onResize={({ target }) => setSize({ width: target.getCanvas().width, height: target.getCanvas().height })}
        onError={reportMapError}
        onRender={() => setIsSettled(false)}
        onIdle={() => setIsSettled(true)}
        onMoveStart={({ originalEvent }) => originalEvent && handleDragStart()}
        onMoveEnd={({ originalEvent, viewState }) =>
          originalEvent && scene.onCenterChange?.({ lat: viewState.latitude, lng: viewState.longitude })
        }
      >
        {scene.boundary && <BoundaryLine boundary={scene.boundary} colors={colors} />}
        {scene.areas?.map((area, index) => (
          <AreaCircle key={index} area={area} colors={colors} />
        ))}
        <RouteAndTruck truck={scene.truck} route={scene.route} isRouteTrimmed={scene.isRouteTrimmed} colors={colors} />
        {trail && trail.length > 1 && (
          <Line id="trail" coordinates={trail} color={colors.info} width={2} casingColor="transparent" />
        )}
        {scene.userPosition && <SceneMarker kind="user" position={scene.userPosition} colors={colors} />}
        {scene.pickup && <SceneMarker kind="pickup" position={scene.pickup} colors={colors} />}
        {scene.dropoff && <SceneMarker kind="dropoff" position={scene.dropoff} colors={colors} />}
        {trucks?.map((truck) => (
          <FleetMarker key={truck.id} truck={truck} colors={colors} />
        ))}
      </Map>
      <a
        href="https://www.openstreetmap.org/copyright"
        target="_blank"
        rel="noreferrer"
        style={{
          ...styles.credit,
          right: right + 12,
          bottom: bottom + 4,
          color: colors.textSecondary,
          background: colors.mapLand,
        }}
      >
        © OpenStreetMap contributors
      </a>
    </div>
  );
}

const styles = {
  container: { position: 'absolute', inset: 0, isolation: 'isolate' },
  credit: {
    position: 'absolute',
    padding: '0 4px',
    borderRadius: 4,
    font: '9px/12px sans-serif',
    textDecoration: 'none',
  },
} satisfies Record<string, CSSProperties>;
