import { createUser, expect, test } from '../support';
import { pressButton } from '../support/account-app';
import {
  createAgent,
  disconnectPage,
  EMPTY_RESPONSE,
  LIST_PAGES,
  stubPageData,
  UNAVAILABLE_RESPONSE,
  waitUntilLoaded,
} from '../support/console';
import { createConsolePages } from '../support/console-records';
import { captureConsole } from '../support/console-screenshots';

test('console pages that are loading, failed or offline', async ({ openConsole, consoleUrl }) => {
  const agent = await createAgent();
  const pages = await createConsolePages(agent);
  const page = await openConsole(agent, '/jobs');

  for (const consolePage of pages) {
    await stubPageData(page, consolePage);
    await page.goto(consoleUrl + consolePage.path);
    await expect(page.getByRole('main').getByRole('status', { name: 'Loading' }).first()).toBeVisible();
    await captureConsole(page, `${consolePage.name}-loading`);

    await stubPageData(page, consolePage, UNAVAILABLE_RESPONSE);
    await page.reload();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureConsole(page, `${consolePage.name}-error`);

    await page.unrouteAll();
    await page.reload();
    await waitUntilLoaded(page);
    await disconnectPage(page);
    await expect(page.getByText('This may be out of date.')).toBeVisible();
    await captureConsole(page, `${consolePage.name}-offline`);
    await page.context().setOffline(false);
  }
});

test('console pages that are empty or not found', async ({ openConsole, consoleUrl }) => {
  const page = await openConsole(await createAgent(), '/jobs?q=harmonium');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureConsole(page, 'jobs-no-match');

  for (const consolePage of LIST_PAGES) {
    await stubPageData(page, consolePage, EMPTY_RESPONSE);
    await page.goto(consoleUrl + consolePage.path);
    await waitUntilLoaded(page);
    await captureConsole(page, `${consolePage.name}-empty`);
  }

  await stubPageData(page, { dataPath: '/ops/overview' }, { json: { drivers: [], jobs: [], attention: [] } });
  await page.goto(`${consoleUrl}/`);
  await waitUntilLoaded(page);
  await captureConsole(page, 'overview-empty');
  await page.unrouteAll();

  for (const [name, path] of Object.entries({
    job: '/jobs',
    driver: '/drivers',
    thread: '/support',
    payout: '/payouts',
  })) {
    await page.goto(`${consoleUrl}${path}/7f3a92c1-0000-4000-8000-000000000000`);
    await expect(page.getByRole('alert')).toContainText('Not found');
    await captureConsole(page, `${name}-not-found`);
  }

  await page.goto(`${consoleUrl}/nowhere`);
  await waitUntilLoaded(page);
  await captureConsole(page, 'page-not-found');
});

test('console error boundary', async ({ openConsole, pageErrors }) => {
  const page = await openConsole(await createAgent());
  await stubPageData(
    page,
    { dataPath: '/ops/overview' },
    { json: { drivers: [null], jobs: [null], attention: [null] } },
  );
  await page.reload();
  await expect(page.getByText('This page stopped working')).toBeVisible();
  await captureConsole(page, 'crash');

  // React logs the error that the boundary caught.
  pageErrors.length = 0;
});

test('console sign-in and access', async ({ openConsole }) => {
  const signInPage = await openConsole(null);
  await waitUntilLoaded(signInPage);
  await captureConsole(signInPage, 'sign-in');
  await signInPage.getByLabel('Email or phone').fill('olive@longbed.example');
  await pressButton(signInPage, 'Send code');
  await signInPage.getByLabel('6-digit code').fill('123');
  await captureConsole(signInPage, 'sign-in-code');
  await pressButton(signInPage, 'Sign in');
  await captureConsole(signInPage, 'sign-in-error');

  const page = await openConsole(await createUser('customer'));
  await waitUntilLoaded(page);
  await captureConsole(page, 'not-allowed');

  await stubPageData(page, { dataPath: '/me' });
  await page.reload();
  await captureConsole(page, 'session-loading');
  await stubPageData(page, { dataPath: '/me' }, UNAVAILABLE_RESPONSE);
  await page.reload();
  await waitUntilLoaded(page);
  await captureConsole(page, 'session-error');
});
