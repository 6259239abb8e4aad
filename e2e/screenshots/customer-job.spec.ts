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
import { expandSheet, getFutureSlot } from '../support/job-screen';

const COUCH = { itemDescription: 'Three-seat couch', sizeTier: 'large', stopDetails: { floor: 1 } };
const WORDY_JOB = {
  itemDescription: 'Solid oak six-drawer dresser with a detachable mirror, and two matching nightstands',
  stopDetails: { unit: 'Apt 1203-B', floor: 12, hasElevator: true, contactName: 'Bartholomew Featherstonehaugh' },
  note: 'Use the loading dock on the alley side. The front desk has the freight elevator key.',
  itemPhotoCount: 4,
  hasLiftingHelp: true,
};

function createScreenCapture(page) {
  return async (name: string, expectedText: string | RegExp) => {
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, `job/${name}`);
  };
}

test('a job from matching to loaded', async ({ openApp }) => {
  const customer = await createUser('customer');
  const driver = await createUser('driver', { displayName: 'Dana Brooks' });
  const job = await bookJob(customer, COUCH);
  const phone = await openApp(customer, { path: `/jobs/${job.id}` });
  const { page } = phone;
  const capture = createScreenCapture(page);
  await capture('matching', 'Finding your driver');

  await fastForwardJob(job.id, 900);
  await capture('no-driver', /Trucks nearby are busy/);

  await page.route('**/keep-waiting', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Keep Waiting' }).click();
  await capture('action-failed', /We can’t reach Longbed/);

  await page.getByRole('button', { name: 'Retry' }).click();
  await acceptJob(driver, job);
  await capture('tracking', /Arrives at pickup/);

  await page.getByRole('button', { name: 'Share tracking' }).click();
  await capture('share', 'Share live tracking');
  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('button', { name: 'Share tracking' }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await capture('toast', /Sharing stopped/);
  await expect(page.getByText(/Sharing stopped/)).toBeHidden();

  await sendPing(driver, job.pickup, job.id);
  await capture('arrived', 'Dana is at the pickup');

  await startJob(driver, job);
  await sendPing(driver, job.pickup, job.id);
  await capture('loaded', 'Dana has your item');

  await page.getByRole('button', { name: 'View photo 1' }).click();
  await capture('photo-viewer', 'Photo 1 of 1');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await phone.setDevice({ isConnected: false });
  await capture('reconnecting', 'Reconnecting');
});

test('a no-show and a cancellation, with long text', async ({ openApp }) => {
  const driver = await createUser('driver', { displayName: 'Maximiliano Brooks' });
  const { customer, job } = await createJobInStatus('en_route_pickup', { ...WORDY_JOB, driver });
  await fastForwardJob(job.id, 310);
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  const capture = createScreenCapture(page);
  await capture('no-show', 'Your driver is late');

  await expandSheet(page);
  await page.getByRole('button', { name: 'View photo 2' }).click();
  await capture('photo-viewer-several', 'Photo 2 of 4');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await page.getByRole('button', { name: /^Cancel/ }).scrollIntoViewIfNeeded();
  await capture('tracking-expanded', 'Timeline');

  await page.getByRole('button', { name: /^Cancel/ }).click();
  await capture('cancel-fee', 'Cancel this haul?');

  await page.getByRole('button', { name: 'Cancel and pay $10' }).click();
  await capture('cancelled-fee', '$10 charge');
});

test('a scheduled job', async ({ openApp }) => {
  const customer = await createUser('customer');
  const job = await bookJob(customer, { ...COUCH, scheduledFor: getFutureSlot() });
  const phone = await openApp(customer, { path: `/jobs/${job.id}` });
  const { page } = phone;
  const capture = createScreenCapture(page);
  await capture('scheduled', /We start finding your driver/);

  await page.getByRole('button', { name: /^Cancel/ }).click();
  await page.getByRole('button', { name: 'Cancel haul' }).click();
  await capture('cancelled-free', 'You cancelled this haul.');

  await phone.setDevice({ isConnected: false });
  await capture('offline', /You’re offline/);
});

test('a job that is loading or missing', async ({ openApp }) => {
  const path = `/jobs/${randomUUID()}`;
  const { page } = await openApp(await createUser('customer'), { path });
  await createScreenCapture(page)('not-found', 'That didn’t load');

  await page.route(getApiUrl() + path, () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'job/loading');
});
