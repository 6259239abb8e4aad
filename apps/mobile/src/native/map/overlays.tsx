import {
  colorTokens,
  useTruckMotion,
  withAlpha,
  type ColorScheme,
  type Coordinate,
  type MapArea,
  type MapBoundary,
  type TruckScene,
} from '@longbed/shared';
import { memo } from 'react';
import { Circle, Marker, Polyline, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

// Image markers, because markers made of views flicker.
const MARKERS = {
  user: {
    label: 'Your location',
    zIndex: 1,
    dark: require('../../../assets/markers/user-dark.png'),
    light: require('../../../assets/markers/user-light.png'),
  },
  truck: {
    label: 'Truck marker',
    zIndex: 3,
    dark: require('../../../assets/markers/truck.png'),
    light: require('../../../assets/markers/truck.png'),
  },
  pickup: {
    label: 'Pickup marker',
    zIndex: 2,
    dark: require('../../../assets/markers/pickup-dark.png'),
    light: require('../../../assets/markers/pickup-light.png'),
  },
  dropoff: {
    label: 'Drop-off marker',
    zIndex: 2,
    dark: require('../../../assets/markers/dropoff-dark.png'),
    light: require('../../../assets/markers/dropoff-light.png'),
  },
};

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

type SchemeProps = { colorScheme: ColorScheme };

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

type SceneMarkerProps = SchemeProps & { kind: keyof typeof MARKERS; position: Coordinate; heading?: number };

export function SceneMarker({ kind, position, heading = 0, colorScheme }: SceneMarkerProps) {
  const marker = MARKERS[kind];
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(position)}
      image={marker[colorScheme]}
      anchor={CENTER_ANCHOR}
      rotation={heading}
      zIndex={marker.zIndex}
      tappable={false}
      flat
    />
  );
}

export function AreaCircle({ area, colorScheme }: SchemeProps & { area: MapArea }) {
  const color = colorTokens[colorScheme][area.kind];
  return (
    <Circle
      center={toLatLng(area.center)}
      radius={area.radiusMeters}
      fillColor={withAlpha(color, 0.3)}
      strokeColor={color}
      strokeWidth={1.5}
    />
  );
}

export const BoundaryLine = memo(function BoundaryLine({
  boundary,
  colorScheme,
}: SchemeProps & { boundary: MapBoundary }) {
  const strokeColor = withAlpha(colorTokens[colorScheme].accent, 0.45);
  return boundary.coordinates
    .flat()
    .map((ring, ringIndex) => (
      <Polyline
        key={ringIndex}
        coordinates={ring.map(([lng, lat]) => ({ latitude: lat!, longitude: lng! }))}
        strokeColor={strokeColor}
        strokeWidth={1.5}
      />
    ));
});

const RouteLine = memo(function RouteLine({ route, colorScheme }: SchemeProps & { route: Coordinate[] }) {
  const colors = colorTokens[colorScheme];
  const coordinates = route.map(toLatLng);
  return (
    <>
      <Polyline coordinates={coordinates} strokeColor={colors.mapLand} strokeWidth={8.5} zIndex={1} />
      <Polyline coordinates={coordinates} strokeColor={colors.accent} strokeWidth={4.5} zIndex={2} />
    </>
  );
});

/** Interpolates the coordinate itself, since animateMarkerToCoordinate does nothing with Google Maps on iOS. */
export function RouteAndTruck({ colorScheme, ...scene }: TruckScene & SchemeProps) {
  const { frame, visibleRoute } = useTruckMotion(scene, !useReducedMotion());
  return (
    <>
      {visibleRoute.length > 1 && <RouteLine route={visibleRoute} colorScheme={colorScheme} />}
      {frame && <SceneMarker kind="truck" position={frame} heading={frame.heading} colorScheme={colorScheme} />}
    </>
  );
}
