import { getDistanceMeters } from '@longbed/shared';

import {
  acceptJob,
  bookJob,
  createHttpClient,
  createJobInStatus,
  createUser,
  expect,
  fastForwardJob,
  getJob,
  offsetNorth,
  sendPing,
  startJob,
  test,
} from '../support';
import { expandSheet, getFutureSlot } from '../support/job-screen';
import { getGatewayTotals } from '../support/money-app';

const SEARCH_TIMEOUT_S = 15 * 60;
const STALE_LOCATION_TIMEOUT_S = 5 * 60;

async function openBookedJob(openApp, options = {}) {
  const customer = await createUser('customer');
  const job = await bookJob(customer, options);
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  return { customer, job, page };
}

async function openAssignedJob(openApp) {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  const phone = await openApp(customer, { path: `/jobs/${job.id}` });
  await expect(phone.page.getByText('Dana is on the way')).toBeVisible();
  return { customer, driver, job, phone, page: phone.page };
}

test('acceptance 5: cancelling an unmatched job leaves no charge and no hold', async ({ openApp }) => {
  const { customer, job, page } = await openBookedJob(openApp);
  await expect(page.getByText('Finding your driver')).toBeVisible();
  expect(await getGatewayTotals(customer)).toMatchObject({ heldCents: job.fareCents });

  await fastForwardJob(job.id, SEARCH_TIMEOUT_S);
  await expect(page.getByRole('heading', { name: 'No driver yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel · no charge' }).click();

  await expect(page.getByRole('heading', { name: 'No charge' })).toBeVisible();
  await expect.poll(() => getGatewayTotals(customer)).toMatchObject({ heldCents: 0, capturedCents: 0 });
});

test('Keep Waiting searches again, and a driver who accepts appears', async ({ openApp }) => {
  const { job, page } = await openBookedJob(openApp);
  await fastForwardJob(job.id, SEARCH_TIMEOUT_S);

  await page.getByRole('button', { name: 'Keep Waiting' }).click();
  await expect(page.getByText('Finding your driver')).toBeVisible();
  await acceptJob(await createUser('driver', { displayName: 'Dana Brooks' }), job);

  await expect(page.getByText('Dana is on the way')).toBeVisible();
});

test('acceptance 11: the marker follows a driver who moves 500 m within 5 s', async ({ openApp }) => {
  const { driver, job, phone } = await openAssignedJob(openApp);
  const getDistanceFrom = async (position) => getDistanceMeters(await phone.getMarkerPosition(), position);
  await expect.poll(() => getDistanceFrom(offsetNorth(job.pickup, 1000))).toBeLessThan(30);
  const nextPosition = offsetNorth(job.pickup, 500);

  await sendPing(driver, nextPosition, job.id, 180);

  await expect.poll(() => getDistanceFrom(nextPosition), { timeout: 5000, intervals: [100] }).toBeLessThan(30);
});

test('Tracking shows Reconnecting while offline, and catches up afterwards', async ({ openApp }) => {
  const { driver, job, phone, page } = await openAssignedJob(openApp);

  await phone.setDevice({ isConnected: false });
  await expect(page.getByRole('status').filter({ hasText: 'Reconnecting' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Truck marker' })).toBeVisible();
  await startJob(driver, job);
  await phone.setDevice({ isConnected: true });

  await expect(page.getByText('Dana has your item')).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
});

test('cancelling after assignment names the $10 fee, charges it and credits the driver $8.50', async ({ openApp }) => {
  const { customer, driver, page } = await openAssignedJob(openApp);

  await expandSheet(page);
  await page.getByRole('button', { name: 'Cancel · $10 fee' }).click();
  await page.getByRole('button', { name: 'Cancel and pay $10' }).click();

  await expect(page.getByText('$10 charge')).toBeVisible();
  await expect.poll(() => getGatewayTotals(customer)).toMatchObject({ heldCents: 0, capturedCents: 1000 });
  expect((await driver.http.get('/driver/earnings')).data.today.totalCents).toBe(850);
});

test('a free cancellation is asked again when a driver accepts meanwhile', async ({ openApp }) => {
  const { customer, job, page } = await openBookedJob(openApp);
  await page.getByRole('button', { name: 'Cancel · no charge' }).click();
  await acceptJob(await createUser('driver'), job);

  await page.getByRole('button', { name: 'Cancel haul' }).click();
  await expect(page.getByText('A driver just accepted, so cancelling now costs $10.')).toBeVisible();
  await page.getByRole('button', { name: 'Keep my haul' }).click();

  expect((await getJob(customer, job.id)).status).toBe('en_route_pickup');
});

test('a no-show is replaced, and cancelling the next search is free', async ({ openApp }) => {
  const { job, page } = await openAssignedJob(openApp);
  await fastForwardJob(job.id, STALE_LOCATION_TIMEOUT_S + 10);

  await page.getByRole('button', { name: 'Replace' }).click();
  await page.getByRole('button', { name: 'Replace driver' }).click();

  await expect(page.getByText('Finding your driver')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel · no charge' })).toBeVisible();
});

test('a scheduled job starts its search 60 minutes before the slot', async ({ openApp }) => {
  const { job, page } = await openBookedJob(openApp, { scheduledFor: getFutureSlot() });
  await expect(page.getByText(/We start finding your driver at/)).toBeVisible();

  await fastForwardJob(job.id, Math.ceil((Date.parse(job.scheduledFor) - Date.now()) / 1000) - 60 * 60);

  await expect(page.getByText('Finding your driver', { exact: true })).toBeVisible();
});

test('cancelling a scheduled job is free', async ({ openApp }) => {
  const { customer, page } = await openBookedJob(openApp, { scheduledFor: getFutureSlot() });

  await page.getByRole('button', { name: 'Cancel · no charge' }).click();
  await page.getByRole('button', { name: 'Cancel haul' }).click();

  await expect(page.getByRole('heading', { name: 'No charge' })).toBeVisible();
  await expect.poll(() => getGatewayTotals(customer)).toMatchObject({ heldCents: 0, capturedCents: 0 });
});

test('a shared tracking link stops working when it is revoked', async ({ openApp }) => {
  const { customer, job, page } = await openAssignedJob(openApp);
  const { data: link } = await customer.http.post(`/jobs/${job.id}/tracking-link`);
  const headers = { 'tracking-token': new URL(link.url).hash.slice(1) };
  await createHttpClient().get('/shared-tracking', { headers });
  await page.reload();

  await page.getByRole('button', { name: 'Share tracking' }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();

  await expect(page.getByText('Sharing stopped. The link no longer works.')).toBeVisible();
  await expect(createHttpClient().get('/shared-tracking', { headers })).rejects.toThrow('404');
});

test('dragging the Tracking sheet up reveals the timeline, with motion on', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('en_route_pickup');
  const { page } = await openApp(customer, {
    path: `/jobs/${job.id}`,
    beforeLoad: (newPage) => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  await expect(page.getByText('Oak dresser').last()).toBeInViewport();

  await page.getByText('Dana is on the way').last().hover();
  await page.mouse.down();
  await page.mouse.move(195, 150, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText('Timeline')).toBeInViewport();
});
