import { bookJob, createUser, expect, test } from '../support';
import {
  createAgent,
  createConsolePages,
  EMPTY_RESPONSE,
  LIST_PAGES,
  listAxeViolations,
  stubPageData,
  UNAVAILABLE_RESPONSE,
  waitUntilLoaded,
} from '../support/console';

const FOCUSABLE_SELECTOR = ':is(a[href], button, input, select, textarea):not(:disabled):visible';

test('every page passes axe in both themes', async ({ openConsole, consoleUrl }) => {
  test.slow();
  const agent = await createAgent();
  const { pages } = await createConsolePages(agent);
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
  const { pages } = await createConsolePages(agent);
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

test('Tab reaches every control of every page', async ({ openConsole, consoleUrl }) => {
  test.slow();
  const agent = await createAgent();
  const { pages } = await createConsolePages(agent);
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
