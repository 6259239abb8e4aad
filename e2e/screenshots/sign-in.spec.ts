import { captureScreen, createUser, test } from '../support';
import { captureWhenShown } from '../support/account-screenshots';
import { captureWithKeyboard } from '../support/keyboard';
import { createEmailAddress, enterSentCode, enterWrongCode, submitIdentifier } from '../support/sign-in';

test('sign-in', async ({ openApp }) => {
  const email = `bartholomew.featherstonehaugh.${createEmailAddress()}`;
  const { page } = await openApp(null);
  await page.getByLabel('Phone or email').fill('(202) 555-0142');
  await captureScreen(page, 'sign-in/identifier');
  await submitIdentifier(page, '555-0142');
  await captureWhenShown(page, 'sign-in/invalid', 'Enter a US phone number');
  await captureWithKeyboard(page.getByLabel('Phone or email'), 'sign-in/identifier-keyboard');

  await page.route('**/auth/request', (route) => route.abort());
  await submitIdentifier(page, email);
  await captureWhenShown(page, 'sign-in/unreachable', "Can't reach sign-in service");

  await page.unrouteAll();
  await submitIdentifier(page, email);
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'sign-in/code');

  await enterWrongCode(page, email);
  await captureWhenShown(page, 'sign-in/wrong-code', /isn’t right/);
  await captureWithKeyboard(page.getByLabel('6-digit code'), 'sign-in/code-keyboard');

  await page.route('**/auth/verify', (route) => route.abort(), { times: 1 });
  await enterSentCode(page, email);
  await captureWhenShown(page, 'sign-in/code-unreachable', "Can't reach sign-in service");

  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Your name').fill('Sam Rivera');
  await captureScreen(page, 'sign-in/name');
  await captureWithKeyboard(page.getByLabel('Your name'), 'sign-in/name-keyboard');
});

test('an expired session', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  await page.getByRole('button', { name: 'Open menu' }).waitFor();
  await customer.http.post('/auth/sign-out', {});
  await captureWhenShown(page, 'sign-in/expired', 'Your session has ended');
});
