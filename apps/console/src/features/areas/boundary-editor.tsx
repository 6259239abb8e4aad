import type { Boundary, OpsServiceArea } from '@longbed/api-client';
import { colorTokens, type ColorTokens, type MapCamera } from '@longbed/shared';
import type { Map as MaplibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { TerraDraw, TerraDrawPolygonMode, TerraDrawSelectMode, type HexColor } from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';

import { MapPanel } from '@/components';
import { useColorScheme } from '@/theme/use-color-scheme';

const COORDINATE_PRECISION = 9;
const VERTEX_GRAB_DISTANCE_PX = 12;

function createDrawing(map: MaplibreMap, colors: ColorTokens): TerraDraw {
  const accent = colors.accent as HexColor;
  const card = colors.card as HexColor;
  const polygonMode = new TerraDrawPolygonMode({
    styles: { fillColor: accent, fillOpacity: 0.08, outlineColor: accent, outlineWidth: 2 },
  });
  const selectMode = new TerraDrawSelectMode({
    pointerDistance: VERTEX_GRAB_DISTANCE_PX,
    allowManualDeselection: false,
    keyEvents: null,
    flags: {
      polygon: { feature: { coordinates: { draggable: true, midpoints: { draggable: true }, deletable: true } } },
    },
    styles: {
      selectedPolygonColor: accent,
      selectedPolygonFillOpacity: 0.08,
      selectedPolygonOutlineColor: accent,
      selectedPolygonOutlineWidth: 2,
      selectionPointColor: accent,
      selectionPointOutlineColor: card,
      selectionPointWidth: 6,
      midPointColor: card,
      midPointOutlineColor: accent,
      midPointWidth: 3,
    },
  });
  const adapter = new TerraDrawMapLibreGLAdapter({ map, coordinatePrecision: COORDINATE_PRECISION });
  return new TerraDraw({ adapter, modes: [polygonMode, selectMode] });
}

/** Adds each ring as a polygon, since Terra Draw has no holes or multipolygons. Returns the ids in the boundary's shape. */
function addRings(drawing: TerraDraw, boundary: Boundary) {
  return boundary.coordinates.map((rings) =>
    rings.map((ring) => {
      const id = drawing.getFeatureId();
      const positions = ring.map((position) =>
        position.map((degrees) => Number(degrees.toFixed(COORDINATE_PRECISION))),
      );
      drawing.addFeatures([
        {
          id,
          type: 'Feature',
          properties: { mode: 'polygon' },
          geometry: { type: 'Polygon', coordinates: [positions] },
        },
      ]);
      return { id, ring };
    }),
  );
}

type BoundaryEditorProps = {
  height: number;
  camera: MapCamera;
  initialArea: OpsServiceArea;
  initialBoundary: Boundary;
  onChange: (boundary: Boundary) => void;
};

export function BoundaryEditor({ height, camera, initialArea, initialBoundary, onChange }: BoundaryEditorProps) {
  const colors = colorTokens[useColorScheme()];
  const [map, setMap] = useState<MaplibreMap>();
  const [serviceAreas] = useState([initialArea]);
  const [boundary] = useState(initialBoundary);
  const reportChange = useEffectEvent(onChange);

  useEffect(() => {
    if (!map) return;
    const drawing = createDrawing(map, colors);
    drawing.start();
    const polygons = addRings(drawing, boundary);
    const firstId = polygons[0]?.[0]?.id;
    drawing.setMode('select');
    if (firstId && drawing.hasFeature(firstId)) drawing.selectFeature(firstId);

    drawing.on('finish', () => {
      const coordinates = polygons.map((rings) =>
        rings.map(({ id, ring }) => {
          const geometry = drawing.getSnapshotFeature(id)?.geometry;
          // Terra Draw refuses a ring that crosses itself. It stays in the draft, where validation reports it.
          return (geometry?.type === 'Polygon' && geometry.coordinates[0]) || ring;
        }),
      );
      reportChange({ type: 'MultiPolygon', coordinates });
    });
    return () => drawing.stop();
  }, [map, colors, boundary]);

  return (
    <MapPanel
      height={height}
      camera={camera}
      serviceAreas={serviceAreas}
      boundary={initialArea.boundary}
      onLoad={setMap}
    />
  );
}
