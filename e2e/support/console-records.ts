import { createApplicant, createSupportThread, getRelativeDate, postMessage } from './account-app';
import { createJobInStatus, createUser, startJob, uploadPhoto, type TestUser } from './api';
import { LIST_PAGES, type ConsolePage } from './console';
import { runPayout, setBankAccount } from './money-app';

/** Creates a paid and disputed haul, its payout and an application, and returns every page of the console. */
export async function createConsolePages(agent: TestUser): Promise<ConsolePage[]> {
  const stopDetails = { unit: '3C', floor: 3, hasElevator: true };
  const options = { itemDescription: 'Three-seat couch', sizeTier: 'large', itemPhotoCount: 1, stopDetails };
  const { customer, driver, job } = await createJobInStatus('paid', options);
  await setBankAccount(driver, '000123456789');
  await runPayout(driver, 'sent');
  const payoutId = await fetchLatestPayoutId(driver);
  const photoIds = [await uploadPhoto(customer, '/photos', { purpose: 'message' })];
  const body = 'One arm of the couch is torn. It wasn’t at the seller’s.';
  const threadId = await createSupportThread(customer, { topic: 'damage', jobId: job.id, body, photoIds });
  await postMessage(agent, `/ops/threads/${threadId}`, 'I’m sorry, Maya. I’m comparing the driver’s photos now.');
  await postMessage(customer, `/support/threads/${threadId}`, 'Thank you!');
  const applicantId = (await createApplicant()).user.id;

  return [
    { name: 'overview', path: '/', dataPath: '/ops/overview' },
    ...LIST_PAGES,
    { name: 'job', path: `/jobs/${job.id}`, dataPath: `/ops/jobs/${job.id}` },
    { name: 'application', path: `/applications/${applicantId}`, dataPath: `/ops/drivers/${applicantId}` },
    { name: 'driver', path: `/drivers/${driver.user.id}`, dataPath: `/ops/drivers/${driver.user.id}` },
    { name: 'thread', path: `/support/${threadId}`, dataPath: `/ops/threads/${threadId}` },
    { name: 'payout', path: `/payouts/${payoutId}`, dataPath: `/ops/payouts/${payoutId}` },
  ];
}

export async function fetchLatestPayoutId(driver: TestUser): Promise<string> {
  return (await driver.http.get('/driver/payouts')).data.items[0].id;
}

/** Creates a job that its driver loaded after the customer had cancelled it. */
export async function createLateStartedJob() {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  await customer.http.post(`/jobs/${job.id}/cancel`, { expectedFeeCents: 1000 });
  await startJob(driver, job);
  await driver.http.post('/driver/offline');
  return { customer, driver, job };
}

/** Creates a driver whose new insurance card waits for review. */
export async function createRenewingDriver() {
  const driver = await createUser('driver');
  const insuranceExpiresOn = getRelativeDate({ years: 1, days: 30 });
  const insurancePhotoId = await uploadPhoto(driver, '/photos', { purpose: 'insurance' });
  await driver.http.post('/driver-applications/me/renewal', { insurancePhotoId, insuranceExpiresOn });
  return { driver, insuranceExpiresOn };
}
