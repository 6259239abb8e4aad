import type { Page } from '@playwright/test';

import { createUser } from './api';
import { captureScreen } from './screenshots';

export const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh';
const LONG_DRIVER_NAME = 'Bartholomew-Maximilian Oyelaran-Vanderhoeven';

const VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 820, height: 1100 },
];
const TALL_VIEWPORTS = [
  { width: 1440, height: 1650 },
  { width: 820, height: 2100 },
];

/** A page scrolls inside the layout, so only a tall window shows all of a long one. */
export function captureConsole(page: Page, name: string, { isTall = false } = {}) {
  return captureScreen(page, `console/${name}`, { viewports: isTall ? TALL_VIEWPORTS : VIEWPORTS });
}

export async function createLongNamedUsers() {
  const email = `alexandria.montgomery-featherstonehaugh.${Date.now()}@capitol-hill-antiques.example`;
  return {
    customer: await createUser('customer', { displayName: LONG_NAME, email }),
    driver: await createUser('driver', { displayName: LONG_DRIVER_NAME }),
  };
}
