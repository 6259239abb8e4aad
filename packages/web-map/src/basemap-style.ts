import type { ServiceAreaSummary } from '@longbed/api-client';
import type { ColorTokens } from '@longbed/shared';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

// The style names no glyph server, so MapLibre draws labels with the browser's fonts.
const LABEL_FONTS = ['Inter', 'Helvetica Neue', 'Arial', 'sans-serif'];

function scaleByZoom(widthAtZoom10: number, widthAtZoom17: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 10, widthAtZoom10, 17, widthAtZoom17];
}

function buildAreaLayers(source: string, colors: ColorTokens): LayerSpecification[] {
  const labelPaint = { 'text-color': colors.textSecondary, 'text-halo-color': colors.mapLand, 'text-halo-width': 1.2 };
  const buildFillLayer = (sourceLayer: string, color: string): LayerSpecification => ({
    id: `${source}-${sourceLayer}`,
    type: 'fill',
    source,
    'source-layer': sourceLayer,
    paint: { 'fill-color': color, 'fill-antialias': false },
  });
  const buildRoadLayer = (roadClass: string, color: string, width: ExpressionSpecification): LayerSpecification => ({
    id: `${source}-${roadClass}-roads`,
    type: 'line',
    source,
    'source-layer': 'roads',
    filter: ['==', ['get', 'class'], roadClass],
    paint: { 'line-color': color, 'line-width': width },
  });

  return [
    buildFillLayer('parks', colors.mapPark),
    buildFillLayer('water', colors.mapWater),
    buildRoadLayer('minor', colors.mapRoad, scaleByZoom(0.4, 10)),
    buildRoadLayer('major', colors.mapMainRoad, scaleByZoom(0.7, 15)),
    buildRoadLayer('highway', colors.mapMainRoad, scaleByZoom(1.4, 18)),
    {
      id: `${source}-street-names`,
      type: 'symbol',
      source,
      'source-layer': 'roads',
      minzoom: 13.8,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONTS,
        'text-size': 10,
        'text-padding': 12,
      },
      paint: labelPaint,
    },
    {
      id: `${source}-neighborhood-names`,
      type: 'symbol',
      source,
      'source-layer': 'neighborhoods',
      minzoom: 11,
      maxzoom: 13.8,
      layout: {
        'text-field': ['upcase', ['get', 'name']],
        'text-font': LABEL_FONTS,
        'text-size': 9,
        'text-letter-spacing': 0.1,
        'text-max-width': 8,
        'text-padding': 28,
      },
      paint: labelPaint,
    },
  ];
}

/** Builds a style with one vector source for each area that has an imported map. */
export function buildBasemapStyle(
  apiUrl: string,
  areas: Pick<ServiceAreaSummary, 'id' | 'basemap'>[],
  colors: ColorTokens,
): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    transition: { duration: 0 },
    sources: {},
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } }],
  };
  for (const { id, basemap } of areas) {
    if (!basemap) continue;
    const { west, south, east, north } = basemap.bounds;
    style.sources[id] = {
      type: 'vector',
      tiles: [apiUrl + basemap.tilePath],
      minzoom: basemap.minZoom,
      maxzoom: basemap.maxZoom,
      bounds: [west, south, east, north],
    };
    style.layers.push(...buildAreaLayers(id, colors));
  }
  return style;
}
