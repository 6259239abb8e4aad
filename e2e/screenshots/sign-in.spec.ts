import { captureScreen, createUser, expect, getApiUrl, test } from '../support';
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

test('sign-out and an expired session', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'drawer/sign-out');

  await customer.http.post('/auth/sign-out', {});
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreen(page, 'sign-in/expired');
});

test('crash', async ({ openApp, pageErrors }) => {
  const { page } = await openApp(await createUser('customer'), {
    beforeLoad: (newPage) =>
      newPage.route(`${getApiUrl()}/saved-addresses`, (route) => route.fulfill({ json: { items: [null] } })),
  });
  await expect(page.getByRole('button', { name: 'Restart Longbed' })).toBeVisible();
  await captureScreen(page, 'app/crash');

  // React logs the error that the boundary caught.
  pageErrors.length = 0;
});
