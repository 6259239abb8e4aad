import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { bookJob, captureScreen, createJobInStatus, createUser, expect, fastForwardJob, test } from '../support';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';
import { getFutureSlot, LONG_ADDRESS } from '../support/job-screen';
import { captureWithKeyboard } from '../support/keyboard';
import {
  addCard,
  APPROVED_CARD,
  createUnpaidJob,
  fillCard,
  getFirstExactText,
  openMenuRow,
  RENEWAL_FAILING_CARD,
} from '../support/money-app';

const LONG_DESCRIPTION = 'Mid-century walnut sideboard with glass doors, plus two matching bookcases and a lamp';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('payment methods', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  const phone = await openApp(customer);
  const { page } = phone;
  await openMenuRow(page, 'Payment methods');
  await captureWhenShown(page, 'money/cards-empty', 'No cards yet');
  await pressButton(page, 'Add a card');
  await page.getByLabel('Card number').fill('4242424242424241');
  await pressButton(page, 'Save card');
  await captureWhenShown(page, 'money/add-card-errors', 'Enter it as MM/YY.');
  await fillCard(page, '4242424242424242');
  await captureWhenShown(page, 'money/add-card', 'Visa');
  await captureWithKeyboard(page.getByLabel('Billing ZIP code'), 'money/add-card-keyboard');
  await pressButton(page, 'Save card');
  await expect(getFirstExactText(page, 'Default')).toBeVisible();
  await addCard(customer, APPROVED_CARD);
  await pressButton(page, 'Back');
  await openMenuRow(page, 'Payment methods');
  await captureWhenShown(page, 'money/cards', 'Mastercard ···· 4444');
  await pressButton(page, /Mastercard/);
  await captureWhenShown(page, 'money/card-actions', 'Remove card');
  await pressButton(page, 'Close');
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'money/cards-offline', /You’re offline/);
});

test('Complete & Pay and the receipt', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid', { itemDescription: 'Three-seat couch', sizeTier: 'large' });
  const { page } = await openApp(customer, { path: `/receipts/${job.id}` });
  await captureWhenShown(page, 'money/receipt', 'Paid with');
  await pressButton(page, /Rate or tip/);
  await captureWhenShown(page, 'money/complete', 'How did Dana do?');
  await page.getByRole('radio', { name: /Other/ }).click();
  await page.getByLabel('Tip amount').fill('250');
  await pressButton(page, 'Send tip');
  await captureWhenShown(page, 'money/complete-tip-error', 'The most you can tip is $200.');
  await captureWithKeyboard(page.getByLabel('Tip amount'), 'money/complete-keyboard');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('radio', { name: /15%/ }).click();
  await page.getByLabel('Comment').fill('Careful with the couch, and right on time.');
  await captureWhenShown(page, 'money/complete-filled', 'tip and rating');
  await pressButton(page, /^Send/);
  await expect(getFirstExactText(page, 'Tip for Dana')).toBeVisible();
  const agent = await createUser('ops');
  await agent.http.post(`/ops/jobs/${job.id}/refunds`, { id: randomUUID(), amountCents: 1500, reason: 'Scuffed leg' });
  await expect(getFirstExactText(page, /^Refund/)).toBeVisible();
  await getFirstExactText(page, 'Report damage').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/receipt-refunded');
});

test('failed payment', async ({ openApp }) => {
  const { customer, job } = await createUnpaidJob();
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  await captureWhenShown(page, 'money/complete-unpaid', 'Fare · not paid');
  await pressButton(page, 'Pay now');
  await pressButton(page, /^Pay \$/);
  await captureWhenShown(page, 'money/pay-declined', /That card was declined/);
  await pressButton(page, 'Add a card');
  await captureWhenShown(page, 'money/pay-add-card', 'Save card');
  await captureWithKeyboard(page.getByLabel('Card number'), 'money/pay-add-card-keyboard');
  const home = await openApp(customer);
  await captureWhenShown(home.page, 'money/home-unpaid', 'Pay now');
});

test('declined renewal', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  await addCard(customer, RENEWAL_FAILING_CARD);
  const job = await bookJob(customer, { scheduledFor: getFutureSlot() });
  await fastForwardJob(job.id, 44 * 3600);
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  // The worker looks for due renewals every 30 s.
  await expect(getFirstExactText(page, 'Your card was declined')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'money/renewal-declined');
  await pressButton(page, 'Update');
  await captureWhenShown(page, 'money/renewal-choose-card', 'Choose a card');
});

test('History', async ({ openApp }) => {
  const customer = await createUser('customer');
  const phone = await openApp(customer, {
    beforeLoad: (newPage) => newPage.route('**/jobs?filter=completed*', (route) => route.abort()),
  });
  const { page } = phone;
  await openMenuRow(page, 'History');
  await captureWhenShown(page, 'money/history-empty', 'No hauls yet');
  await createJobInStatus('paid', { customer, itemDescription: LONG_DESCRIPTION, sizeTier: 'extra_large' });
  await createJobInStatus('paid', { customer, itemDescription: 'Three-seat couch', sizeTier: 'large' });
  const cancelledJob = await bookJob(customer, { itemDescription: 'Patio chairs', sizeTier: 'small' });
  await customer.http.post(`/jobs/${cancelledJob.id}/cancel`, { expectedFeeCents: 0 });
  await bookJob(customer);
  await captureWhenShown(page, 'money/history', 'Finding driver');
  await pressButton(page, /Patio chairs/);
  await captureWhenShown(page, 'money/receipt-cancelled', 'You weren’t charged.');
  await pressButton(page, 'Back');
  await pressButton(page, 'Completed');
  await captureWhenShown(page, 'money/history-error', 'No connection');
  await page.route('**/jobs?filter=cancelled*', () => {});
  await page.getByRole('button', { name: 'Cancelled', exact: true }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'money/history-loading');
  await page.getByRole('button', { name: 'All', exact: true }).click();
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'money/history-offline', /You’re offline/);
});

test('cards while loading', async ({ openApp }) => {
  // The first load must fail too, or the app would show its stored cache.
  const { page } = await openApp(await createUser('customer'), {
    beforeLoad: (page) => page.route('**/payment-methods', (route) => route.abort()),
  });
  await captureLoadStates(page, 'money/cards', '**/payment-methods', () => page.goto('/payment-methods'));
});

/** Opens the app with no receipt in its cache, for a delivered job with long text. */
async function openWithoutReceipt(openApp) {
  const stopDetails = { label: LONG_ADDRESS };
  const { customer, job } = await createJobInStatus('paid', { itemDescription: LONG_DESCRIPTION, stopDetails });
  const phone = await openApp(customer, { beforeLoad: (page) => page.route('**/receipt', (route) => route.abort()) });
  return { job, phone, page: phone.page };
}

test('the receipt while loading and offline', async ({ openApp }) => {
  const { job, phone, page } = await openWithoutReceipt(openApp);
  await captureLoadStates(page, 'money/receipt', '**/receipt', () => page.goto(`/receipts/${job.id}`));
  await pressButton(page, 'Retry');
  await expect(getFirstExactText(page, 'Paid with')).toBeVisible();
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'money/receipt-offline', /You’re offline/);
});

test('Complete & Pay while loading and offline', async ({ openApp }) => {
  const { job, phone, page } = await openWithoutReceipt(openApp);
  await captureLoadStates(page, 'money/complete', '**/receipt', () => page.goto(`/jobs/${job.id}`));
  await pressButton(page, 'Retry');
  await page.getByRole('radio', { name: /15%/ }).click();
  await phone.setDevice({ isConnected: false });
  await pressButton(page, /^Send/);
  await captureWhenShown(page, 'money/complete-offline', 'We can’t reach Longbed');
});
