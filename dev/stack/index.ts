export * from './paths';
export * from './services';
