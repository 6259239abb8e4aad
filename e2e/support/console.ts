import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createUser, type TestUser } from './api';

/** `dataPath` is the API path whose response fills the page. A list's `emptyTitle` shows when it has no items. */
export type ConsolePage = { name: string; path: string; dataPath: string; emptyTitle?: string };

export const LIST_PAGES: ConsolePage[] = [
  { name: 'jobs', path: '/jobs', dataPath: '/ops/jobs', emptyTitle: 'No jobs yet' },
  { name: 'applications', path: '/applications', dataPath: '/ops/applications', emptyTitle: 'No applications waiting' },
  { name: 'drivers', path: '/drivers', dataPath: '/ops/drivers', emptyTitle: 'No drivers yet' },
  { name: 'support', path: '/support', dataPath: '/ops/threads', emptyTitle: 'Nobody is waiting' },
  { name: 'payouts', path: '/payouts', dataPath: '/ops/payouts', emptyTitle: 'No payouts yet' },
  { name: 'service-areas', path: '/service-areas', dataPath: '/ops/service-areas', emptyTitle: 'No service area yet' },
  { name: 'audit-log', path: '/audit-log', dataPath: '/ops/audit-entries', emptyTitle: 'Nothing logged yet' },
];

export function createAgent() {
  return createUser('ops', { displayName: 'Olive Park' });
}

/** Answers the page's data request with `response`, or never without one, until the routes are removed. */
export async function stubPageData(
  page: Page,
  { dataPath }: Pick<ConsolePage, 'dataPath'>,
  response?: { status?: number; json: object },
) {
  await page.route(
    (url) => url.pathname === dataPath,
    (route) => response && route.fulfill(response),
  );
}

export const EMPTY_RESPONSE = { json: { items: [], nextCursor: null } };
export const UNAVAILABLE_RESPONSE = {
  status: 503,
  json: { code: 'unavailable', message: 'PostgreSQL is unavailable' },
};

/** Takes the browser offline, and makes the page refetch as it does when its tab is shown again. */
export async function disconnectPage(page: Page) {
  await page.context().setOffline(true);
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
}

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

/** Opens a dialog with the button `trigger`, and fills its fields by label. */
export async function openDialog(page: Page, trigger: string, fields: Record<string, string> = {}) {
  await page.getByRole('button', { name: trigger, exact: true }).click();
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await dialog.getByLabel(label, { exact: true }).fill(value);
  return dialog;
}

export async function submitDialog(page: Page, trigger: string, fields: Record<string, string>, confirmLabel: string) {
  const dialog = await openDialog(page, trigger, fields);
  await dialog.getByRole('button', { name: confirmLabel, exact: true }).click();
  await expect(dialog).toBeHidden();
}

/** Returns the axe violations in both themes, as readable lines. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const lines: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    for (const { id, nodes } of violations) {
      lines.push(...nodes.map((node) => `${colorScheme} ${id}: ${node.html.slice(0, 120)} ${node.failureSummary}`));
    }
  }
  return lines;
}

export async function shareJob(customer: TestUser, jobId: string): Promise<string> {
  return (await customer.http.post(`/jobs/${jobId}/tracking-link`)).data.url;
}

/** A rectangle around the pickup address and south of the drop-off address. */
export const SOUTHERN_BOUNDARY = {
  type: 'Polygon',
  coordinates: [
    [
      [-77.05, 38.87],
      [-76.96, 38.87],
      [-76.96, 38.94],
      [-77.05, 38.94],
      [-77.05, 38.87],
    ],
  ],
};

export function uploadBoundary(page: Page, content: string) {
  const file = { name: 'area.geojson', mimeType: 'application/geo+json', buffer: Buffer.from(content) };
  return page.getByLabel('GeoJSON file').setInputFiles(file);
}

/** Chooses a PNG of the given size for the reply. */
export async function attachPhoto(page: Page, { width = 400, height = 300 } = {}) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'steelblue';
      context.fillRect(size.width / 4, size.height / 4, size.width / 2, size.height / 2);
      return canvas.toDataURL();
    },
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await page.getByLabel('Photo files').setInputFiles({ name: 'receipt.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
}
