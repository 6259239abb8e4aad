import type { Page } from '@playwright/test';

import { captureScreen, createJobInStatus, createUser, expect, test, uploadPhoto } from '../support';
import {
  addPhoto,
  approveApplicant,
  chooseDate,
  createApplicant,
  createSupportThread,
  fillInsuranceStep,
  fillPayoutStep,
  fillPersonStep,
  fillTruckFields,
  getField,
  getRelativeDate,
  postMessage,
  pressButton,
  sendChatMessage,
} from '../support/account-app';

async function capture(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}

test('the application form', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { path: '/apply', cameraSubject: 'document' });
  await capture(page, 'apply/introduction', 'Put your pickup to work');

  await pressButton(page, 'Start application');
  await fillPersonStep(page, getRelativeDate({ years: -20 }));
  await pressButton(page, 'Continue');
  await capture(page, 'apply/underage', /must be 21 or older/);

  await chooseDate(page, 'Date of birth', '1990-05-17');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await pressButton(page, 'Continue');
  await capture(page, 'apply/truck-errors', 'Add a photo to continue.');

  await fillTruckFields(page);
  await addPhoto(page);
  await pressButton(page, 'Continue');
  await capture(page, 'apply/insurance-empty', 'Step 3 of 4');

  await fillInsuranceStep(page);
  await capture(page, 'apply/insurance', 'Step 3 of 4');

  await pressButton(page, 'Continue');
  await fillPayoutStep(page);
  await capture(page, 'apply/payouts', 'Step 4 of 4');

  await pressButton(page, 'Submit application');
  await capture(page, 'apply/submitted', 'We’re reviewing your application');
});

test('the decisions about a driver', async ({ openApp }) => {
  const agent = await createUser('ops');
  const rejectedApplicant = await createApplicant();
  const reason = 'The expiry date on your insurance card is cut off. Please send a photo of the whole card.';
  await agent.http.post(`/ops/drivers/${rejectedApplicant.user.id}/reject`, { reason });
  await capture((await openApp(rejectedApplicant, { path: '/apply' })).page, 'apply/rejected', reason);

  const driver = await createApplicant({ insuranceExpiresOn: getRelativeDate({ days: 9 }) });
  await approveApplicant(agent, driver);
  const { page } = await openApp(driver, { path: '/apply' });
  await capture(page, 'apply/approved-expiring', 'Your insurance expires soon');

  await pressButton(page, 'Update insurance');
  await capture(page, 'apply/renewal', 'Send for review');

  await fillInsuranceStep(page);
  await pressButton(page, 'Send for review');
  await agent.http.post(`/ops/drivers/${driver.user.id}/suspend`, { reason: 'We’re looking into a damage report.' });
  await capture(page, 'apply/suspended', 'Your driving is paused');
});

test('job chat', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  const path = `/jobs/${job.id}`;
  const phone = await openApp(driver, { path: `${path}/chat` });
  await capture(phone.page, 'chat/empty', 'No messages yet');

  await pressButton(phone.page, 'On my way');
  await expect(phone.page.getByText(/^\d+:\d\d\s[AP]M$/)).toBeVisible();
  const photoId = await uploadPhoto(customer, '/photos', { purpose: 'message' });
  await postMessage(customer, path, 'Great! Park in the alley behind the building, by the loading dock.');
  await postMessage(customer, path, 'It’s this one', [photoId]);
  await capture(phone.page, 'chat/driver', 'It’s this one');

  const refusal = { status: 409, json: { code: 'chat_closed' }, headers: { 'Access-Control-Allow-Origin': '*' } };
  await phone.page.route(`**${path}/messages`, (route) => route.fulfill(refusal), { times: 1 });
  await sendChatMessage(phone.page, 'Thanks!');
  await capture(phone.page, 'chat/not-sent', /Not sent/);

  await pressButton(phone.page, 'Remove');
  await phone.setDevice({ isConnected: false });
  await sendChatMessage(phone.page, 'Got it, two minutes');
  await capture(phone.page, 'chat/offline', 'Sends when you’re back online');
});

test('support', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid', { itemDescription: 'Three-seat couch', sizeTier: 'large' });
  const agent = await createUser('ops', { displayName: 'Olive Park' });
  const { page } = await openApp(customer, { path: '/support' });
  await capture(page, 'support/empty', 'How can we help?');

  const closedId = await createSupportThread(customer, { topic: 'payment', body: 'Can I get an invoice by email?' });
  await agent.http.post(`/ops/threads/${closedId}/close`);
  const body = 'One leg is scuffed. Was it like that at pickup?';
  const threadId = await createSupportThread(customer, { topic: 'damage', jobId: job.id, body });
  await postMessage(agent, `/ops/threads/${threadId}`, 'Sorry about that. I’m checking the pickup photos now.');
  await capture(page, 'support/list', /Sorry about that/);

  await pressButton(page, /Damaged item/);
  await capture(page, 'support/thread', body);

  await pressButton(page, 'Back');
  await pressButton(page, /Payments/);
  await capture(page, 'support/closed', /Reply to reopen it/);

  await page.goto(`/jobs/${job.id}/chat`);
  await pressButton(page, 'Contact support');
  await pressButton(page, /Damaged item/);
  await pressButton(page, 'Send message');
  await capture(page, 'support/new-thread', 'Tell us what happened.');
});

test('the profile', async ({ openApp }) => {
  const customer = await createUser('customer', { displayName: 'Maximiliana Featherstonehaugh-Okafor' });
  await createJobInStatus('en_route_pickup', { customer });
  const { page } = await openApp(customer, { path: '/profile' });
  await capture(page, 'account/profile', 'Your details');

  await pressButton(page, /Phone/);
  await getField(page, 'Phone number').fill('202 555');
  await pressButton(page, 'Send code');
  await capture(page, 'account/link-phone', 'Enter a US phone number.');

  await pressButton(page, 'Back');
  await pressButton(page, /Terms and data credits/);
  await capture(page, 'account/terms', 'Cargo only');

  await pressButton(page, 'Back');
  await pressButton(page, /Delete account/);
  await capture(page, 'account/delete-blocked', 'Not just yet');
});

test('account deletion', async ({ openApp }) => {
  const { driver } = await createJobInStatus('paid');
  const { page } = await openApp(driver, { path: '/profile' });
  await pressButton(page, /Delete account/);
  await capture(page, 'account/delete', 'What stays');

  await pressButton(page, 'Delete my account');
  await capture(page, 'account/delete-confirmation', 'Delete your account?');
});
