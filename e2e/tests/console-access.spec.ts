import { createUser, expect, getSignInCode, test } from '../support';
import { pressButton } from '../support/account-app';
import { createAgent } from '../support/console';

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
