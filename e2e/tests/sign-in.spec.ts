import { createJobInStatus, createUser, expect, test } from '../support';
import { createEmailAddress, enterSentCode, enterWrongCode, submitIdentifier } from '../support/sign-in';

test('a new user signs in by email, gives a name, and stays signed in after a restart', async ({ openApp }) => {
  const email = createEmailAddress();
  const phone = await openApp(null);
  const { page } = phone;

  await submitIdentifier(page, ` ${email.toUpperCase()} `);
  await enterSentCode(page, email);
  await page.getByLabel('Your name').fill('Sam Rivera');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Open menu' }).waitFor();
  await phone.restart();

  await page.getByRole('button', { name: 'Open menu' }).click();
  await expect(page.getByRole('button', { name: /Sam Rivera/ })).toBeVisible();
});

test('a wrong code is explained, and the right one still works', async ({ openApp }) => {
  const { page } = await openApp(null);
  await submitIdentifier(page, '(202) 555-0177');

  await enterWrongCode(page, '+12025550177');
  await expect(page.getByText('That code isn’t right. Check it and try again.')).toBeVisible();
  await enterSentCode(page, '+12025550177');

  await expect(page.getByText('What should we call you?')).toBeVisible();
});

test('an unreachable server is explained, and Retry recovers', async ({ openApp }) => {
  const { page } = await openApp(null);
  await page.route('**/auth/request', (route) => route.abort());

  await submitIdentifier(page, createEmailAddress());
  await expect(page.getByText("Can't reach sign-in service")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Enter your code')).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  await page.getByRole('button', { name: 'Open menu' }).waitFor();

  await customer.http.post('/auth/sign-out', {});

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
});

async function pressSignOut(page) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}

test('signing out revokes the token', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);

  await pressSignOut(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Phone or email')).toBeVisible();
  await expect(customer.http.get('/me')).rejects.toThrow('401');
});

test('signing out offline revokes the token when the connection returns', async ({ openApp }) => {
  const customer = await createUser('customer');
  const phone = await openApp(customer);
  await pressSignOut(phone.page);
  await phone.setDevice({ isConnected: false });
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page.getByLabel('Phone or email')).toBeVisible();
  expect((await customer.http.get('/me')).status).toBe(200);

  await phone.setDevice({ isConnected: true });

  await expect(() => expect(customer.http.get('/me')).rejects.toThrow('401')).toPass();
});

test('a driver on a job cannot sign out', async ({ openApp }) => {
  const { driver } = await createJobInStatus('en_route_pickup');
  const { page } = await openApp(driver);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await pressSignOut(page);

  await expect(page.getByText('You can sign out once your haul is complete and sent.')).toBeVisible();
  expect((await driver.http.get('/me')).status).toBe(200);
});
