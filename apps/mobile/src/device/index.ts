export type * from './adapters';
export * from './device-context';
export type * from './location';
export * from './multipart';
export type * from './notifications';
export type * from './permission';
export * from './photos';
export type * from './system';
export * from './use-permission';
