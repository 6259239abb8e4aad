export type { FleetTruck } from './markers';
export { WebMap, type WebMapProps } from './web-map';
