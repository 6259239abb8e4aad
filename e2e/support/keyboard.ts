import type { Locator } from '@playwright/test';

import { captureScreen } from './screenshots';

/** The part of the smallest phone that is above its keyboard. */
const KEYBOARD_VIEWPORT = { width: 320, height: 380 };

/** Captures the screen with `field` focused and scrolled into view, as the phone does when its keyboard opens. */
export async function captureWithKeyboard(field: Locator, name: string) {
  const page = field.page();
  const originalViewport = page.viewportSize()!;
  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await field.click();
  await captureScreen(page, name, { viewports: [KEYBOARD_VIEWPORT] });
  await page.setViewportSize(originalViewport);
}
