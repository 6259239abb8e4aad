import path from 'node:path';

import { ROOT_DIRECTORY } from '@longbed/stack';
import { expect, type Page } from '@playwright/test';

import { runWithLargeText } from './large-text';

type Viewport = { width: number; height: number };
type CaptureOptions = {
  viewports?: Viewport[];
  /** Awaited after each resize, which can mount a component and so repeat a failed query. */
  expectedText?: string;
};

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const SMALLEST_VIEWPORT: Viewport = { width: 320, height: 640 };
const PHONE_VIEWPORTS: Viewport[] = [SMALLEST_VIEWPORT, { width: 390, height: 844 }, { width: 430, height: 932 }];
// A sheet measures its content and then moves the map's camera, which takes a few frames and signals no end.
const LAYOUT_DELAY_MS = 350;

async function waitUntilDrawn(page: Page, expectedText?: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (expectedText) {
    await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  await page.waitForFunction(() => [...document.images].every((image) => image.complete || !image.checkVisibility()));
  await expect(page.locator('[data-testid="map"][aria-busy="true"]:visible')).toHaveCount(0);
}

function isVariantSelected(variant: string): boolean {
  return process.env.SCREENSHOT_VARIANTS?.split(',').includes(variant) ?? true;
}

async function saveScreenshot(page: Page, name: string, variant: string, expectedText?: string) {
  await waitUntilDrawn(page, expectedText);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
}

/**
 * Saves the page in both themes at each viewport, as screenshots/<name>.<theme>-<width>.png, and on the smallest phone
 * at 130% text, as <name>.large-text.png. SCREENSHOT_VARIANTS, such as "dark-390,large-text", limits which are taken.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { viewports = PHONE_VIEWPORTS, expectedText }: CaptureOptions = {},
) {
  const originalViewport = page.viewportSize()!;
  for (const colorScheme of COLOR_SCHEMES) {
    for (const viewport of viewports) {
      const variant = `${colorScheme}-${viewport.width}`;
      if (!isVariantSelected(variant)) continue;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await saveScreenshot(page, name, variant, expectedText);
    }
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  if (viewports.includes(SMALLEST_VIEWPORT) && isVariantSelected('large-text')) {
    await page.setViewportSize(SMALLEST_VIEWPORT);
    await waitUntilDrawn(page, expectedText);
    await runWithLargeText(page, () => saveScreenshot(page, name, 'large-text'));
  }
  await page.setViewportSize(originalViewport);
}
