import {
  bookJob,
  createJobInStatus,
  createUser,
  expect,
  fastForwardJob,
  goOnline,
  offsetNorth,
  test,
  waitForJobStatus,
  type JobOptions,
} from '../support';
import { createApplicant, createSupportThread, postMessage } from '../support/account-app';
import { createAgent, waitUntilLoaded } from '../support/console';
import { createConsolePages, createRenewingDriver, fetchLatestPayoutId } from '../support/console-records';
import { captureConsole, createLongNamedUsers, LONG_NAME } from '../support/console-screenshots';
import { createUnpaidJob, PAYOUT_FAILING_ACCOUNT, runPayout, setBankAccount } from '../support/money-app';

const LONG_JOB: JobOptions = {
  itemDescription: 'Antique walnut armoire with mirrored doors, two drawers and a detachable crown, plus a floor lamp',
  note: 'The freight elevator is behind the loading dock. Ask the front desk for the key, and mind the low pipe.',
  sizeTier: 'extra_large',
  stopDetails: {
    label: '2700 Martin Luther King Junior Avenue Southeast, Saint Elizabeths East Campus',
    unit: 'Penthouse 12B',
    floor: 12,
    hasElevator: true,
    contactName: LONG_NAME,
    contactPhone: '2025550177',
  },
};

/** Creates a live job with long text and one of each record that needs attention. Returns their paths by name. */
async function createProblemPages(agent) {
  const unpaid = await createUnpaidJob();
  await setBankAccount(unpaid.driver, PAYOUT_FAILING_ACCOUNT);
  await runPayout(unpaid.driver, 'failed');
  const reason = 'You accepted a haul and didn’t show up. Contact support to drive again.';
  await agent.http.post(`/ops/drivers/${unpaid.driver.user.id}/suspend`, { reason });

  const { customer, driver, job } = await createJobInStatus('en_route_pickup', {
    ...LONG_JOB,
    ...(await createLongNamedUsers()),
  });
  await postMessage(driver, `/jobs/${job.id}`, 'On my way. Is there somewhere to park?');
  await postMessage(customer, `/jobs/${job.id}`, 'Yes, the alley is free.');
  await fastForwardJob(job.id, 600);
  const threadId = await createSupportThread(customer, { jobId: job.id, body: LONG_JOB.note });

  const unmatchedJob = await bookJob(customer, { itemDescription: 'Gas grill' });
  await fastForwardJob(unmatchedJob.id, 900);
  await waitForJobStatus(customer, unmatchedJob.id, 'unmatched');
  await goOnline(await createUser('driver', { displayName: 'Luis Ortega' }), offsetNorth(job.pickup, 5000));

  const applicant = await createApplicant({
    legalName: LONG_NAME,
    truckMake: 'Chevrolet',
    truckModel: 'Silverado 2500HD High Country',
  });
  await applicant.http.patch('/me', { displayName: LONG_NAME });
  return {
    'job-live': `/jobs/${job.id}`,
    'job-unmatched': `/jobs/${unmatchedJob.id}`,
    'job-payment-failed': `/jobs/${unpaid.job.id}`,
    'thread-long-text': `/support/${threadId}`,
    'application-long-text': `/applications/${applicant.user.id}`,
    'driver-suspended': `/drivers/${unpaid.driver.user.id}`,
    'driver-renewal': `/drivers/${(await createRenewingDriver()).driver.user.id}`,
    'payout-failed': `/payouts/${await fetchLatestPayoutId(unpaid.driver)}`,
  };
}

test('console pages', async ({ openConsole, consoleUrl }) => {
  const agent = await createAgent();
  const pagePaths = (await createConsolePages(agent)).map(({ name, path }) => [name, path]);
  const problemPaths = Object.entries(await createProblemPages(agent));
  const page = await openConsole(agent);

  for (const [name, path] of [...pagePaths, ...problemPaths]) {
    await page.goto(consoleUrl + path);
    await waitUntilLoaded(page);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await captureConsole(page, name, { isTall: ['overview', 'job', 'job-live'].includes(name) });
  }
});
