export { expect } from '@playwright/test';

export * from './api';
export * from './fixtures';
export * from './phone';
export * from './screenshots';
