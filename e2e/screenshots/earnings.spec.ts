import { createJobInStatus, createUser, test } from '../support';
import { pressButton } from '../support/account-app';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';
import { createSecondSession } from '../support/driver-app';
import { captureWithKeyboard } from '../support/keyboard';
import { fillBankDetails, PAYOUT_FAILING_ACCOUNT, runPayout, setBankAccount } from '../support/money-app';

const LONG_DESCRIPTION = 'Mid-century walnut sideboard with glass doors, plus two matching bookcases and a lamp';
const WEEK_URL = '**/driver/earnings/week*';

test('earnings and payouts', async ({ openApp }) => {
  const driver = await createUser('driver', { displayName: 'Dana Brooks' });
  // In the session that works the jobs, each one would open above Earnings.
  const phone = await openApp(await createSecondSession(driver), { path: '/earnings' });
  const { page } = phone;
  await captureWhenShown(page, 'earnings/earnings-empty', /No hauls yet/);

  await createJobInStatus('paid', { driver, itemDescription: LONG_DESCRIPTION, sizeTier: 'extra_large' });
  const { customer, job } = await createJobInStatus('paid', { driver, itemDescription: 'Gas grill' });
  await customer.http.post(`/jobs/${job.id}/tip`, { amountCents: 960 });
  await captureWhenShown(page, 'earnings/earnings', /includes \$9\.60 tip/);

  await setBankAccount(driver, PAYOUT_FAILING_ACCOUNT);
  await runPayout(driver, 'failed');
  await captureWhenShown(page, 'earnings/earnings-failed-payout', /We couldn’t send/);

  await pressButton(page, /Failed/);
  await captureWhenShown(page, 'earnings/payout-failed', 'In this payout');

  await pressButton(page, 'Update');
  await captureWhenShown(page, 'earnings/bank-details', 'Use a different account');

  await setBankAccount(driver, '000123456789');
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'earnings/payout', /^Sent$/);

  await pressButton(page, 'Back');
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'earnings/earnings-offline', /You’re offline/);
});

test('earnings over several days, and an earlier week that fails to load', async ({ openApp }) => {
  const { driver } = await createJobInStatus('paid');
  const week = { ...(await driver.http.get('/driver/earnings/week')).data, hasEarlierEarnings: true };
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
      page.route(WEEK_URL, async (route) => route.fulfill({ response: await route.fetch(), json: week })),
  });
  await captureWhenShown(page, 'earnings/earnings-week', 'Fare share');

  await page.route(WEEK_URL, (route) => route.abort());
  await pressButton(page, 'Previous week');
  await captureWhenShown(page, 'earnings/earnings-week-error', /can’t reach Longbed/);
});

test('earnings while loading', async ({ openApp }) => {
  // The first load must fail too, or the app would show its stored cache.
  const { page } = await openApp(await createUser('driver'), {
    beforeLoad: (page) => page.route('**/driver/earnings', (route) => route.abort()),
  });
  await captureLoadStates(page, 'earnings/earnings', '**/driver/earnings', () => page.goto('/earnings'));
});

test('a payout while loading', async ({ openApp }) => {
  const { page } = await openApp(await createUser('driver'), { path: '/earnings' });
  await captureLoadStates(page, 'earnings/payout', '**/driver/payouts/*', () => page.goto('/payouts/payout-1'));
});

test('bank details with errors', async ({ openApp }) => {
  const phone = await openApp(await createUser('driver'), { path: '/bank-details' });
  const { page } = phone;
  await pressButton(page, 'Save bank details');
  await captureWhenShown(page, 'earnings/bank-details-errors', 'A routing number has 9 digits.');

  await fillBankDetails(page);
  await captureWithKeyboard(page.getByLabel('Account number'), 'earnings/bank-details-keyboard');

  await phone.setDevice({ isConnected: false });
  await pressButton(page, 'Save bank details');
  await captureWhenShown(page, 'earnings/bank-details-offline', /can’t reach/);
});
