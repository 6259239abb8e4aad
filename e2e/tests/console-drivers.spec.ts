import { createUser, expect, test } from '../support';
import { createApplicant, pressButton } from '../support/account-app';
import { createAgent, submitDialog } from '../support/console';
import { createRenewingDriver } from '../support/console-records';
import { tapGoOnline } from '../support/driver-app';

test('an applicant who is approved in the console goes Online in the app', async ({ openApp, openConsole }) => {
  const applicant = await createApplicant();
  const phone = await openApp(applicant, { path: '/apply' });
  const page = await openConsole(await createAgent(), '/applications');
  await page.getByRole('link', { name: applicant.user.email }).click();
  await expect(page.getByRole('button', { name: 'Approve…' })).toBeDisabled();

  await submitDialog(page, 'Record…', {}, 'Record as clear');
  await submitDialog(page, 'Approve…', {}, 'Approve driver');
  await pressButton(phone.page, 'Start driving');
  await tapGoOnline(phone);

  await page.reload();
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
});

test('an application is rejected with a reason', async ({ openConsole }) => {
  const applicant = await createApplicant();
  const page = await openConsole(await createAgent(), `/applications/${applicant.user.id}`);

  await submitDialog(page, 'Reject…', { Reason: 'The card is unreadable.' }, 'Reject application');

  await expect(page.getByText('Rejected: The card is unreadable.')).toBeVisible();
});

test('a driver is suspended and reinstated', async ({ openConsole }) => {
  const driver = await createUser('driver');
  const page = await openConsole(await createAgent(), `/drivers/${driver.user.id}`);

  await submitDialog(page, 'Suspend…', { Reason: 'Carried a passenger' }, 'Suspend driver');
  await submitDialog(page, 'Reinstate…', {}, 'Reinstate driver');

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
});

test('an approved renewal replaces the insurance date', async ({ openConsole }) => {
  const { driver, insuranceExpiresOn } = await createRenewingDriver();
  const page = await openConsole(await createAgent(), '/drivers?status=renewing');
  await page.getByRole('link', { name: driver.user.email }).click();

  await submitDialog(page, 'Approve card…', {}, 'Approve card');

  expect((await driver.http.get('/driver-applications/me')).data.profile).toMatchObject({ insuranceExpiresOn });
});
