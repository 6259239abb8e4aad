export * from './format/money';
export * from './format/quantity';
export * from './format/text';
export * from './format/timestamp';
export * from './geo';
export * from './job-labels';
export * from './tokens';
export * from './map';
