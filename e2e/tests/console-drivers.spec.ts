import { createJobInStatus, createUser, expect, getSignInCode, test, uploadPhoto } from '../support';
import {
  createApplicant,
  createSupportThread,
  getRelativeDate,
  postMessage,
  pressButton,
  sendChatMessage,
} from '../support/account-app';
import { createAgent, shareJob, submitDialog } from '../support/console';
import { tapGoOnline } from '../support/driver-app';

const MARKUP = '<img/src=x/id=injected><b>bold</b>';

test('an agent signs in by code, lands on the linked page and signs out', async ({ openConsole }) => {
  const { user } = await createAgent();
  const page = await openConsole(null, '/payouts');

  await page.getByLabel('Email or phone').fill(user.email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(await getSignInCode(user.email));
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Payouts' })).toBeVisible();
  await pressButton(page, 'Account');
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an account without the ops role does not get in', async ({ openConsole }) => {
  const page = await openConsole(await createUser('customer'));

  await expect(page.getByRole('heading', { name: 'No ops access' })).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test('a revoked session returns to sign-in', async ({ openConsole }) => {
  const agent = await createAgent();
  const page = await openConsole(agent, '/payouts');
  await expect(page.getByRole('heading', { name: 'Payouts' })).toBeVisible();

  await agent.http.post('/auth/sign-out', {});

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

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
  const driver = await createUser('driver');
  const insuranceExpiresOn = getRelativeDate({ years: 1, days: 30 });
  const insurancePhotoId = await uploadPhoto(driver, '/photos', { purpose: 'insurance' });
  await driver.http.post('/driver-applications/me/renewal', { insurancePhotoId, insuranceExpiresOn });
  const page = await openConsole(await createAgent(), '/drivers?status=renewing');
  await page.getByRole('link', { name: driver.user.email }).click();

  await submitDialog(page, 'Approve card…', {}, 'Approve card');

  expect((await driver.http.get('/driver-applications/me')).data.profile).toMatchObject({ insuranceExpiresOn });
});

test('a support reply reaches the customer live, and their answer reaches the inbox', async ({
  openApp,
  openConsole,
}) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'Where is my receipt?' });
  const phone = await openApp(customer, { path: `/support/${threadId}` });
  await expect(phone.page.getByText('Where is my receipt?').last()).toBeVisible();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await page.getByLabel('Reply').fill('It is under History.');
  await page.keyboard.press('Control+Enter');
  await expect(phone.page.getByText('It is under History.').last()).toBeVisible();
  await sendChatMessage(phone.page, 'Found it');

  await expect(page.getByRole('log')).toContainText('Found it');
});

test('a reply that fails keeps its text and is sent once on retry', async ({ openConsole }) => {
  const threadId = await createSupportThread(await createUser('customer'), { body: 'Hello?' });
  const page = await openConsole(await createAgent(), `/support/${threadId}`);
  await page.getByLabel('Reply').fill('Hello!');
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await pressButton(page, 'Send reply');
  await expect(page.getByText('We can’t reach the server.')).toBeVisible();
  await pressButton(page, 'Send reply');

  await expect(page.getByLabel('Reply')).toBeEmpty();
  await expect(page.getByRole('log').getByText('Hello!')).toHaveCount(1);
});

test('a thread is assigned, closed and reopened', async ({ openConsole }) => {
  const threadId = await createSupportThread(await createUser('customer'), { body: 'Hello?' });
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  for (const name of ['Assign to me', 'Close', 'Reopen']) await pressButton(page, name);

  await expect(page.getByRole('region', { name: 'Thread' })).toContainText(/Waiting.*Assigned to Olive Park/);
});

test('markup in a name, an item or a message shows as text', async ({ openConsole, consoleUrl }) => {
  const customer = await createUser('customer', { displayName: MARKUP });
  const driver = await createUser('driver', { displayName: MARKUP });
  const { job } = await createJobInStatus('en_route_pickup', {
    customer,
    driver,
    itemDescription: MARKUP,
    note: MARKUP,
  });
  await postMessage(customer, `/jobs/${job.id}`, MARKUP);
  const threadId = await createSupportThread(customer, { body: MARKUP, jobId: job.id });
  const page = await openConsole(await createAgent());
  const paths = ['/', '/jobs', `/jobs/${job.id}`, '/drivers', `/drivers/${driver.user.id}`, `/support/${threadId}`];

  for (const url of [...paths.map((path) => consoleUrl + path), await shareJob(customer, job.id)]) {
    await page.goto(url);
    await expect(page.getByRole('main')).toContainText(MARKUP);
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    await expect(page.locator('b, img[src^="x"]')).toHaveCount(0);
  }
});
