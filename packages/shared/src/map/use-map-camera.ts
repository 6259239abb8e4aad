import { useEffect, useEffectEvent, useRef } from 'react';

import type { Coordinate } from '../geo';
import { getBounds, type Bounds } from './route-geometry';
import type { MapScene } from './scene';

export type CameraTarget = { center: Coordinate; zoom: number } | { bounds: Bounds };

export type MapSize = { width: number; height: number };

export type MoveCamera = (target: CameraTarget, isAnimated: boolean) => void;

/** The space between fitted coordinates and the padded area's edge, which keeps their markers whole. */
export const MAP_FIT_MARGIN = 36;

const FOLLOW_ZOOM = 15;

/** Returns null for an empty fit, which leaves the camera where it is. */
export function getCameraTarget({ camera, truck, isFollowingTruck }: MapScene): CameraTarget | null {
  const truckPosition = isFollowingTruck ? truck?.getState().position : null;
  if (truckPosition) return { center: truckPosition, zoom: 'zoom' in camera ? camera.zoom : FOLLOW_ZOOM };
  if ('center' in camera) return camera;
  return camera.fit.length > 0 ? { bounds: getBounds(camera.fit) } : null;
}

/**
 * Decides when a map's camera moves. `mapSize` is null until the map is ready.
 * Returns the handler that the map calls when the user drags it.
 */
export function useMapCamera(scene: MapScene, mapSize: MapSize | null, moveCamera: MoveCamera): () => void {
  const { camera, cameraKey, padding, truck, isFollowingTruck, onDragStart } = scene;
  const hasUserDragged = useRef(false);
  const hasMoved = useRef(false);
  const cameraJson = JSON.stringify(camera);
  const layoutJson = JSON.stringify([mapSize, padding]);

  const moveToScene = useEffectEvent(() => {
    const target = getCameraTarget(scene);
    if (!mapSize || !target || hasUserDragged.current) return;
    moveCamera(target, hasMoved.current);
    hasMoved.current = true;
  });

  useEffect(() => {
    hasUserDragged.current = false;
  }, [cameraJson, cameraKey]);
  useEffect(() => moveToScene(), [cameraJson, cameraKey, layoutJson, isFollowingTruck]);
  useEffect(() => (isFollowingTruck ? truck?.subscribe(() => moveToScene()) : undefined), [truck, isFollowingTruck]);

  return () => {
    hasUserDragged.current = true;
    onDragStart?.();
  };
}
