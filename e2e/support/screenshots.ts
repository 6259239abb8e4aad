import path from 'node:path';

import { ROOT_DIRECTORY } from '@longbed/stack';
import { expect, type Page } from '@playwright/test';

export type Viewport = { width: number; height: number };

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const PHONE_VIEWPORTS: Viewport[] = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
// A sheet measures its content and then moves the map's camera, which takes a few frames and signals no end.
const LAYOUT_DELAY_MS = 350;

async function waitUntilDrawn(page: Page) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || !image.checkVisibility()));
  await expect(page.locator('[data-testid="map"][aria-busy="true"]:visible')).toHaveCount(0);
}

/**
 * Saves the page in both themes at each viewport, as screenshots/<name>.<theme>-<width>.png.
 * SCREENSHOT_VARIANTS, such as "dark-390,light-320", limits which are taken.
 */
export async function captureScreen(page: Page, name: string, viewports = PHONE_VIEWPORTS) {
  const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',');
  const originalViewport = page.viewportSize()!;
  for (const colorScheme of COLOR_SCHEMES) {
    for (const viewport of viewports) {
      const variant = `${colorScheme}-${viewport.width}`;
      if (selectedVariants && !selectedVariants.includes(variant)) continue;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await waitUntilDrawn(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
    }
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize(originalViewport);
}
