import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { createHttpClient, createUser, uploadPhoto, type TestUser } from './api';

/** Returns today, moved by whole years and days, as YYYY-MM-DD. */
export function getRelativeDate({ years = 0, days = 0 }): string {
  const date = new Date();
  date.setUTCFullYear(date.getUTCFullYear() + years, date.getUTCMonth(), date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseDate(page: Page, label: string, date: string) {
  await pressButton(page, new RegExp(`^${label},`));
  await page.getByLabel('Date', { exact: true }).fill(date);
  await pressButton(page, 'Done');
}

export async function addPhoto(page: Page) {
  await pressButton(page, 'Add a photo');
  await pressButton(page, /Take a photo/);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
}

export async function sendChatMessage(page: Page, body: string) {
  await getField(page, 'Message').fill(body);
  await pressButton(page, 'Send');
}

export async function fillPersonStep(page: Page, dateOfBirth = '1990-05-17') {
  await getField(page, 'Legal name').fill('Maya Collins');
  await chooseDate(page, 'Date of birth', dateOfBirth);
}

export async function fillTruckFields(page: Page) {
  await getField(page, 'Make').fill('Ford');
  await getField(page, 'Model').fill('F-150');
  await getField(page, 'Year').fill('2021');
  await getField(page, 'Plate').fill('GH 4821');
}

export async function fillInsuranceStep(page: Page) {
  await addPhoto(page);
  await chooseDate(page, 'Expiry date', getRelativeDate({ years: 1 }));
}

export async function fillPayoutStep(page: Page) {
  await getField(page, 'Name on the account').fill('Maya Collins');
  await getField(page, 'Routing number').fill('110000000');
  await getField(page, 'Account number').fill('000123456789');
  await page.getByRole('checkbox', { name: /background check/ }).click();
  await page.getByRole('checkbox', { name: /driver terms/ }).click();
}

/** Creates a customer whose application is submitted. */
export async function createApplicant(fields: object = {}): Promise<TestUser> {
  const applicant = await createUser('customer', { displayName: 'Maya Collins' });
  const bankAccount = { type: 'bank_account', accountNumber: '000123456789' };
  await applicant.http.post('/driver-applications', {
    legalName: 'Maya Collins',
    dateOfBirth: '1990-05-17',
    truckMake: 'Ford',
    truckModel: 'F-150',
    truckYear: 2021,
    plate: 'GH 4821',
    truckPhotoId: await uploadPhoto(applicant, '/photos', { purpose: 'truck' }),
    insurancePhotoId: await uploadPhoto(applicant, '/photos', { purpose: 'insurance' }),
    insuranceExpiresOn: getRelativeDate({ years: 1 }),
    bankToken: (await createHttpClient().post('/dev/payment-tokens', bankAccount)).data.token,
    hasConsentedToBackgroundCheck: true,
    hasAcceptedDriverTerms: true,
    ...fields,
  });
  return applicant;
}

export async function approveApplicant(agent: TestUser, applicant: TestUser) {
  await agent.http.post(`/ops/drivers/${applicant.user.id}/background-check`, { result: 'clear' });
  await agent.http.post(`/ops/drivers/${applicant.user.id}/approve`);
}

/** Posts a message to a conversation's resource, such as `/jobs/<id>` or `/ops/threads/<id>`. */
export async function postMessage(sender: TestUser, path: string, body: string, photoIds: string[] = []) {
  await sender.http.post(`${path}/messages`, { id: randomUUID(), body, photoIds });
}

export async function createSupportThread(user: TestUser, fields: object): Promise<string> {
  return (await user.http.post('/support/threads', { id: randomUUID(), topic: 'general', ...fields })).data.id;
}
