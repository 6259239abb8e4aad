import { expect, type Page } from '@playwright/test';

import { createHttpClient, createJobInStatus, completeJob, createUser, getJob, type TestUser } from './api';

/** The fake gateway decides by these numbers. */
export const APPROVED_CARD = '5555555555554444';
export const DECLINED_CARD = '4000000000000002';
export const RENEWAL_FAILING_CARD = '4000000000000267';
export const CAPTURE_FAILING_CARD = '4000000000000341';
export const PAYOUT_FAILING_ACCOUNT = '000111111116';

async function createToken(details: object): Promise<string> {
  return (await createHttpClient().post('/dev/payment-tokens', details)).data.token;
}

export async function addCard(customer: TestUser, number: string) {
  await customer.http.post('/payment-methods', { token: await createToken({ type: 'card', number }) });
}

export async function setBankAccount(driver: TestUser, accountNumber: string) {
  const token = await createToken({ type: 'bank_account', accountNumber });
  await driver.http.put('/driver/payout-account', { token });
}

/** Pays out what the driver has earned so far, and waits for the worker's outcome. */
export async function runPayout(driver: TestUser, expectedStatus: 'sent' | 'failed') {
  await createHttpClient().post(`/dev/users/${driver.user.id}/payout`);
  await expect.poll(async () => (await driver.http.get('/driver/payouts')).data.items[0]?.status).toBe(expectedStatus);
}

/** Returns what the fake gateway itself recorded for the user. */
export async function getGatewayTotals({ user }: TestUser) {
  return (await createHttpClient().get(`/dev/users/${user.id}/gateway-totals`)).data;
}

/** Delivers a job whose card then fails its capture. */
export async function createUnpaidJob() {
  const customer = await createUser('customer', { displayName: 'Maya Collins', hasCard: false });
  await addCard(customer, CAPTURE_FAILING_CARD);
  const { driver, job } = await createJobInStatus('loaded', { customer });
  await completeJob(driver, job);
  await driver.http.post('/driver/offline');
  await expect.poll(async () => (await getJob(customer, job.id)).paymentStatus).toBe('payment_failed');
  return { customer, driver, job };
}

export async function fillCard(page: Page, number = APPROVED_CARD) {
  await page.getByLabel('Card number').fill(number);
  await page.getByLabel('Expires').fill('1234');
  await page.getByLabel('Security code').fill('123');
  await page.getByLabel('Billing ZIP code').fill('20002');
}

export async function fillBankDetails(page: Page, accountNumber = '000123456789') {
  await page.getByLabel('Name on the account').fill('Dana Brooks');
  await page.getByLabel('Routing number').fill('110000000');
  await page.getByLabel('Account number').fill(accountNumber);
}

export async function openMenuRow(page: Page, name: string) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('button', { name, exact: true }).click();
}

/** Screens below the top one stay in the page, hidden. */
export function getFirstExactText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}
