import { createUser, expect, fastForwardJob, getJob, test, waitForJobStatus } from '../support';
import { getButton } from '../support/booking-app';
import { finishStop, getStep, openActiveJob, takeJobPhotos } from '../support/driver-app';
import { getGatewayTotals } from '../support/money-app';

async function getOpsJob(jobId) {
  const agent = await createUser('ops');
  return (await agent.http.get(`/ops/jobs/${jobId}`)).data;
}

test('acceptance 6: Start Job is blocked without a photo, and with one the job becomes loaded', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup', { distanceMeters: 20 });

  await expect(getButton(page, 'Start Job')).toBeDisabled();
  await getButton(page, 'Start Job').click({ force: true });
  await expect(page.getByText('Add a photo of the load to start.')).toBeVisible();
  expect((await getJob(customer, job.id)).status).toBe('en_route_pickup');

  await takeJobPhotos(phone);
  await getButton(page, 'Start Job').click();

  await waitForJobStatus(customer, job.id, 'loaded');
  await expect(getStep(phone, 'To drop-off')).toBeVisible();
});

test('acceptance 7: Mark Complete 2 km from the drop-off asks first, and the distance is logged', async ({
  openApp,
}) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'loaded', { distanceMeters: 2000 });
  await getButton(page, 'I’m here').click();
  await takeJobPhotos(phone);

  await getButton(page, 'Mark Complete').click();

  await expect(page.getByRole('heading', { name: 'You’re 1.2 mi from the drop-off' })).toBeVisible();
  expect((await getJob(customer, job.id)).status).toBe('loaded');
  await getButton(page, 'Complete anyway').click();
  await waitForJobStatus(customer, job.id, 'paid');
  const { timeline } = await getOpsJob(job.id);
  expect(timeline.find(({ toStatus }) => toStatus === 'delivered').distanceFromStopM).toBeCloseTo(2000, -1);
});

test('acceptance 12: the screen stays on through 5 idle minutes of a job, and not after it', async ({ openApp }) => {
  const { job, phone, page } = await openActiveJob(openApp, 'loaded');
  const isScreenKeptAwake = async () => (await phone.getDevice()).isScreenKeptAwake;
  await page.clock.install();
  await phone.restart();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Back to your haul')).toBeVisible();

  await page.clock.fastForward('05:00');

  expect(await isScreenKeptAwake()).toBe(true);
  await getButton(page, 'Back to your haul').click();
  await finishStop(phone, job.dropoff, 'Mark Complete');
  await expect.poll(isScreenKeptAwake).toBe(false);
});

test('a job finished without a signal reaches the server once and in order, after a restart', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup');
  const writes: string[] = [];
  page.on('request', (request) => {
    const step = request.url().match(/\/jobs\/[^/]+\/(photos|start|complete)$/)?.[1];
    if (step && request.method() === 'POST') writes.push(step);
  });
  await phone.setDevice({ isConnected: false });

  await finishStop(phone, job.pickup, 'Start Job', 2);
  await expect(getStep(phone, 'To drop-off')).toBeVisible();
  await phone.restart();
  await expect(getStep(phone, 'To drop-off')).toBeVisible();
  await finishStop(phone, job.dropoff, 'Mark Complete');
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await phone.restart();
  const pendingWork = page.getByText(
    'No signal. 3 photos, “Start Job” and “Mark Complete” will send when you’re back.',
  );
  await expect(pendingWork.filter({ visible: true })).toBeVisible();
  expect((await getJob(customer, job.id)).status).toBe('en_route_pickup');
  await phone.setDevice({ isConnected: true });

  const paidJob = await waitForJobStatus(customer, job.id, 'paid');
  await expect(pendingWork).toHaveCount(0);
  expect(writes).toEqual(['photos', 'photos', 'start', 'photos', 'complete']);
  expect(paidJob.photos.map(({ purpose }) => purpose)).toEqual(['pickup', 'pickup', 'delivery']);
  expect(await getGatewayTotals(customer)).toMatchObject({ authorizationCount: 1, capturedCents: job.fareCents });
});

test('a queued Start Job that arrives after a cancellation tells the driver and opens support', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup');
  await phone.setDevice({ isConnected: false });
  await finishStop(phone, job.pickup, 'Start Job');
  await expect(getStep(phone, 'To drop-off')).toBeVisible();
  await customer.http.post(`/jobs/${job.id}/cancel`, { expectedFeeCents: 1000 });

  await phone.setDevice({ isConnected: true });

  await expect(page.getByRole('heading', { name: 'Haul cancelled' })).toBeVisible();
  await expect(page.getByRole('button', { name: /You earned\s*\$8\.50/i })).toBeVisible();
  await getButton(page, 'Open').click();
  await expect(page.getByText(/I had already loaded this haul/)).toBeVisible();
});

test('a removed photo leaves the job', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup', { distanceMeters: 20 });
  const getPhotoCount = async () => (await getJob(customer, job.id)).photos.length;
  await takeJobPhotos(phone, 2);
  await expect.poll(getPhotoCount).toBe(2);

  await getButton(page, 'Remove photo 1').click();

  await expect.poll(getPhotoCount).toBe(1);
  await expect(page.getByText('Pickup photos · 1 of 4')).toBeVisible();
});

test('a driver who withdraws returns Home, and the job searches again', async ({ openApp }) => {
  const { customer, job, page } = await openActiveJob(openApp, 'en_route_pickup');

  await getButton(page, 'Report a problem').click();
  await page.getByRole('button', { name: /Withdraw from this haul/ }).click();
  await page.getByRole('radio', { name: 'Truck trouble' }).click();
  await getButton(page, 'Withdraw').click();

  await expect(getButton(page, 'Go Offline')).toBeVisible();
  await waitForJobStatus(customer, job.id, 'searching');
});

test('Can’t pick up opens after the wait at the pickup, and pays the driver from the fee', async ({ openApp }) => {
  const { customer, job, page } = await openActiveJob(openApp, 'en_route_pickup', { distanceMeters: 20 });
  await expect.poll(async () => (await getJob(customer, job.id)).hasDriverArrived).toBe(true);
  await getButton(page, 'Report a problem').click();
  await expect(page.getByText(/^Available in \d+:\d\d/)).toBeVisible();
  await getButton(page, 'Close').click();

  await fastForwardJob(job.id, 600);
  await getButton(page, 'Report a problem').click();
  await page.getByRole('button', { name: /Can’t pick up/ }).click();
  await page.getByRole('radio', { name: 'Nobody is here' }).click();
  await getButton(page, 'Cancel the haul').click();

  await expect(page.getByRole('button', { name: /You earned\s*\$8\.50/i })).toBeVisible();
  expect(await getJob(customer, job.id)).toMatchObject({ status: 'cancelled', chargeCents: 1000 });
});
