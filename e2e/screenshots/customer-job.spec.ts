import { randomUUID } from 'node:crypto';

import {
  acceptJob,
  bookJob,
  captureScreen,
  createJobInStatus,
  createUser,
  expect,
  fastForwardJob,
  getApiUrl,
  sendPing,
  startJob,
  test,
} from '../support';
import { captureWhenShown } from '../support/account-screenshots';
import { expandSheet, getFutureSlot, LONG_ADDRESS } from '../support/job-screen';

const COUCH = { itemDescription: 'Three-seat couch', sizeTier: 'large', stopDetails: { floor: 1 } };
const LONG_TEXT_JOB = {
  itemDescription: 'Solid oak six-drawer dresser with a detachable mirror, and two matching nightstands',
  stopDetails: {
    label: LONG_ADDRESS,
    unit: 'Apt 1203-B',
    floor: 12,
    hasElevator: true,
    contactName: 'Bartholomew Featherstonehaugh',
  },
  note: 'Use the loading dock on the alley side. The front desk has the freight elevator key.',
  itemPhotoCount: 4,
  hasLiftingHelp: true,
};

/** Every test driver has the same truck, so a long name is put into the server's response. */
async function serveLongTruckName(route) {
  const response = await route.fetch();
  const job = await response.json();
  const driver = { ...job.driver, truck: 'Chevrolet Silverado 2500HD High Country', ratingAverage: 4.9 };
  await route.fulfill({ response, json: { ...job, driver } });
}

test('a job from matching to loaded', async ({ openApp }) => {
  const customer = await createUser('customer');
  const driver = await createUser('driver', { displayName: 'Dana Brooks' });
  const job = await bookJob(customer, COUCH);
  const phone = await openApp(customer, { path: `/jobs/${job.id}` });
  const { page } = phone;
  await captureWhenShown(page, 'job/matching', 'Finding your driver');

  await fastForwardJob(job.id, 900);
  await captureWhenShown(page, 'job/no-driver', /Trucks nearby are busy/);

  await page.route('**/keep-waiting', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Keep Waiting' }).click();
  await captureWhenShown(page, 'job/action-failed', /We can’t reach Longbed/);

  await page.getByRole('button', { name: 'Retry' }).click();
  await acceptJob(driver, job);
  await captureWhenShown(page, 'job/tracking', /Arrives at pickup/);

  await page.getByRole('button', { name: 'Share tracking' }).click();
  await captureWhenShown(page, 'job/share', 'Share live tracking');
  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('button', { name: 'Share tracking' }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await captureWhenShown(page, 'job/toast', /Sharing stopped/);
  await expect(page.getByText(/Sharing stopped/)).toBeHidden();

  await sendPing(driver, job.pickup, job.id);
  await captureWhenShown(page, 'job/arrived', 'Dana is at the pickup');

  await startJob(driver, job);
  await sendPing(driver, job.pickup, job.id);
  await captureWhenShown(page, 'job/loaded', 'Dana has your item');

  await page.getByRole('button', { name: 'View photo 1' }).click();
  await captureWhenShown(page, 'job/photo-viewer', 'Photo 1 of 1');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'job/reconnecting', 'Reconnecting');
});

test('a no-show and a cancellation, with long text', async ({ openApp }) => {
  const driver = await createUser('driver', { displayName: 'Maximiliano Brooks' });
  const { customer, job } = await createJobInStatus('en_route_pickup', { ...LONG_TEXT_JOB, driver });
  await fastForwardJob(job.id, 310);
  const path = `/jobs/${job.id}`;
  const { page } = await openApp(customer, {
    path,
    beforeLoad: (newPage) => newPage.route(getApiUrl() + path, serveLongTruckName),
  });
  await captureWhenShown(page, 'job/no-show', 'Your driver is late');

  await page.getByRole('button', { name: 'Replace' }).click();
  await captureWhenShown(page, 'job/replace-driver', 'Find another driver?');
  await page.getByRole('button', { name: 'Keep waiting' }).click();

  await expandSheet(page);
  await page.getByRole('button', { name: 'View photo 2' }).click();
  await captureWhenShown(page, 'job/photo-viewer-several', 'Photo 2 of 4');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await page.getByRole('button', { name: /^Cancel/ }).scrollIntoViewIfNeeded();
  await captureWhenShown(page, 'job/tracking-expanded', 'Timeline');

  await page.getByRole('button', { name: /^Cancel/ }).click();
  await captureWhenShown(page, 'job/cancel-fee', 'Cancel this haul?');

  await page.getByRole('button', { name: 'Cancel and pay $10' }).click();
  await captureWhenShown(page, 'job/cancelled-fee', '$10 charge');
});

test('a scheduled job', async ({ openApp }) => {
  const customer = await createUser('customer');
  const job = await bookJob(customer, { ...COUCH, scheduledFor: getFutureSlot() });
  const phone = await openApp(customer, { path: `/jobs/${job.id}` });
  const { page } = phone;
  await captureWhenShown(page, 'job/scheduled', /We start finding your driver/);

  await page.getByRole('button', { name: /^Cancel/ }).click();
  await page.getByRole('button', { name: 'Cancel haul' }).click();
  await captureWhenShown(page, 'job/cancelled-free', 'You cancelled this haul.');

  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'job/offline', /You’re offline/);
});

test('a job that is loading or missing', async ({ openApp }) => {
  const path = `/jobs/${randomUUID()}`;
  const { page } = await openApp(await createUser('customer'), { path });
  await captureWhenShown(page, 'job/not-found', 'That didn’t load');

  await page.route(getApiUrl() + path, () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'job/loading');
});
