import { acceptJob, bookJob, createJobInStatus, createUser, expect, getJob, test } from '../support';
import { createAgent, openDialog, submitDialog } from '../support/console';
import { createLateStartedJob } from '../support/console-records';
import { createUnpaidJob, getGatewayTotals } from '../support/money-app';

function createGate() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

test('a partial refund shows on the customer’s receipt', async ({ openApp, openConsole }) => {
  const { customer, job } = await createJobInStatus('paid');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  await submitDialog(page, 'Refund…', { Amount: '12.5', Reason: 'Scuffed corner' }, 'Refund $12.50');

  await expect(page.getByRole('list', { name: 'Transactions' })).toContainText('−$12.50');
  const phone = await openApp(customer, { path: `/receipts/${job.id}` });
  await expect(phone.page.getByText('−$12.50')).toBeVisible();
});

test('two agents who refund at once cannot exceed the capture', async ({ openConsole }) => {
  const { customer, job } = await createJobInStatus('paid');
  const pages = [
    await openConsole(await createAgent(), `/jobs/${job.id}`),
    await openConsole(await createAgent(), `/jobs/${job.id}`),
  ];
  const { promise: bothSubmitted, resolve: releaseRequests } = createGate();
  let requestCount = 0;
  for (const page of pages) {
    await page.route('**/refunds', async (route) => {
      if (++requestCount === pages.length) releaseRequests();
      await bothSubmitted;
      await route.continue();
    });
    await page.getByRole('button', { name: 'Refund…' }).click();
    await page.getByRole('button', { name: 'Use the full amount' }).click();
    await page.getByLabel('Reason').fill('Damaged');
  }

  const statuses = await Promise.all(
    pages.map(async (page) => {
      const response = page.waitForResponse('**/refunds');
      await page.getByRole('button', { name: /^Refund \$/ }).click();
      return (await response).status();
    }),
  );

  expect([...statuses].sort()).toEqual([200, 409]);
  await expect(pages[statuses.indexOf(409)].getByText('That’s more than is left to refund.')).toBeVisible();
  expect((await getGatewayTotals(customer)).refundedCents).toBe(job.fareCents);
});

test('a refund whose response is lost is sent once from a reopened dialog', async ({ openConsole }) => {
  const { customer, job } = await createJobInStatus('paid');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);
  await page.route('**/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openDialog(page, 'Refund…', { Amount: '5', Reason: 'Late' });
  await page.getByRole('button', { name: 'Refund $5.00' }).click();
  await expect(page.getByRole('dialog')).toContainText('We can’t reach the server');
  await page.getByRole('button', { name: 'Go back' }).click();

  await submitDialog(page, 'Refund…', { Amount: '5', Reason: 'Late' }, 'Refund $5.00');

  await expect(page.getByText('Refund sent')).toBeVisible();
  expect((await getGatewayTotals(customer)).refundedCents).toBe(500);
});

test('a refund above the capture is refused beside its field', async ({ openConsole }) => {
  const { job } = await createJobInStatus('paid');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);
  await page.getByRole('button', { name: 'Refund…' }).click();

  await page.getByLabel('Amount').fill('9,000');
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Amount')).toHaveAccessibleDescription(/^Enter at most \$\d+\.00\.$/);
});

test('a deduction lowers the driver’s pay and is audited', async ({ openConsole }) => {
  const { job } = await createJobInStatus('paid');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);
  await page.getByRole('button', { name: 'Adjust driver pay…' }).click();
  await page.getByLabel('Change').selectOption('deduct');
  await page.getByLabel('Amount').fill('5');
  await page.getByLabel('Reason').fill('Unstrapped load');

  await page.getByRole('button', { name: 'Deduct $5.00' }).click();
  await page.getByRole('region', { name: 'Booking' }).getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('row', { name: /Adjust driver pay.*Unstrapped load.*Amount −\$5\.00/ })).toBeVisible();
});

test('a failed charge is written off', async ({ openConsole }) => {
  const { customer, job } = await createUnpaidJob();
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  await submitDialog(page, 'Write off…', { Reason: 'Goodwill' }, `Write off $${job.fareCents / 100}.00`);

  expect((await getJob(customer, job.id)).paymentStatus).toBe('written_off');
});

test('a loaded job is completed at the agent’s price', async ({ openConsole }) => {
  const { customer, job } = await createJobInStatus('loaded');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  const fields = { 'Charge the customer': '40', 'Pay the driver': '34', Reason: 'The driver’s phone died' };
  await submitDialog(page, 'Complete…', fields, 'Complete: charge $40.00, pay driver $34.00');

  await expect(page.getByText('Completed by Olive Park')).toBeVisible();
  expect((await getJob(customer, job.id)).chargeCents).toBe(4000);
});

test('a job with a driver is cancelled at the amounts on the button', async ({ openConsole }) => {
  const { customer, job } = await createJobInStatus('loaded');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  const fields = { 'Charge the customer': '10', 'Pay the driver': '8.5', Reason: 'Breakdown' };
  await submitDialog(page, 'Cancel job…', fields, 'Cancel: charge $10.00, pay driver $8.50');

  expect(await getJob(customer, job.id)).toMatchObject({ status: 'cancelled', chargeCents: 1000 });
});

test('a haul that was loaded after its cancellation is settled', async ({ openConsole }) => {
  const { job } = await createLateStartedJob();
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);
  await expect(page.getByText('Captured', { exact: true })).toBeVisible();

  const fields = { 'Total charge': '30', 'Add to the driver’s pay': '17', Reason: 'Hauled it anyway' };
  await submitDialog(page, 'Settle…', fields, 'Settle: $30.00 in total, driver +$17.00');

  await expect(page.getByRole('region', { name: 'Money' })).toContainText('Driver earned$25.50');
});

test('a pay adjustment defaults to the job’s latest driver', async ({ openConsole }) => {
  const agent = await createAgent();
  const { job } = await createJobInStatus('en_route_pickup', {
    driver: await createUser('driver', { displayName: 'Walt Jennings' }),
  });
  await agent.http.post(`/ops/jobs/${job.id}/replace-driver`, { reason: 'Not moving' });
  const secondDriver = await createUser('driver', { displayName: 'Andre Wallace' });
  await acceptJob(secondDriver, job);
  const page = await openConsole(agent, `/jobs/${job.id}`);

  const dialog = await openDialog(page, 'Adjust driver pay…');

  await expect(dialog.getByRole('combobox', { name: 'Driver' })).toHaveValue(secondDriver.user.id);
});

test('a driver is replaced, and the search is then cancelled free', async ({ openConsole }) => {
  const { customer, job } = await createJobInStatus('en_route_pickup');
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  await submitDialog(page, 'Replace driver…', { Reason: 'Not moving' }, 'Replace driver');
  await expect(page.getByText('Driver replaced by Olive Park')).toBeVisible();
  await submitDialog(page, 'Cancel job…', { Reason: 'Asked by phone' }, 'Cancel at no charge');

  expect(await getJob(customer, job.id)).toMatchObject({ status: 'cancelled', chargeCents: 0 });
});

test('a new booking appears on the overview without a reload', async ({ openConsole }) => {
  const page = await openConsole(await createAgent());
  await expect(page.getByText('No job is under way.')).toBeVisible();

  await createJobInStatus('en_route_pickup', { itemDescription: 'Upright piano' });

  await expect(page.getByRole('row', { name: /Upright piano.*On the way/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Dana Brooks · on a job' })).toBeVisible();
});

test('the jobs list keeps its search and page in the URL', async ({ openConsole }) => {
  const customer = await createUser('customer');
  for (let index = 1; index <= 26; index++) await bookJob(customer, { itemDescription: `Paged crate ${index}` });
  const page = await openConsole(await createAgent(), '/jobs');

  await page.getByLabel('Filter jobs').fill('paged crate');
  await expect(page).toHaveURL(/q=paged\+crate/);
  await expect(async () => {
    await page.getByRole('button', { name: 'Next' }).click();
    await expect(page).toHaveURL(/cursor=/, { timeout: 1000 });
  }).toPass();
  await page.reload();

  await expect(page.getByRole('link', { name: /^Paged crate/ })).toHaveText([/^Paged crate 1/]);
  await page.getByRole('button', { name: 'Previous' }).click();
  await expect(page.getByRole('link', { name: /^Paged crate/ })).toHaveCount(25);
});

test('a date typed into the jobs filter is applied', async ({ openConsole }) => {
  const page = await openConsole(await createAgent(), '/jobs');

  await page.getByLabel('Booked from').pressSequentially('01152099', { delay: 100 });

  await expect(page).toHaveURL(/bookedFrom=2099-01-15/);
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByLabel('Booked from')).toHaveValue('');
});
