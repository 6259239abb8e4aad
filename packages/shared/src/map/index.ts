export * from './route-geometry';
export type * from './scene';
export * from './use-map-camera';
export * from './use-truck-motion';
