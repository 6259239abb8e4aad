import type { Page } from '@playwright/test';

import { captureScreen, createJobInStatus, createUser, expect, test } from '../support';
import { captureLoadStates } from '../support/account-screenshots';
import { getVisibleText, PAYOUT_FAILING_ACCOUNT, runPayout, setBankAccount } from '../support/money-app';

const LONG_DESCRIPTION = 'Mid-century walnut sideboard with glass doors, plus two matching bookcases and a lamp';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, `earnings/${name}`);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('Earnings and payouts', async ({ openApp }) => {
  const driver = await createUser('driver', { displayName: 'Dana Brooks' });
  const { page } = await openApp(driver, { path: '/earnings' });
  await captureWhenShown(page, /No hauls yet/, 'earnings-empty');
  await createJobInStatus('paid', { driver, itemDescription: LONG_DESCRIPTION, sizeTier: 'extra_large' });
  const { customer, job } = await createJobInStatus('paid', { driver, itemDescription: 'Gas grill' });
  await customer.http.post(`/jobs/${job.id}/tip`, { amountCents: 960 });
  await captureWhenShown(page, /includes \$9\.60 tip/, 'earnings');
  await setBankAccount(driver, PAYOUT_FAILING_ACCOUNT);
  await runPayout(driver, 'failed');
  await captureWhenShown(page, /We couldn’t send/, 'earnings-failed-payout');
  await pressButton(page, /Failed/);
  await captureWhenShown(page, 'In this payout', 'payout-failed');
  await pressButton(page, 'Update');
  await captureWhenShown(page, 'Use a different account', 'bank-details');
  await setBankAccount(driver, '000123456789');
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Sent', 'payout');
});

test('Earnings over several days', async ({ openApp }) => {
  const { driver } = await createJobInStatus('paid');
  const week = (await driver.http.get('/driver/earnings/week')).data;
  // The server dates an entry by its own clock, so the other days' earnings are added to its response.
  for (const [index, day] of week.days.entries()) {
    const tripCount = day.date === week.today ? 0 : (index * 3) % 5;
    const fareShareCents = tripCount * 4760;
    day.totalCents += fareShareCents;
    week.totals.tripCount += tripCount;
    week.totals.fareShareCents += fareShareCents;
    week.totals.totalCents += fareShareCents;
  }
  const { page } = await openApp(driver, {
    path: '/earnings',
    beforeLoad: (page) =>
      page.route('**/driver/earnings/week*', async (route) =>
        route.fulfill({ response: await route.fetch(), json: week }),
      ),
  });
  await captureWhenShown(page, 'Fare share', 'earnings-week');
});

test('earnings while loading', async ({ openApp }) => {
  // The first load must fail too, or the app would show its stored cache.
  const { page } = await openApp(await createUser('driver'), {
    beforeLoad: (page) => page.route('**/driver/earnings', (route) => route.abort()),
  });
  await captureLoadStates(page, 'earnings/earnings', '**/driver/earnings', () => page.goto('/earnings'));
});
