import { randomUUID } from 'node:crypto';

import { formatMoney, formatPrice } from '@longbed/shared';

import { createJobInStatus, createUser, expect, test } from '../support';
import {
  createUnpaidJob,
  fillBankDetails,
  fillCard,
  getGatewayTotals,
  getFirstExactText,
  openMenuRow,
  PAYOUT_FAILING_ACCOUNT,
  runPayout,
  setBankAccount,
} from '../support/money-app';

test('acceptance 8: a $60 job with a $10 tip shows $61 in the driver’s earnings', async ({ openApp }) => {
  // A Large item that moves one block costs the $25 base and the $35 surcharge.
  const { customer, driver, job } = await createJobInStatus('paid', { sizeTier: 'large', dropoff: '1000 5th St NE' });
  expect(job.fareCents).toBe(6000);
  const { page: driverPage } = await openApp(driver, { path: '/earnings' });
  await expect(driverPage.getByRole('button', { name: /Next payout.*\$51\.00/i })).toBeVisible();
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('radio', { name: /Other/ }).click();
  await page.getByLabel('Tip amount').fill('10');
  await page.getByRole('button', { name: 'Send $10.00 tip and rating' }).click();

  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await expect(getFirstExactText(page, '$70.00')).toBeVisible();
  await expect(getFirstExactText(page, 'You rated Dana')).toBeVisible();
  await expect(getFirstExactText(driverPage, '+$61.00')).toBeVisible();
  expect(await getGatewayTotals(customer)).toMatchObject({ capturedCents: 7000, heldCents: 0 });
});

test('a failed capture is settled from Home with a new card', async ({ openApp }) => {
  const { customer, job } = await createUnpaidJob();
  const { page } = await openApp(customer);

  await page.getByRole('button', { name: 'Pay now' }).click();
  await page.getByRole('button', { name: `Pay ${formatPrice(job.fareCents)}` }).click();
  await expect(page.getByText('That card was declined.')).toBeVisible();
  await page.getByRole('button', { name: 'Add a card' }).click();
  await fillCard(page);
  await page.getByRole('button', { name: 'Save card' }).click();
  await page.getByRole('button', { name: `Pay ${formatPrice(job.fareCents)}` }).click();

  await expect(page.getByText('Your payment didn’t go through')).toBeHidden();
  expect((await customer.http.get(`/jobs/${job.id}`)).data.status).toBe('paid');
  expect(await getGatewayTotals(customer)).toMatchObject({ capturedCents: job.fareCents, heldCents: 0 });
});

test('a rating made offline is sent when the connection returns', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid');
  const phone = await openApp(customer, { path: `/jobs/${job.id}` });
  await phone.page.getByRole('radio', { name: '4 stars' }).click();

  await phone.setDevice({ isConnected: false });
  await phone.page.getByRole('button', { name: 'Send rating' }).click();
  await expect(getFirstExactText(phone.page, 'You rated Dana')).toBeVisible();
  await phone.setDevice({ isConnected: true });

  await expect.poll(async () => (await customer.http.get(`/jobs/${job.id}`)).data.driver.ratingAverage).toBe(4);
});

test('Home leads to Complete & Pay of a haul that was delivered while the app was closed', async ({ openApp }) => {
  const { customer } = await createJobInStatus('paid');
  const { page } = await openApp(customer);

  await page.getByRole('button', { name: /Your haul has arrived/ }).click();

  await expect(getFirstExactText(page, 'How did Dana do?')).toBeVisible();
});

test('the error of a custom tip is in view on the smallest phone', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid');
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('radio', { name: /Other/ }).click();
  await page.getByLabel('Tip amount').fill('250');

  await page.getByRole('button', { name: 'Send tip' }).click();

  await expect(getFirstExactText(page, 'The most you can tip is $200.')).toBeInViewport();
});

test('History opens a receipt that shows a refund as it happens', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid');
  const agent = await createUser('ops');
  const { page } = await openApp(customer);
  await openMenuRow(page, 'History');
  await page.getByRole('button', { name: /Oak dresser.*Paid/ }).click();
  await expect(getFirstExactText(page, 'Paid with')).toBeVisible();

  await agent.http.post(`/ops/jobs/${job.id}/refunds`, { id: randomUUID(), amountCents: 1500, reason: 'Late' });

  await expect(getFirstExactText(page, '−$15.00')).toBeVisible();
  await expect(getFirstExactText(page, formatMoney(job.fareCents - 1500))).toBeVisible();
});

test('a card is added, made the default and removed', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  const newCard = page.getByRole('button', { name: /Mastercard ···· 4444/ });
  await openMenuRow(page, 'Payment methods');

  await page.getByRole('button', { name: 'Add a card' }).click();
  await fillCard(page);
  await page.getByRole('button', { name: 'Save card' }).click();
  await newCard.click();
  await page.getByRole('button', { name: 'Make default' }).click();
  await expect(newCard).toContainText('Default');
  await newCard.click();
  await page.getByRole('button', { name: 'Remove card' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByRole('button', { name: /Visa ···· 4242/ })).toContainText('Default');
  await expect(newCard).toBeHidden();
});

test('a failed payout is sent again once the bank details change', async ({ openApp }) => {
  const { driver, job } = await createJobInStatus('paid');
  await setBankAccount(driver, PAYOUT_FAILING_ACCOUNT);
  await runPayout(driver, 'failed');
  const { page } = await openApp(driver, { path: '/earnings' });

  await page.getByRole('button', { name: 'Update' }).click();
  await fillBankDetails(page);
  await page.getByRole('button', { name: 'Save bank details' }).click();

  await expect(page.getByRole('button', { name: /Sent/ })).toContainText(formatMoney(job.driverShareCents));
  expect((await getGatewayTotals(driver)).paidOutCents).toBe(job.driverShareCents);
});
