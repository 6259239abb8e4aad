import { bookJob, captureScreen, createJobInStatus, createUser, expect, test } from '../support';
import { approveApplicant, createApplicant, getRelativeDate } from '../support/account-app';
import { captureWhenShown } from '../support/account-screenshots';
import { getButton } from '../support/booking-app';
import { createSecondSession, openActiveJob, tapGoOnline } from '../support/driver-app';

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
  await captureScreen(page, 'driver/home-error', { expectedText: 'Today’s earnings didn’t load.' });

  await page.unrouteAll();
  await phone.restart();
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

test('driver home with expiring insurance, and without a signal', async ({ openApp }) => {
  const driver = await createApplicant({ insuranceExpiresOn: getRelativeDate({ days: 9 }) });
  await approveApplicant(await createUser('ops'), driver);
  const user = (await driver.http.get('/me')).data;
  const phone = await openApp({ ...driver, user }, { mode: 'driver' });
  await captureWhenShown(phone.page, 'driver/home-insurance-expiring', /Your insurance expires/);

  await phone.setDevice({ isConnected: false });
  await captureWhenShown(phone.page, 'driver/home-offline-no-signal', /^No signal/);
});

test('a job on two phones', async ({ openApp }) => {
  const { driver, page: firstPage } = await openActiveJob(openApp, 'loaded');
  const { page: secondPage } = await openApp(await createSecondSession(driver));
  await captureWhenShown(secondPage, 'driver/home-other-phone', 'Your haul is on another phone');

  await getButton(secondPage, 'Switch to this phone').click();
  await captureWhenShown(firstPage, 'driver/job-other-phone', 'This haul is on another phone');
});
