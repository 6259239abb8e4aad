import { randomUUID } from 'node:crypto';

import { bookJob, createJobInStatus, createUser, expect, test } from '../support';
import { createSupportThread, postMessage } from '../support/account-app';
import {
  createAgent,
  disconnectPage,
  EMPTY_RESPONSE,
  LIST_PAGES,
  listAxeViolations,
  shareJob,
  stubPageData,
  UNAVAILABLE_RESPONSE,
  waitUntilLoaded,
} from '../support/console';
import { createConsolePages } from '../support/console-records';

const MARKUP = '<img/src=x/id=injected><b>bold</b>';
const FOCUSABLE_SELECTOR = ':is(a[href], button, input, select, textarea):not(:disabled):visible';

test('every page passes axe in both themes', async ({ openConsole, consoleUrl }) => {
  test.slow();
  const agent = await createAgent();
  const pages = await createConsolePages(agent);
  const page = await openConsole(agent);

  for (const { name, path } of pages) {
    await page.goto(consoleUrl + path);
    await waitUntilLoaded(page);
    expect.soft(await listAxeViolations(page), name).toEqual([]);
  }
});

test('sign-in, search results and a dialog pass axe', async ({ openConsole }) => {
  const signInPage = await openConsole(null);
  await waitUntilLoaded(signInPage);
  expect.soft(await listAxeViolations(signInPage)).toEqual([]);

  const driver = await createUser('driver');
  const page = await openConsole(await createAgent(), `/drivers/${driver.user.id}`);
  await page.getByRole('combobox', { name: /^Search/ }).fill(driver.user.email);
  await expect(page.getByRole('option')).toHaveCount(2);
  expect.soft(await listAxeViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Suspend…' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect.soft(await listAxeViolations(page)).toEqual([]);
});

test('every page shows a skeleton, then an error whose Retry loads it', async ({ openConsole, consoleUrl }) => {
  test.slow();
  const agent = await createAgent();
  const pages = await createConsolePages(agent);
  const page = await openConsole(agent);

  for (const consolePage of pages) {
    await stubPageData(page, consolePage);
    await page.goto(consoleUrl + consolePage.path);
    await expect(page.getByRole('main').getByRole('status', { name: 'Loading' }).first()).toBeVisible();

    await stubPageData(page, consolePage, UNAVAILABLE_RESPONSE);
    await page.reload();
    await expect(page.getByRole('alert')).toContainText('The server is briefly unavailable.');

    await page.getByRole('button', { name: 'Retry' }).focus();
    await page.unrouteAll();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await waitUntilLoaded(page);
  }
});

test('every list has an empty state', async ({ openConsole, consoleUrl }) => {
  const page = await openConsole(await createAgent(), '/jobs');

  for (const consolePage of LIST_PAGES) {
    await stubPageData(page, consolePage, EMPTY_RESPONSE);
    await page.goto(consoleUrl + consolePage.path);
    await expect(page.getByText(consolePage.emptyTitle!)).toBeVisible();
  }
});

test('a record that does not exist offers no Retry', async ({ openConsole }) => {
  const page = await openConsole(await createAgent(), `/jobs/${randomUUID()}`);

  await expect(page.getByRole('alert')).toContainText('Not found');
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
});

test('an offline page keeps its data under one notice', async ({ openConsole }) => {
  const job = await bookJob(await createUser('customer'));
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);
  await waitUntilLoaded(page);

  await disconnectPage(page);

  await expect(page.getByText('This may be out of date.')).toHaveCount(1);
  await expect(page.getByRole('list', { name: 'Stops' })).toContainText('924 5th St NE');
});

test('the overview’s figures fill their rows on a tablet', async ({ openConsole }) => {
  const page = await openConsole(await createAgent());

  await page.setViewportSize({ width: 820, height: 1100 });

  const getTop = async (label: string) => (await page.getByRole('term').filter({ hasText: label }).boundingBox())!.y;
  expect(await getTop('Drivers online')).toBe(await getTop('Delivered'));
});

test('opening a row moves the focus to the new page', async ({ openConsole }) => {
  const job = await bookJob(await createUser('customer'));
  const page = await openConsole(await createAgent(), `/jobs?q=${job.id.slice(0, 8)}`);

  await page.getByRole('link', { name: /^Oak dresser/ }).press('Enter');

  await expect(page.getByRole('main')).toBeFocused();
});

test('Tab reaches every control of every page', async ({ openConsole, consoleUrl }) => {
  test.slow();
  const agent = await createAgent();
  const pages = await createConsolePages(agent);
  const page = await openConsole(agent);

  for (const { name, path } of pages) {
    await page.goto(consoleUrl + path);
    await waitUntilLoaded(page);
    await page.evaluate(() =>
      addEventListener('focusin', ({ target }) => (target as Element).setAttribute('data-reached', '')),
    );
    const controls = page.locator(FOCUSABLE_SELECTOR);
    // A date field has four tab stops, and a scrolling region or a map has one.
    const tabCount = (await controls.count()) + 12;
    for (let index = 0; index < tabCount; index++) await page.keyboard.press('Tab');

    expect.soft(await controls.and(page.locator(':not([data-reached])')).allInnerTexts(), name).toEqual([]);
  }
});

test('a job is found and cancelled with the keyboard alone', async ({ openConsole }) => {
  const job = await bookJob(await createUser('customer'), { itemDescription: 'Harpsichord' });
  const page = await openConsole(await createAgent(), '/payouts');
  await waitUntilLoaded(page);

  await page.keyboard.press('Control+k');
  await page.keyboard.type(job.id.slice(0, 8));
  await expect(page.getByRole('option', { name: /Harpsichord/ })).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Harpsichord' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel job…' }).press('Enter');
  await page.keyboard.type('Booked twice');
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByText('Cancelled by Olive Park')).toBeVisible();
});

test('markup in a name, an item or a message shows as text', async ({ openConsole, consoleUrl }) => {
  const customer = await createUser('customer', { displayName: MARKUP });
  const driver = await createUser('driver', { displayName: MARKUP });
  const { job } = await createJobInStatus('en_route_pickup', {
    customer,
    driver,
    itemDescription: MARKUP,
    note: MARKUP,
  });
  await postMessage(customer, `/jobs/${job.id}`, MARKUP);
  const threadId = await createSupportThread(customer, { body: MARKUP, jobId: job.id });
  const page = await openConsole(await createAgent());
  const paths = ['/', '/jobs', `/jobs/${job.id}`, '/drivers', `/drivers/${driver.user.id}`, `/support/${threadId}`];

  for (const url of [...paths.map((path) => consoleUrl + path), await shareJob(customer, job.id)]) {
    await page.goto(url);
    await expect(page.getByRole('main')).toContainText(MARKUP);
    await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
    await expect(page.locator('b, img[src^="x"]')).toHaveCount(0);
  }
});
