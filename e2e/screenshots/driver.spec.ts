import { bookJob, captureScreen, createUser, expect, fastForwardJob, getJob, test } from '../support';
import { getButton } from '../support/booking-app';
import { finishStop, getStep, openActiveJob, takeJobPhotos, tapGoOnline } from '../support/driver-app';
import { getFutureSlot } from '../support/job-screen';
import { captureWithKeyboard } from '../support/keyboard';

const COUCH = { itemDescription: 'Three-seat couch', sizeTier: 'large', itemPhotoCount: 1, hasLiftingHelp: true };
const LONG_JOB = {
  itemDescription: 'Solid oak dining table with two leaves, six chairs and a glass-front china cabinet',
  sizeTier: 'extra_large',
  itemPhotoCount: 4,
  pickup: 'home depot',
  note: 'Ask for order 4471 at the contractor desk. The side gate is open, and the dog is friendly but loud.',
  stopDetails: {
    unit: '12B',
    floor: 12,
    hasElevator: true,
    contactName: 'Alexandria Montgomery',
    contactPhone: '2025550143',
  },
};

test('driver home', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'), { permissions: { backgroundLocation: 'undetermined' } });
  const { page } = phone;
  await expect(getButton(page, 'Go Online')).toBeVisible();
  await captureScreen(page, 'driver/home-offline');

  await getButton(page, 'Go Online').click();
  await captureScreen(page, 'driver/home-location-explanation');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Don’t Allow').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'driver/home-location-denied');

  await phone.setDevice({ isForeground: false });
  await phone.setPermission('backgroundLocation', 'granted');
  await phone.setDevice({ isForeground: true });
  await tapGoOnline(phone);
  await captureScreen(page, 'driver/home-online');

  await phone.setDevice({ isConnected: false });
  await expect(page.getByText(/^No signal/)).toBeVisible();
  await captureScreen(page, 'driver/home-no-signal');

  await phone.setDevice({ isConnected: true, isForeground: false });
  await phone.setPermission('backgroundLocation', 'denied');
  await phone.setDevice({ isForeground: true });
  await expect(page.getByText('Location access was turned off')).toBeVisible();
  await captureScreen(page, 'driver/home-location-revoked');
});

test('suspended driver', async ({ openApp }) => {
  const driver = await createUser('driver');
  const agent = await createUser('ops');
  await agent.http.post(`/ops/drivers/${driver.user.id}/suspend`, { reason: 'We’re reviewing a damage report.' });
  const { page } = await openApp(driver);

  await expect(page.getByText('Your driving is paused')).toBeVisible();
  await captureScreen(page, 'driver/home-suspended');
});

test('job offer', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'));
  const { page } = phone;
  const customer = await createUser('customer');
  await tapGoOnline(phone);

  async function showOffer(options) {
    const job = await bookJob(customer, options);
    await expect(getButton(page, 'Accept')).toBeVisible();
    return job;
  }

  const couchJob = await showOffer({ ...COUCH, stopDetails: { floor: 3, hasElevator: true } });
  await captureScreen(page, 'driver/offer');
  await customer.http.post(`/jobs/${couchJob.id}/cancel`, { expectedFeeCents: 0 });
  await expect(page.getByText('Offer cancelled')).toBeVisible();
  await captureScreen(page, 'driver/offer-cancelled');

  const longJob = await showOffer(LONG_JOB);
  await captureScreen(page, 'driver/offer-long-text');
  await fastForwardJob(longJob.id, 30);
  await expect(page.getByText('Offer expired')).toBeVisible();
  await captureScreen(page, 'driver/offer-expired');
});

test('active job', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup', {
    ...COUCH,
    stopDetails: { floor: 1 },
  });
  await captureScreen(page, 'driver/job-to-pickup');

  await phone.moveTo({ lat: job.pickup.lat + 0.0003, lng: job.pickup.lng - 0.0003 }, 180);
  await expect(getStep(phone, 'Load')).toBeVisible();
  await captureScreen(page, 'driver/job-load');

  await phone.setDevice({ isConnected: false });
  await takeJobPhotos(phone);
  await captureScreen(page, 'driver/job-load-no-signal');

  await phone.setDevice({ isConnected: true });
  await getButton(page, 'Start Job').click();
  await expect.poll(async () => (await getJob(customer, job.id)).status).toBe('loaded');
  await captureScreen(page, 'driver/job-to-dropoff');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'driver/home-on-job');
  await getButton(page, 'Back to your haul').click();

  await getButton(page, 'I’m here').click();
  await takeJobPhotos(phone, 2);
  await captureScreen(page, 'driver/job-deliver');
  await getButton(page, 'Mark Complete').click();
  await expect(getButton(page, 'Complete anyway')).toBeVisible();
  await captureScreen(page, 'driver/job-far-from-address');

  await getButton(page, 'Complete anyway').click();
  await expect.poll(async () => (await getJob(customer, job.id)).status).toBe('paid');
  await captureScreen(page, 'driver/job-delivered');

  await getButton(page, 'Done').click();
  await captureScreen(page, 'driver/home-after-haul');
});

test('active job with long text and problems', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup', LONG_JOB);
  await captureScreen(page, 'driver/job-long-text');
  await getButton(page, 'Show more').click();
  await captureScreen(page, 'driver/job-details');

  await getButton(page, 'Report a problem').click();
  await captureScreen(page, 'driver/job-problem');
  await page.getByRole('button', { name: /Withdraw from this haul/ }).click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await captureScreen(page, 'driver/job-withdraw');
  await captureWithKeyboard(page.getByLabel('What happened?'), 'driver/job-withdraw-keyboard');
  await getButton(page, 'Keep this haul').click();

  await page.route('**/jobs/*/photos', (route) =>
    route.fulfill({ status: 422, json: { code: 'invalid_photo' }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.moveTo(job.pickup);
  await expect(getStep(phone, 'Load')).toBeVisible();
  await captureScreen(page, 'driver/job-load-long-text');
  await takeJobPhotos(phone);
  await expect(getButton(page, 'Fix')).toBeVisible();
  await captureScreen(page, 'driver/job-photo-refused');
  await page.unrouteAll();
  await getButton(page, 'Remove photo 1').click();

  await phone.setDevice({ isConnected: false });
  await finishStop(phone, job.pickup, 'Start Job');
  await customer.http.post(`/jobs/${job.id}/cancel`, { expectedFeeCents: 1000 });
  await phone.setDevice({ isConnected: true });
  await expect(getButton(page, 'Open')).toBeVisible();
  await captureScreen(page, 'driver/job-cancelled-late-step');
});

test('reassigned job', async ({ openApp }) => {
  const { job, page } = await openActiveJob(openApp, 'en_route_pickup', COUCH);
  const agent = await createUser('ops');

  await agent.http.post(`/ops/jobs/${job.id}/replace-driver`, { reason: 'Not moving' });

  await expect(page.getByRole('heading', { name: 'Haul reassigned' })).toBeVisible();
  await captureScreen(page, 'driver/job-reassigned');
});

test('scheduled job', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'));
  const { page } = phone;
  await tapGoOnline(phone);
  const job = await bookJob(await createUser('customer'), { ...COUCH, scheduledFor: getFutureSlot() });
  await fastForwardJob(job.id, Math.ceil((Date.parse(job.deadlineAt) - Date.now()) / 1000));

  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'driver/offer-scheduled');
});

test('failed pickup', async ({ openApp }) => {
  const { customer, job, phone, page } = await openActiveJob(openApp, 'en_route_pickup', { distanceMeters: 20 });
  await expect.poll(async () => (await getJob(customer, job.id)).hasDriverArrived).toBe(true);
  await phone.setDevice({ isForeground: false });
  await phone.setPermission('backgroundLocation', 'denied');
  await phone.setDevice({ isForeground: true });
  await expect(getButton(page, 'Settings')).toBeVisible();
  await captureScreen(page, 'driver/job-location-revoked');

  await fastForwardJob(job.id, 600);
  await getButton(page, 'Report a problem').click();
  await page.getByRole('button', { name: /Can’t pick up/ }).click();
  await page.getByRole('radio', { name: 'Nobody is here' }).click();
  await captureScreen(page, 'driver/job-cannot-pick-up');
});

test('delivery without a signal', async ({ openApp }) => {
  const { job, phone, page } = await openActiveJob(openApp, 'loaded', COUCH);
  await phone.setDevice({ isConnected: false });

  await finishStop(phone, job.dropoff, 'Mark Complete');
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'driver/job-delivered-no-signal');

  await getButton(page, 'Done').click();
  await captureScreen(page, 'driver/home-pending-work');
});
