import { bookJob, createUser, expect, getJob, test, waitForJobStatus } from '../support';
import { getButton } from '../support/booking-app';
import { getStep, tapGoOnline } from '../support/driver-app';

const OFFER_TIMEOUT_MS = 30_000;
const ONLINE_PING_INTERVAL_MS = 10_000;

async function openOnlineDriver(openApp, options = {}) {
  const driver = await createUser('driver');
  const phone = await openApp(driver, options);
  await tapGoOnline(phone);
  return { driver, phone, page: phone.page, customer: await createUser('customer') };
}

async function getDriverState(driver) {
  return (await driver.http.get('/driver/state')).data;
}

test('acceptance 4: an unanswered offer shows expired after 30 s, and the job stays searching', async ({ openApp }) => {
  const { page, customer } = await openOnlineDriver(openApp);
  const job = await bookJob(customer);
  await expect(getButton(page, 'Accept')).toBeVisible();

  await expect(page.getByText('Offer expired')).toBeVisible({ timeout: OFFER_TIMEOUT_MS + 20_000 });

  await expect(getButton(page, 'Accept')).toBeHidden();
  expect((await getJob(customer, job.id)).status).toBe('searching');
});

test('acceptance 9: after Go Offline the driver gets no offer, and the pings stop', async ({ openApp }) => {
  let pingCount = 0;
  const { driver, phone, page, customer } = await openOnlineDriver(openApp, {
    beforeLoad(newPage) {
      newPage.on('request', (request) => (pingCount += Number(request.url().endsWith('/driver/pings'))));
      newPage.on('websocket', (socket) =>
        socket.on('framesent', ({ payload }) => (pingCount += Number(payload.includes('location.ping')))),
      );
    },
  });
  await expect.poll(() => pingCount).toBeGreaterThan(0);

  await getButton(page, 'Go Offline').click();
  await expect.poll(async () => (await getDriverState(driver)).isOnline).toBe(false);
  pingCount = 0;
  const job = await bookJob(customer);
  await phone.moveTo(job.pickup);
  // Only time shows that something does not happen: this covers a ping and two matching passes.
  await page.waitForTimeout(ONLINE_PING_INTERVAL_MS + 3000);

  expect(pingCount).toBe(0);
  expect((await phone.getDevice()).isSendingLocation).toBe(false);
  expect((await getDriverState(driver)).offer).toBeNull();
  await expect(page.getByRole('dialog', { name: 'Job offer' })).toBeHidden();
});

test('an offer shows the pay and the streets, and the house numbers only after Accept', async ({ openApp }) => {
  const { phone, page, customer } = await openOnlineDriver(openApp);
  const job = await bookJob(customer, { note: 'Side gate is open' });
  const offer = page.getByRole('dialog', { name: 'Job offer' });

  await expect(offer).toContainText(`$${(job.driverShareCents / 100).toFixed(2)}`);
  await expect(offer).toContainText('5th St NE');
  await expect(offer).not.toContainText(/924|7420|Side gate/);
  await getButton(page, 'Accept').click();

  await expect(getStep(phone, 'To pickup')).toBeVisible();
  await expect(page.getByRole('heading', { name: '924 5th St NE' })).toBeVisible();
  await expect(page.getByText('Side gate is open')).toBeVisible();
});

test('an offer shows cancelled when the customer cancels', async ({ openApp }) => {
  const { page, customer } = await openOnlineDriver(openApp);
  const job = await bookJob(customer);
  await expect(getButton(page, 'Accept')).toBeVisible();

  await customer.http.post(`/jobs/${job.id}/cancel`, { expectedFeeCents: 0 });

  await expect(page.getByText('Offer cancelled')).toBeVisible();
});

test('an offer reaches a driver in another app as a notification, and can be accepted', async ({ openApp }) => {
  const { phone, page, customer } = await openOnlineDriver(openApp);
  await phone.setDevice({ isForeground: false });

  const job = await bookJob(customer);

  const getTitles = async () => (await phone.getDevice()).notifications.map(({ title }) => title);
  await expect.poll(getTitles).toEqual([expect.stringContaining('New haul')]);
  await phone.setDevice({ isForeground: true, openedNotificationId: 'offer' });
  await getButton(page, 'Accept').click();
  await waitForJobStatus(customer, job.id, 'en_route_pickup');
});

test('Go Offline without a signal stops the tracking at once, and reaches the server later', async ({ openApp }) => {
  const { driver, phone, page } = await openOnlineDriver(openApp);
  await phone.setDevice({ isConnected: false });

  await getButton(page, 'Go Offline').click();

  await expect.poll(async () => (await phone.getDevice()).isSendingLocation).toBe(false);
  await phone.restart();
  await expect(getButton(page, 'Go Online')).toBeVisible();
  expect((await getDriverState(driver)).isOnline).toBe(true);
  await phone.setDevice({ isConnected: true });
  await expect.poll(async () => (await getDriverState(driver)).isOnline).toBe(false);
});

test('a driver who refuses background location stays Offline, with a way to Settings', async ({ openApp }) => {
  const driver = await createUser('driver');
  const phone = await openApp(driver, { permissions: { backgroundLocation: 'undetermined' } });

  await getButton(phone.page, 'Go Online').click();
  await getButton(phone.page, 'Continue').click();
  await getButton(phone.page, 'Don’t Allow').click();
  await getButton(phone.page, 'Open Settings').click();

  expect((await phone.getDevice()).handoffs).toMatchObject([{ kind: 'settings' }]);
  expect((await getDriverState(driver)).isOnline).toBe(false);
});
