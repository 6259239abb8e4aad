import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { bookJob, captureScreen, createJobInStatus, createUser, expect, fastForwardJob, test } from '../support';
import { captureLoadStates } from '../support/account-screenshots';
import {
  addCard,
  APPROVED_CARD,
  createUnpaidJob,
  fillCard,
  getVisibleText,
  openMenuRow,
  RENEWAL_FAILING_CARD,
} from '../support/money-app';

const HOUR_MS = 3_600_000;
const LONG_DESCRIPTION = 'Mid-century walnut sideboard with glass doors, plus two matching bookcases and a lamp';

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, `money/${name}`);
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('payment methods', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  const { page } = await openApp(customer);
  await openMenuRow(page, 'Payment methods');
  await captureWhenShown(page, 'No cards yet', 'cards-empty');
  await pressButton(page, 'Add a card');
  await page.getByLabel('Card number').fill('4242424242424241');
  await pressButton(page, 'Save card');
  await captureWhenShown(page, 'Enter it as MM/YY.', 'add-card-errors');
  await fillCard(page, '4242424242424242');
  await captureWhenShown(page, 'Visa', 'add-card');
  await pressButton(page, 'Save card');
  await expect(getVisibleText(page, 'Default')).toBeVisible();
  await addCard(customer, APPROVED_CARD);
  await pressButton(page, 'Back');
  await openMenuRow(page, 'Payment methods');
  await captureWhenShown(page, 'Mastercard ···· 4444', 'cards');
  await pressButton(page, /Mastercard/);
  await captureWhenShown(page, 'Remove card', 'card-actions');
});

test('Complete & Pay and the receipt', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid', { itemDescription: 'Three-seat couch', sizeTier: 'large' });
  const { page } = await openApp(customer, { path: `/receipts/${job.id}` });
  await captureWhenShown(page, 'Paid with', 'receipt');
  await pressButton(page, /Rate or tip/);
  await captureWhenShown(page, 'How did Dana do?', 'complete');
  await page.getByRole('radio', { name: /Other/ }).click();
  await page.getByLabel('Tip amount').fill('250');
  await pressButton(page, 'Send tip');
  await getVisibleText(page, 'The most you can tip is $200.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/complete-tip-error');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('radio', { name: /15%/ }).click();
  await page.getByLabel('Comment').fill('Careful with the couch, and right on time.');
  await captureWhenShown(page, 'Tip', 'complete-filled');
  await pressButton(page, /^Send/);
  await expect(getVisibleText(page, 'Tip for Dana')).toBeVisible();
  const agent = await createUser('ops');
  await agent.http.post(`/ops/jobs/${job.id}/refunds`, { id: randomUUID(), amountCents: 1500, reason: 'Scuffed leg' });
  await expect(getVisibleText(page, /^Refund/)).toBeVisible();
  await getVisibleText(page, 'Report damage').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/receipt-refunded');
});

test('failed payment', async ({ openApp }) => {
  const { customer, job } = await createUnpaidJob();
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  await captureWhenShown(page, 'Fare · not paid', 'complete-unpaid');
  await pressButton(page, 'Pay now');
  await pressButton(page, /^Pay \$/);
  await captureWhenShown(page, /That card was declined/, 'pay-declined');
  await pressButton(page, 'Add a card');
  await captureWhenShown(page, 'Save card', 'pay-add-card');
  const home = await openApp(customer);
  await captureWhenShown(home.page, 'Pay now', 'home-unpaid');
});

test('declined renewal', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  await addCard(customer, RENEWAL_FAILING_CARD);
  const slotTimeMs = (Math.floor(Date.now() / HOUR_MS) + 48) * HOUR_MS;
  const job = await bookJob(customer, { scheduledFor: new Date(slotTimeMs).toISOString() });
  await fastForwardJob(job.id, 43 * 3600);
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  // The worker looks for due renewals every 30 s.
  await expect(getVisibleText(page, 'Your card was declined')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'money/renewal-declined');
  await pressButton(page, 'Update');
  await captureWhenShown(page, 'Choose a card', 'renewal-choose-card');
});

test('History', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  await openMenuRow(page, 'History');
  await captureWhenShown(page, 'No hauls yet', 'history-empty');
  await createJobInStatus('paid', { customer, itemDescription: LONG_DESCRIPTION, sizeTier: 'extra_large' });
  await createJobInStatus('paid', { customer, itemDescription: 'Three-seat couch', sizeTier: 'large' });
  const cancelledJob = await bookJob(customer, { itemDescription: 'Patio chairs', sizeTier: 'small' });
  await customer.http.post(`/jobs/${cancelledJob.id}/cancel`, { expectedFeeCents: 0 });
  await bookJob(customer);
  await captureWhenShown(page, 'Finding driver', 'history');
  await pressButton(page, /Patio chairs/);
  await captureWhenShown(page, 'You weren’t charged.', 'receipt-cancelled');
  await pressButton(page, 'Back');
  await page.route('**/jobs?filter=completed*', (route) => route.abort());
  await pressButton(page, 'Completed');
  await captureWhenShown(page, 'No connection', 'history-error');
  await page.route('**/jobs?filter=cancelled*', () => {});
  await page.getByRole('button', { name: 'Cancelled', exact: true }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'money/history-loading');
});

test('cards while loading', async ({ openApp }) => {
  // The first load must fail too, or the app would show its stored cache.
  const { page } = await openApp(await createUser('customer'), {
    beforeLoad: (page) => page.route('**/payment-methods', (route) => route.abort()),
  });
  await captureLoadStates(page, 'money/cards', '**/payment-methods', () => page.goto('/payment-methods'));
});

test('the receipt while loading and offline', async ({ openApp }) => {
  const { customer } = await createJobInStatus('paid', { itemDescription: 'Gas grill' });
  const phone = await openApp(customer, { path: '/history' });
  const { page } = phone;
  await captureLoadStates(page, 'money/receipt', '**/receipt', () => pressButton(page, /Gas grill/));
  await pressButton(page, 'Retry');
  await expect(getVisibleText(page, 'Paid with')).toBeVisible();
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, /You’re offline/, 'receipt-offline');
});
