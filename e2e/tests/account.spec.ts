import { randomInt } from 'node:crypto';

import { createJobInStatus, createUser, expect, test } from '../support';
import { createSupportThread, getField, pressButton } from '../support/account-app';
import { enterSentCode } from '../support/sign-in';

test('a user changes their name', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { path: '/profile' });

  await pressButton(page, /Name/);
  await getField(page, 'Your name').fill('Maya Okafor');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Name.*Maya Okafor/ })).toBeVisible();
});

test('a user links a phone number by code', async ({ openApp }) => {
  const lineNumber = randomInt(1000, 10_000);
  const { page } = await openApp(await createUser('customer'), { path: '/profile' });

  await pressButton(page, /Phone/);
  await getField(page, 'Phone number').fill(`202.555.${lineNumber}`);
  await pressButton(page, 'Send code');
  await enterSentCode(page, `+1202555${lineNumber}`);

  await expect(page.getByRole('button', { name: `(202) 555-${lineNumber}` })).toBeVisible();
});

test('deleting the account signs out, refuses the old token and leaves no name on the phone', async ({ openApp }) => {
  const { customer } = await createJobInStatus('paid');
  const { page } = await openApp(customer);

  await pressButton(page, 'Open menu');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByLabel('Phone or email')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await expect(customer.http.get('/me')).rejects.toThrow('401');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Maya|Oak dresser/);
});

test('deletion is refused, with the reason, during a haul', async ({ openApp }) => {
  const { customer } = await createJobInStatus('en_route_pickup');
  const { page } = await openApp(customer, { path: '/profile' });

  await pressButton(page, /Delete account/);

  await expect(page.getByText(/Finish or cancel it first/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('deleting the account elsewhere removes this phone’s unsent message', async ({ openApp }) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'Hello' });
  const { page } = await openApp(customer, { path: `/support/${threadId}` });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await getField(page, 'Message').fill('The gate code is 4821');
  await expect.poll(readStorage).toContain('gate code');

  await customer.http.delete('/me');

  await expect(page.getByLabel('Phone or email')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`gate code|${customer.user.id}`));
});
