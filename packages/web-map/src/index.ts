export { WebMap, type WebMapProps } from './web-map';
