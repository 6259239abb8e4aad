import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createApplicant, createSupportThread, postMessage } from './account-app';
import { createJobInStatus, createUser, uploadPhoto, type TestUser } from './api';
import { runPayout, setBankAccount } from './money-app';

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

/** Creates a paid and disputed haul, its payout and an application, and returns every page of the console. */
export async function createConsolePages(agent: TestUser) {
  const stopDetails = { unit: '3C', floor: 3, hasElevator: true };
  const options = { itemDescription: 'Three-seat couch', sizeTier: 'large', itemPhotoCount: 1, stopDetails };
  const { customer, driver, job } = await createJobInStatus('paid', options);
  await setBankAccount(driver, '000123456789');
  await runPayout(driver, 'sent');
  const payoutId = (await driver.http.get('/driver/payouts')).data.items[0].id;
  const photoIds = [await uploadPhoto(customer, '/photos', { purpose: 'message' })];
  const body = 'One arm of the couch is torn. It wasn’t at the seller’s.';
  const threadId = await createSupportThread(customer, { topic: 'damage', jobId: job.id, body, photoIds });
  await postMessage(agent, `/ops/threads/${threadId}`, 'I’m sorry, Maya. I’m comparing the driver’s photos now.');
  await postMessage(customer, `/support/threads/${threadId}`, 'Thank you!');
  const applicantId = (await createApplicant()).user.id;

  const pages: ConsolePage[] = [
    { name: 'overview', path: '/', dataPath: '/ops/overview' },
    ...LIST_PAGES,
    { name: 'job', path: `/jobs/${job.id}`, dataPath: `/ops/jobs/${job.id}` },
    { name: 'application', path: `/applications/${applicantId}`, dataPath: `/ops/drivers/${applicantId}` },
    { name: 'driver', path: `/drivers/${driver.user.id}`, dataPath: `/ops/drivers/${driver.user.id}` },
    { name: 'thread', path: `/support/${threadId}`, dataPath: `/ops/threads/${threadId}` },
    { name: 'payout', path: `/payouts/${payoutId}`, dataPath: `/ops/payouts/${payoutId}` },
  ];
  return { pages, job };
}

/** Answers the page's data request with `response`, or never without one, until the routes are removed. */
export async function stubPageData(
  page: Page,
  { dataPath }: ConsolePage,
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

export async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

/** Opens a dialog with the button `trigger`, fills its fields by label, and presses `confirmLabel`. */
export async function submitDialog(page: Page, trigger: string, fields: Record<string, string>, confirmLabel: string) {
  await page.getByRole('button', { name: trigger, exact: true }).click();
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await dialog.getByLabel(label, { exact: true }).fill(value);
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
