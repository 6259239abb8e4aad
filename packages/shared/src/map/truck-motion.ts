import { getDistanceMeters, type Coordinate } from '../geo';
import { interpolateCoordinate } from './route-geometry';
import type { TruckPosition, TruckStore } from './scene';

export type TruckFrame = Coordinate & {
  heading: number;
  /** Where the current movement began, or the position itself at rest. It changes twice per movement at most. */
  origin: Coordinate;
};

const FRAME_INTERVAL_MS = 50;
const MIN_MOVE_DURATION_MS = 500;
const MAX_MOVE_DURATION_MS = 3000;
const TURN_DURATION_MS = 500;
// After a gap in the signal, a straight slide would cross whole blocks.
const MAX_ANIMATED_DISTANCE_METERS = 400;

function interpolateHeading(from: number, to: number, fraction: number): number {
  const shortestTurn = ((to - from + 540) % 360) - 180;
  return (from + shortestTurn * fraction + 360) % 360;
}

/** Calls `onFrame` with positions between those of `store`, at the pace they arrive. Returns an unsubscribe function. */
export function subscribeToTruckFrames(
  store: TruckStore,
  onFrame: (frame: TruckFrame | null) => void,
  { isAnimated }: { isAnimated: boolean },
): () => void {
  let frame: TruckFrame | null = null;
  let target: TruckPosition | null | undefined;
  let targetReceivedAt = Date.now();
  let timer: ReturnType<typeof setInterval> | undefined;

  function emitFrame(nextFrame: TruckFrame | null) {
    frame = nextFrame;
    onFrame(frame);
  }

  function startMovement(start: TruckFrame, end: TruckFrame, durationMs: number) {
    const startedAt = Date.now();
    const origin = { lat: start.lat, lng: start.lng };
    timer = setInterval(() => {
      const elapsedMs = Date.now() - startedAt;
      if (elapsedMs >= durationMs) {
        clearInterval(timer);
        emitFrame(end);
        return;
      }
      const heading = interpolateHeading(start.heading, end.heading, Math.min(1, elapsedMs / TURN_DURATION_MS));
      emitFrame({ ...interpolateCoordinate(start, end, elapsedMs / durationMs), heading, origin });
    }, FRAME_INTERVAL_MS);
  }

  function handleStoreChange() {
    const { position } = store.getState();
    if (position === target) return;
    const intervalMs = Date.now() - targetReceivedAt;
    target = position;
    targetReceivedAt = Date.now();
    clearInterval(timer);
    if (!position) return emitFrame(null);

    const coordinate = { lat: position.lat, lng: position.lng };
    const end = { ...coordinate, heading: position.heading ?? frame?.heading ?? 0, origin: coordinate };
    if (!isAnimated || !frame || getDistanceMeters(frame, end) > MAX_ANIMATED_DISTANCE_METERS) return emitFrame(end);
    startMovement(frame, end, Math.min(MAX_MOVE_DURATION_MS, Math.max(MIN_MOVE_DURATION_MS, intervalMs)));
  }

  handleStoreChange();
  const unsubscribe = store.subscribe(handleStoreChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
