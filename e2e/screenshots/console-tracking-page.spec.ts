import type { Page } from '@playwright/test';

import {
  bookJob,
  captureScreen,
  completeJob,
  createJobInStatus,
  createUser,
  expect,
  sendPing,
  startJob,
} from '../support';
import { shareJob, stubPageData, UNAVAILABLE_RESPONSE } from '../support/console';
import { createLongNamedUsers } from '../support/console-screenshots';
import { test } from '../support/tracking-page';

const HOUR_MS = 3_600_000;
const TRACKING_DATA = { dataPath: '/shared-tracking' };

async function captureWhenShown(page: Page, text: RegExp, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, `tracking-page/${name}`);
}

test('tracking page of a haul', async ({ page }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');

  await page.goto(await shareJob(customer, job.id));
  await captureWhenShown(page, /on the way to the pickup/, 'on-the-way');
  await sendPing(driver, job.pickup, job.id);
  await captureWhenShown(page, /is at the pickup/, 'arrived');
  await startJob(driver, job);
  await captureWhenShown(page, /to the drop-off/, 'loaded');
  await page.context().setOffline(true);
  await captureWhenShown(page, /Reconnecting/, 'offline');
  await page.context().setOffline(false);
  await completeJob(driver, job);
  await captureWhenShown(page, /no longer active/, 'expired');
});

test('tracking page with a long name', async ({ page }) => {
  const { customer, job } = await createJobInStatus('en_route_pickup', await createLongNamedUsers());

  await page.goto(await shareJob(customer, job.id));
  await captureWhenShown(page, /on the way to the pickup/, 'long-name');
});

test('tracking page without a driver', async ({ page }) => {
  const customer = await createUser('customer');
  const scheduledFor = new Date((Math.floor(Date.now() / HOUR_MS) + 75) * HOUR_MS).toISOString();

  await page.goto(await shareJob(customer, (await bookJob(customer, { scheduledFor })).id));
  await captureWhenShown(page, /Pickup is scheduled/, 'scheduled');
  await page.goto(await shareJob(customer, (await bookJob(customer)).id));
  await captureWhenShown(page, /Finding a driver/, 'searching');

  await stubPageData(page, TRACKING_DATA);
  await page.reload();
  await captureWhenShown(page, /Finding this delivery/, 'loading');
  await stubPageData(page, TRACKING_DATA, UNAVAILABLE_RESPONSE);
  await page.reload();
  await captureWhenShown(page, /can’t reach Longbed/, 'error');
});
