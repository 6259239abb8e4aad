import type { Page } from '@playwright/test';

import { createJobInStatus, createUser, DROPOFF_ADDRESS, expect, test } from '../support';
import { createApplicant, createSupportThread, getField, pressButton } from '../support/account-app';
import {
  attachPhoto,
  createAgent,
  openDialog,
  SOUTHERN_BOUNDARY,
  submitDialog,
  uploadBoundary,
  waitUntilLoaded,
} from '../support/console';
import { createLateStartedJob, createRenewingDriver } from '../support/console-records';
import { captureConsole, createLongNamedUsers, LONG_NAME } from '../support/console-screenshots';
import { createUnpaidJob } from '../support/money-app';

async function captureDialog(page: Page, trigger: string, name: string, fields: Record<string, string> = {}) {
  await openDialog(page, trigger, fields);
  await captureConsole(page, name);
  await page.keyboard.press('Escape');
}

test('console job dialogs', async ({ openConsole, consoleUrl }) => {
  const { job: paidJob } = await createJobInStatus('paid');
  const { job: lateJob } = await createLateStartedJob();
  const { job: loadedJob } = await createJobInStatus('loaded', await createLongNamedUsers());
  const page = await openConsole(await createAgent(), `/jobs/${paidJob.id}`);

  await captureDialog(page, 'Pickup photo 1', 'photo-viewer');
  await captureDialog(page, 'Adjust driver pay…', 'dialog-adjust-pay', { Amount: '10' });
  await openDialog(page, 'Refund…', { Amount: '20' });
  await page.keyboard.press('Enter');
  await captureConsole(page, 'dialog-refund');

  await page.goto(`${consoleUrl}/jobs/${lateJob.id}`);
  await captureDialog(page, 'Settle…', 'dialog-settle', { 'Total charge': '40', 'Add to the driver’s pay': '25.50' });

  await page.goto(`${consoleUrl}/jobs/${loadedJob.id}`);
  await captureDialog(page, 'Open support thread', 'dialog-open-thread');
  await captureDialog(page, 'Complete…', 'dialog-complete');
  await captureDialog(page, 'Cancel job…', 'dialog-cancel');
});

test('console write-off', async ({ openConsole }) => {
  const { job } = await createUnpaidJob();
  const page = await openConsole(await createAgent(), `/jobs/${job.id}`);

  await captureDialog(page, 'Write off…', 'dialog-write-off');
});

test('console driver dialogs', async ({ openConsole, consoleUrl }) => {
  const applicant = await createApplicant({ legalName: LONG_NAME });
  const { driver } = await createRenewingDriver();
  const page = await openConsole(await createAgent(), `/applications/${applicant.user.id}`);

  await captureDialog(page, 'Reject…', 'dialog-reject');
  await captureDialog(page, 'Record…', 'dialog-background-check');
  await submitDialog(page, 'Record…', {}, 'Record as clear');
  await captureDialog(page, 'Approve…', 'dialog-approve');

  await page.goto(`${consoleUrl}/drivers/${driver.user.id}`);
  await captureDialog(page, 'Approve card…', 'dialog-approve-card');
  await captureDialog(page, 'Refuse…', 'dialog-refuse-card');
  await captureDialog(page, 'Suspend…', 'dialog-suspend');
  await submitDialog(page, 'Suspend…', { Reason: 'Carried a passenger' }, 'Suspend driver');
  await captureDialog(page, 'Reinstate…', 'dialog-reinstate');
});

test('console refusal of an agent’s own job', async ({ openConsole }) => {
  const agent = await createUser('ops', { displayName: 'Olive Park', hasCard: true });
  const { job } = await createJobInStatus('en_route_pickup', { customer: agent });
  const page = await openConsole(agent, `/jobs/${job.id}`);

  await openDialog(page, 'Replace driver…', { Reason: 'Not moving' });
  await pressButton(page, 'Replace driver');

  await expect(page.getByRole('alert')).toBeVisible();
  await captureConsole(page, 'dialog-not-allowed');
});

test('console reply, menus and search', async ({ openConsole }) => {
  const threadId = await createSupportThread(await createUser('customer'), { body: 'Where do I find my receipt?' });
  await createUser('ops', { displayName: LONG_NAME });
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await getField(page, 'Reply').fill('It’s under History. Here is where to tap.');
  await attachPhoto(page);
  await pressButton(page, 'Assignee: Unassigned');
  await captureConsole(page, 'thread-reply');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Account');
  await captureConsole(page, 'account-menu');
  await page.keyboard.press('Escape');

  await page.getByRole('combobox', { name: /^Search/ }).fill('alexandria');
  await expect(page.getByRole('listbox').getByRole('option').nth(1)).toBeVisible();
  await captureConsole(page, 'search');
});

test('console boundary editor', async ({ openConsole }) => {
  const page = await openConsole(await createAgent(), '/service-areas');

  await page.getByLabel('Address or store').fill(DROPOFF_ADDRESS);
  await page.getByRole('button', { name: DROPOFF_ADDRESS }).first().click();
  await captureConsole(page, 'address-check');

  await captureDialog(page, 'Deactivate…', 'dialog-deactivate-area');

  await pressButton(page, 'Edit boundary');
  await waitUntilLoaded(page);
  await captureConsole(page, 'boundary-editor');

  await uploadBoundary(page, JSON.stringify(SOUTHERN_BOUNDARY));
  await expect(page.getByRole('button', { name: 'Save boundary…' })).toBeEnabled();
  await captureDialog(page, 'Save boundary…', 'dialog-save-boundary');
  await uploadBoundary(page, '<kml>');
  await waitUntilLoaded(page);
  await captureConsole(page, 'boundary-upload');
});
