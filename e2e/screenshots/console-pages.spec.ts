import type { Page } from '@playwright/test';

import {
  bookJob,
  captureScreen,
  completeJob,
  createJobInStatus,
  createUser,
  expect,
  goOnline,
  offsetNorth,
  startJob,
  test,
} from '../support';
import { postMessage, pressButton } from '../support/account-app';
import {
  createAgent,
  createConsolePages,
  EMPTY_RESPONSE,
  LIST_PAGES,
  shareJob,
  SOUTHERN_BOUNDARY,
  stubPageData,
  UNAVAILABLE_RESPONSE,
  uploadBoundary,
  waitUntilLoaded,
} from '../support/console';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const TABLET_VIEWPORT = { width: 820, height: 1100 };

function captureConsole(page: Page, name: string, viewports = [DESKTOP_VIEWPORT]) {
  return captureScreen(page, `console/${name}`, viewports);
}

test('console pages', async ({ openConsole, consoleUrl }) => {
  const agent = await createAgent();
  const { pages } = await createConsolePages(agent);
  const { customer, driver, job } = await createJobInStatus('en_route_pickup', {
    customer: await createUser('customer', { displayName: 'Alexandria Montgomery-Featherstonehaugh' }),
    itemDescription:
      'Antique walnut armoire with mirrored doors, two drawers and a detachable crown, plus a floor lamp',
  });
  await postMessage(driver, `/jobs/${job.id}`, 'On my way. Is there somewhere to park?');
  await postMessage(customer, `/jobs/${job.id}`, 'Yes, the alley is free.');
  await goOnline(await createUser('driver', { displayName: 'Luis Ortega' }), offsetNorth(job.pickup, 5000));
  const page = await openConsole(agent);

  for (const { name, path } of [...pages, { name: 'live-job', path: `/jobs/${job.id}` }]) {
    await page.goto(consoleUrl + path);
    await waitUntilLoaded(page);
    await captureConsole(page, name, [DESKTOP_VIEWPORT, TABLET_VIEWPORT]);
  }
});

test('console dialogs, search and boundary editor', async ({ openConsole, consoleUrl }) => {
  const { job } = await createJobInStatus('paid');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  await pressButton(page, 'Refund…');
  await page.getByLabel('Amount').fill('20');
  await page.keyboard.press('Enter');
  await captureConsole(page, 'refund');
  await pressButton(page, 'Go back');

  await pressButton(page, 'Pickup photo 1');
  await captureConsole(page, 'photo-viewer');
  await pressButton(page, 'Close');

  await page.getByRole('combobox', { name: /^Search/ }).fill('dana');
  await expect(page.getByRole('option').nth(1)).toBeVisible();
  await captureConsole(page, 'search');

  await page.goto(`${consoleUrl}/service-areas`);
  await pressButton(page, 'Edit boundary');
  await waitUntilLoaded(page);
  await captureConsole(page, 'boundary-editor');
  await uploadBoundary(page, JSON.stringify(SOUTHERN_BOUNDARY));
  await expect(page.getByRole('button', { name: 'Save boundary…' })).toBeEnabled();
  await waitUntilLoaded(page);
  await captureConsole(page, 'boundary-upload');
});

test('console states', async ({ openConsole, consoleUrl }) => {
  const signInPage = await openConsole(null);
  await waitUntilLoaded(signInPage);
  await captureConsole(signInPage, 'sign-in');
  await signInPage.getByLabel('Email or phone').fill('olive@longbed.example');
  await pressButton(signInPage, 'Send code');
  await expect(signInPage.getByLabel('6-digit code')).toBeVisible();
  await captureConsole(signInPage, 'sign-in-code');

  const page = await openConsole(await createAgent(), '/jobs');
  for (const consolePage of LIST_PAGES) {
    await stubPageData(page, consolePage, EMPTY_RESPONSE);
    await page.goto(consoleUrl + consolePage.path);
    await waitUntilLoaded(page);
    await captureConsole(page, `${consolePage.name}-empty`);
  }
  const [jobsPage] = LIST_PAGES;
  await stubPageData(page, jobsPage);
  await page.goto(consoleUrl + jobsPage.path);
  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();
  await captureConsole(page, 'jobs-loading');
  await stubPageData(page, jobsPage, UNAVAILABLE_RESPONSE);
  await page.reload();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'jobs-error');
});

test('tracking page', async ({ openContext, consoleUrl: _consoleUrl }) => {
  const page = await (await openContext()).newPage();
  async function captureWhenShown(headline: RegExp, name: string) {
    await expect(page.getByRole('heading')).toHaveText(headline);
    await captureScreen(page, `tracking-page/${name}`);
  }

  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  await page.goto(await shareJob(customer, job.id));
  await captureWhenShown(/to the pickup/, 'on-the-way');
  await startJob(driver, job);
  await captureWhenShown(/to the drop-off/, 'loaded');
  await completeJob(driver, job);
  await captureWhenShown(/no longer active/, 'expired');

  await page.goto(await shareJob(customer, (await bookJob(customer)).id));
  await captureWhenShown(/Finding a driver/, 'searching');
});
