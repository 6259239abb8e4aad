import { completeJob, createJobInStatus, expect, startJob } from '../support';
import { listAxeViolations, shareJob } from '../support/console';
import { test } from '../support/tracking-page';

const EXPIRED_TEXT = 'This link is no longer active';

test('a seller follows the haul without an account, and sees no address or surname', async ({ page }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');

  await page.goto(await shareJob(customer, job.id));

  await expect(page.getByRole('heading')).toHaveText('Dana is on the way to the pickup');
  await expect(page.getByRole('region', { name: 'Driver' })).toContainText('Ford F-150');
  expect(await page.content()).not.toMatch(/5th St|12th St|Brooks|Maya|dresser/);
  expect(await listAxeViolations(page)).toEqual([]);
  await startJob(driver, job);
  await expect(page.getByRole('heading')).toHaveText('Dana is on the way to the drop-off');
});

test('an expired link reveals nothing, even in a page that was open', async ({ page }) => {
  const { customer, driver, job } = await createJobInStatus('loaded');
  await page.goto(await shareJob(customer, job.id));
  await expect(page.getByRole('heading')).toContainText('Dana');

  await completeJob(driver, job);

  await expect(page.getByRole('heading')).toHaveText(EXPIRED_TEXT);
  expect(await page.content()).not.toMatch(/Dana|F-150|GH 4821/);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a link without its token looks like an expired one', async ({ page, consoleUrl }) => {
  await page.goto(`${consoleUrl}/track/`);

  await expect(page.getByRole('heading')).toHaveText(EXPIRED_TEXT);
});

test('the page recovers from a failed request', async ({ page }) => {
  const { customer, job } = await createJobInStatus('loaded');
  await page.route('**/shared-tracking', (route) => route.abort());
  await page.goto(await shareJob(customer, job.id));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByRole('heading')).toContainText('Dana');
});
