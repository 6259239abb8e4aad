import {
  colorTokens,
  getCameraTarget,
  interpolateCoordinate,
  MAP_FIT_MARGIN,
  useMapCamera,
  type CameraTarget,
  type MapScene,
  type MapSize,
} from '@longbed/shared';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type Details } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme';

import { buildMapStyle } from './map-style';
import { AreaCircle, BoundaryLine, RouteAndTruck, SceneMarker, toLatLng } from './overlays';

const MAP_STYLES = { dark: buildMapStyle(colorTokens.dark), light: buildMapStyle(colorTokens.light) };
const FIT_PADDING = { top: MAP_FIT_MARGIN, right: MAP_FIT_MARGIN, bottom: MAP_FIT_MARGIN, left: MAP_FIT_MARGIN };
const CAMERA_DURATION_MS = 450;
const INITIAL_FIT_ZOOM = 12;

/** For bounds it is only an approximation, which is shown until the map is ready to fit them. */
function toCamera(target: CameraTarget): Camera {
  if ('center' in target) return { center: toLatLng(target.center), zoom: target.zoom, heading: 0, pitch: 0 };
  const { south, west, north, east } = target.bounds;
  const center = interpolateCoordinate({ lat: south, lng: west }, { lat: north, lng: east }, 0.5);
  return toCamera({ center, zoom: INITIAL_FIT_ZOOM });
}

function moveCamera(map: MapView, target: CameraTarget, isAnimated: boolean) {
  if ('bounds' in target) {
    const { south, west, north, east } = target.bounds;
    const corners = [toLatLng({ lat: south, lng: west }), toLatLng({ lat: north, lng: east })];
    map.fitToCoordinates(corners, { edgePadding: FIT_PADDING, animated: isAnimated });
  } else if (isAnimated) {
    map.animateCamera(toCamera(target), { duration: CAMERA_DURATION_MS });
  } else {
    map.setCamera(toCamera(target));
  }
}

export function NativeMap(scene: MapScene) {
  const colorScheme = useTheme().scheme;
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [initialTarget] = useState(() => getCameraTarget(scene));
  const [hasLoaded, setHasLoaded] = useState(false);
  const [size, setSize] = useState<MapSize | null>(null);
  // Android throws when padding is set before the map has loaded, or bounds are fitted before it has a size.
  const isReady = hasLoaded && size !== null;
  const isInteractive = scene.isInteractive ?? true;

  const handleDragStart = useMapCamera(scene, isReady ? size : null, (target, isAnimated) => {
    if (mapRef.current) moveCamera(mapRef.current, target, isAnimated && !isMotionReduced);
  });

  /** Reads the camera, because the event's region ignores the padding on iOS. */
  async function handleRegionChangeComplete({ isGesture }: Details) {
    if (!isGesture || !scene.onCenterChange || !mapRef.current) return;
    const { center } = await mapRef.current.getCamera();
    scene.onCenterChange({ lat: center.latitude, lng: center.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[colorScheme]}
      initialCamera={initialTarget ? toCamera(initialTarget) : undefined}
      mapPadding={isReady ? scene.padding : undefined}
      // The screen's padding already includes the safe area.
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
      onMapReady={() => setHasLoaded(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && handleDragStart()}
      onRegionChangeComplete={(_region, details) => void handleRegionChangeComplete(details)}
    >
      {scene.boundary && <BoundaryLine boundary={scene.boundary} colorScheme={colorScheme} />}
      {scene.areas?.map((area, index) => (
        <AreaCircle key={index} area={area} colorScheme={colorScheme} />
      ))}
      <RouteAndTruck
        truck={scene.truck}
        route={scene.route}
        isRouteTrimmed={scene.isRouteTrimmed}
        colorScheme={colorScheme}
      />
      {scene.userPosition && <SceneMarker kind="user" position={scene.userPosition} colorScheme={colorScheme} />}
      {scene.pickup && <SceneMarker kind="pickup" position={scene.pickup} colorScheme={colorScheme} />}
      {scene.dropoff && <SceneMarker kind="dropoff" position={scene.dropoff} colorScheme={colorScheme} />}
    </MapView>
  );
}
