import { createJobInStatus, createUser, test } from '../support';
import { getField, pressButton } from '../support/account-app';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';

test('the profile', async ({ openApp }) => {
  const customer = await createUser('customer', { displayName: 'Maximiliana Featherstonehaugh-Okafor' });
  await createJobInStatus('en_route_pickup', { customer });
  const { page } = await openApp(customer, { path: '/profile' });
  await captureWhenShown(page, 'account/profile', 'Your details');

  await pressButton(page, /^Name/);
  await captureWhenShown(page, 'account/edit-name', /only your first name/);

  await pressButton(page, 'Back');
  await pressButton(page, /Phone/);
  await getField(page, 'Phone number').fill('202 555');
  await pressButton(page, 'Send code');
  await captureWhenShown(page, 'account/link-phone', 'Enter a US phone number.');

  await getField(page, 'Phone number').fill('202 555 0187');
  await pressButton(page, 'Send code');
  await getField(page, '6-digit code').fill('000000');
  await captureWhenShown(page, 'account/wrong-code', /That code isn’t right/);

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /Terms and data credits/);
  await captureWhenShown(page, 'account/terms', 'Cargo only');

  await pressButton(page, 'Back');
  await pressButton(page, /Delete account/);
  await captureWhenShown(page, 'account/delete-blocked', 'Not just yet');
});

test('account deletion', async ({ openApp }) => {
  const { driver } = await createJobInStatus('paid');
  const { page } = await openApp(driver, { path: '/profile' });
  await captureLoadStates(page, 'account/delete', '**/me/deletion', () => pressButton(page, /Delete account/));

  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'account/delete', 'What stays');

  await pressButton(page, 'Delete my account');
  await captureWhenShown(page, 'account/delete-confirmation', 'Delete your account?');
});

test('the terms while loading', async ({ openApp }) => {
  const customer = await createUser('customer');
  // The first load must fail too, or the app would show the terms from its stored cache.
  const { page } = await openApp(customer, { beforeLoad: (page) => page.route('**/config', (route) => route.abort()) });

  await captureLoadStates(page, 'account/terms', '**/config', () => page.goto('/terms'));
});
