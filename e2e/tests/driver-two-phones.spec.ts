import { createUser, expect, getJob, offsetNorth, test, waitForJobStatus } from '../support';
import { getButton, getVisibleText } from '../support/booking-app';
import { createSecondSession, finishStop, getStep, openActiveJob, tapGoOnline } from '../support/driver-app';

test('a second phone without the location permission leaves the driver Online', async ({ openApp }) => {
  const driver = await createUser('driver');
  await tapGoOnline(await openApp(driver));

  const { page } = await openApp(await createSecondSession(driver), { permissions: { backgroundLocation: 'denied' } });

  await expect(page.getByText('You’re Online on another phone')).toBeVisible();
  expect((await driver.http.get('/driver/state')).data.isOnline).toBe(true);
});

test('a second phone takes over a job and finishes it, and the first stops sending its position', async ({
  openApp,
}) => {
  const { customer, driver, job, phone: firstPhone } = await openActiveJob(openApp, 'loaded');
  const position = offsetNorth(job.dropoff, -2000);
  const secondPhone = await openApp(await createSecondSession(driver), { position });

  await getButton(secondPhone.page, 'Switch to this phone').click();

  await expect(getStep(secondPhone, 'To drop-off')).toBeVisible();
  await expect(getVisibleText(firstPhone.page, 'This haul is on another phone')).toBeVisible();
  await expect.poll(async () => (await firstPhone.getDevice()).isSendingLocation).toBe(false);
  expect((await getJob(customer, job.id)).driverPosition).toMatchObject(position);
  await finishStop(secondPhone, job.dropoff, 'Mark Complete');
  await waitForJobStatus(customer, job.id, 'paid');
});
