import type { Page } from '@playwright/test';

const HALF_HOUR_MS = 1_800_000;
const DAY_MS = 86_400_000;

export const LONG_ADDRESS = 'St. Elizabeths East Gateway Pavilion, 2730 Martin Luther King Jr Ave SE';

/** Returns a 30-minute slot about two days ahead. */
export function getFutureSlot(): string {
  return new Date(Math.ceil((Date.now() + 2 * DAY_MS) / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();
}

export async function expandSheet(page: Page) {
  await page.getByRole('button', { name: 'Show more' }).click();
  await page.getByRole('button', { name: 'Show less' }).waitFor();
}
