import { captureScreen, createUser, expect, test } from '../support';
import { createEmailAddress, enterSentCode, enterWrongCode, submitIdentifier } from '../support/sign-in';

test('sign-in', async ({ openApp }) => {
  const email = createEmailAddress();
  const { page } = await openApp(null);
  await page.getByLabel('Phone or email').fill('(202) 555-0142');
  await captureScreen(page, 'sign-in/identifier');

  await page.route('**/auth/request', (route) => route.abort());
  await submitIdentifier(page, email);
  await expect(page.getByText("Can't reach sign-in service")).toBeVisible();
  await captureScreen(page, 'sign-in/unreachable');

  await page.unrouteAll();
  await submitIdentifier(page, email);
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'sign-in/code');

  await enterWrongCode(page, email);
  await expect(page.getByText(/isn’t right/)).toBeVisible();
  await captureScreen(page, 'sign-in/wrong-code');

  await enterSentCode(page, email);
  await page.getByLabel('Your name').fill('Sam Rivera');
  await captureScreen(page, 'sign-in/name');
});

test('drawer', async ({ openApp }) => {
  for (const [role, displayName] of [
    ['customer', 'Sam Rivera'],
    ['driver', 'Dana Alexandria Brooks-Featherstonehaugh'],
  ] as const) {
    const { page } = await openApp(await createUser(role, { displayName }));
    await page.getByRole('button', { name: 'Open menu' }).click();
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeInViewport({ ratio: 1 });
    await captureScreen(page, `drawer/${role}`);
    await page.close();
  }
});
