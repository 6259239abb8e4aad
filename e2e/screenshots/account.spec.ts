import { captureScreen, createJobInStatus, createUser, expect, getApiUrl, test } from '../support';
import { createSupportThread, getField, postMessage, pressButton } from '../support/account-app';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';
import { PAYOUT_FAILING_ACCOUNT, runPayout, setBankAccount } from '../support/money-app';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okafor';

async function openMenu(page) {
  await pressButton(page, 'Open menu');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeInViewport({ ratio: 1 });
}

test('the menu', async ({ openApp }) => {
  const customer = await createUser('customer', { displayName: 'Sam Rivera' });
  const threadId = await createSupportThread(customer, { body: 'Where is my receipt?' });
  await postMessage(await createUser('ops'), `/ops/threads/${threadId}`, 'It’s under History.');
  const { page } = await openApp(customer);
  await openMenu(page);
  await captureScreen(page, 'menu/customer');

  await pressButton(page, 'Sign out');
  await captureWhenShown(page, 'menu/sign-out', 'Sign out?');
  await page.close();

  const { page: driverPage } = await openApp(await createUser('driver', { displayName: LONG_NAME }));
  await openMenu(driverPage);
  await captureScreen(driverPage, 'menu/driver');
});

test('the profile', async ({ openApp }) => {
  const email = `maximiliana.featherstonehaugh.${Date.now()}@longbed.example`;
  const phone = await openApp(await createUser('customer', { displayName: LONG_NAME, email }), { path: '/profile' });
  const { page } = phone;
  await captureWhenShown(page, 'account/profile', 'Your details');

  await pressButton(page, /^Name/);
  await captureWhenShown(page, 'account/edit-name', /only your first name/);

  await phone.setDevice({ isConnected: false });
  await getField(page, 'Your name').fill('Maya Okafor');
  await pressButton(page, 'Save');
  await captureWhenShown(page, 'account/edit-name-offline', /We can’t reach Longbed/);

  await pressButton(page, 'Back');
  await captureWhenShown(page, 'account/discard-changes', 'Discard your changes?');

  await pressButton(page, 'Discard');
  await captureWhenShown(page, 'account/profile-offline', /You’re offline/);

  await phone.setDevice({ isConnected: true });
  await pressButton(page, /^Email/);
  await captureWhenShown(page, 'account/link-email', /It replaces/);

  await pressButton(page, 'Back');
  await pressButton(page, /Phone/);
  await getField(page, 'Phone number').fill('202 555');
  await pressButton(page, 'Send code');
  await captureWhenShown(page, 'account/link-phone', 'Enter a US phone number.');

  await getField(page, 'Phone number').fill('202 555 0187');
  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill('000000');
  await captureWhenShown(page, 'account/wrong-code', /That code isn’t right/);
});

test('account deletion', async ({ openApp }) => {
  const { driver } = await createJobInStatus('paid');
  await setBankAccount(driver, '000123456789');
  const { page } = await openApp(driver, { path: '/profile' });
  await captureLoadStates(page, 'account/delete', '**/me/deletion', () => pressButton(page, /Delete account/));

  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'account/delete', 'What stays');

  await pressButton(page, 'Delete my account');
  await captureWhenShown(page, 'account/delete-confirmation', 'Delete your account?');

  await page.route(`${getApiUrl()}/me`, (route) => route.abort());
  await pressButton(page, 'Delete for good');
  await captureWhenShown(page, 'account/delete-failed', /We can’t reach Longbed/);
});

test('a blocked account deletion', async ({ openApp }) => {
  const { customer, driver } = await createJobInStatus('paid');
  await setBankAccount(driver, PAYOUT_FAILING_ACCOUNT);
  await runPayout(driver, 'failed');
  const { page: driverPage } = await openApp(driver, { path: '/profile' });
  await pressButton(driverPage, /Delete account/);
  await captureWhenShown(driverPage, 'account/delete-blocked-by-payout', /Fix your bank details/);
  await driverPage.close();

  await createJobInStatus('en_route_pickup', { customer });
  const { page } = await openApp(customer, { path: '/profile' });
  await pressButton(page, /Delete account/);
  await captureWhenShown(page, 'account/delete-blocked-by-haul', 'Not just yet');
});

test('the terms', async ({ openApp }) => {
  const customer = await createUser('customer');
  // The first load must fail too, or the app would show the terms from its stored cache.
  const { page } = await openApp(customer, { beforeLoad: (page) => page.route('**/config', (route) => route.abort()) });
  await captureLoadStates(page, 'account/terms', '**/config', () => page.goto('/terms'));

  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'account/terms', 'Cargo only');
});

test('the error boundary', async ({ openApp, pageErrors }) => {
  const { page } = await openApp(await createUser('customer'), {
    beforeLoad: (newPage) =>
      newPage.route(`${getApiUrl()}/saved-addresses`, (route) => route.fulfill({ json: { items: [null] } })),
  });
  await captureWhenShown(page, 'account/crash', 'Restart Longbed');

  // React logs the error that the boundary caught.
  pageErrors.length = 0;
});
