import { bookJob, captureScreen, createJobInStatus, createUser, expect, test } from '../support';
import { getButton } from '../support/booking-app';
import { openActiveJob, tapGoOnline } from '../support/driver-app';

const EARNINGS_URL = '**/driver/earnings*';

test('driver home while it loads and after failures', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'), {
    permissions: { notifications: 'denied' },
    beforeLoad: (page) => page.route(EARNINGS_URL, () => {}),
  });
  const { page } = phone;
  await expect(getButton(page, 'Go Online')).toBeVisible();
  await captureScreen(page, 'driver/home-loading');

  await page.route(EARNINGS_URL, (route) => route.abort());
  await page.route('**/driver/online', (route) => route.abort(), { times: 1 });
  await phone.restart();
  await getButton(page, 'Go Online').click();
  await expect(getButton(page, 'Retry')).toHaveCount(2);
  await captureScreen(page, 'driver/home-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').first().click();
  await tapGoOnline(phone);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'driver/home-notifications-denied');
});

test('driver home without a position', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'));
  await tapGoOnline(phone);

  await phone.setDevice({ position: null });

  await expect(phone.page.getByText('We can’t find your location')).toBeVisible({ timeout: 45_000 });
  await captureScreen(phone.page, 'driver/home-no-position');
});

test('offer without a signal', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'));
  await tapGoOnline(phone);
  await bookJob(await createUser('customer'));
  await expect(getButton(phone.page, 'Accept')).toBeVisible();

  await phone.setDevice({ isConnected: false });
  await getButton(phone.page, 'Accept').click();

  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureScreen(phone.page, 'driver/offer-no-signal');
});

test('active job with the camera denied', async ({ openApp }) => {
  const { phone, page } = await openActiveJob(openApp, 'en_route_pickup', { distanceMeters: 20 });
  await phone.setPermission('camera', 'denied');

  await getButton(page, 'Add a photo').click();

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'driver/job-camera-denied');
});

test('earlier job while it loads and after a failure', async ({ openApp }) => {
  const { driver, job } = await createJobInStatus('paid');
  const jobUrl = `**/jobs/${job.id}`;
  const { page } = await openApp(driver, {
    path: `/active-job/${job.id}`,
    beforeLoad: (page) => page.route(jobUrl, () => {}),
  });
  await expect(page.getByRole('heading', { name: 'Your haul' })).toBeVisible();
  await captureScreen(page, 'driver/job-loading');

  await page.route(jobUrl, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'driver/job-error');
});
