import type { Coordinate } from '../geo';

export type TruckPosition = Coordinate & {
  /** Degrees clockwise from north. The marker keeps its last heading while this is null. */
  heading: number | null;
};

/** The read side of a zustand store. Only the truck marker subscribes, so a new position re-renders no screen. */
export type TruckStore = {
  getState: () => { position: TruckPosition | null };
  subscribe: (listener: () => void) => () => void;
};

export type MapPadding = { top: number; right: number; bottom: number; left: number };

/** `zoom` is a Google Maps zoom level: 12 shows a city, 15 a neighborhood, 17 a block. */
export type MapCamera = { center: Coordinate; zoom: number } | { fit: Coordinate[] };

export type MapArea = { kind: 'pickup' | 'dropoff'; center: Coordinate; radiusMeters: number };

/** A GeoJSON MultiPolygon. */
export type MapBoundary = { coordinates: number[][][][] };

/** What a map shows. The phone's map and the web map both draw it. */
export type MapScene = {
  /** Applied again when its value or `cameraKey` changes, and when `padding` changes unless the user has dragged. */
  camera: MapCamera;
  /** Change it to return to `camera` after the user has dragged the map. */
  cameraKey?: number | string;
  /** The edges that other views cover. The camera centers and fits inside the rest. */
  padding?: MapPadding;
  pickup?: Coordinate | null;
  dropoff?: Coordinate | null;
  userPosition?: Coordinate | null;
  route?: Coordinate[] | null;
  areas?: MapArea[];
  boundary?: MapBoundary | null;
  truck?: TruckStore;
  /** Keeps the truck centered until the user drags the map. A new `cameraKey` resumes it. */
  isFollowingTruck?: boolean;
  /** Draws only the part of `route` that is ahead of the truck. */
  isRouteTrimmed?: boolean;
  /** Defaults to true. */
  isInteractive?: boolean;
  onDragStart?: () => void;
  /** Receives the center of the padded area after the user has moved the map. */
  onCenterChange?: (center: Coordinate) => void;
};
