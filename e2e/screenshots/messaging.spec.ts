import { captureScreen, createJobInStatus, createUser, expect, test, uploadPhoto } from '../support';
import { createSupportThread, postMessage, pressButton, sendChatMessage } from '../support/account-app';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';

test('job chat', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  const path = `/jobs/${job.id}`;
  const phone = await openApp(driver, { path: `${path}/chat` });
  await captureWhenShown(phone.page, 'chat/empty', 'No messages yet');

  await pressButton(phone.page, 'On my way');
  await expect(phone.page.getByText(/^\d+:\d\d\s[AP]M$/)).toBeVisible();
  const photoId = await uploadPhoto(customer, '/photos', { purpose: 'message' });
  await postMessage(customer, path, 'Great! Park in the alley behind the building, by the loading dock.');
  await postMessage(customer, path, 'It’s this one', [photoId]);
  await captureWhenShown(phone.page, 'chat/driver', 'It’s this one');

  const refusal = { status: 409, json: { code: 'invalid_request' }, headers: { 'Access-Control-Allow-Origin': '*' } };
  await phone.page.route(`**${path}/messages`, (route) => route.fulfill(refusal), { times: 1 });
  await sendChatMessage(phone.page, 'Thanks!');
  await captureWhenShown(phone.page, 'chat/not-sent', /Not sent/);

  await pressButton(phone.page, 'Remove');
  await phone.setDevice({ isConnected: false });
  await sendChatMessage(phone.page, 'Got it, two minutes');
  await captureWhenShown(phone.page, 'chat/offline', 'Sends when you’re back online');
});

test('support', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid', { itemDescription: 'Three-seat couch', sizeTier: 'large' });
  const agent = await createUser('ops', { displayName: 'Olive Park' });
  const phone = await openApp(customer, { path: '/support' });
  const { page } = phone;
  await captureWhenShown(page, 'support/empty', 'How can we help?');

  const closedId = await createSupportThread(customer, { topic: 'payment', body: 'Can I get an invoice by email?' });
  await agent.http.post(`/ops/threads/${closedId}/close`);
  const body = 'One leg is scuffed. Was it like that at pickup?';
  const threadId = await createSupportThread(customer, { topic: 'damage', jobId: job.id, body });
  await postMessage(agent, `/ops/threads/${threadId}`, 'Sorry about that. I’m checking the pickup photos now.');
  await captureWhenShown(page, 'support/list', /Sorry about that/);

  await pressButton(page, /Damaged item/);
  await captureWhenShown(page, 'support/thread', body);

  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'support/thread-offline', /You’re offline/);
  await phone.setDevice({ isConnected: true });

  await pressButton(page, 'Back');
  await pressButton(page, /Payments/);
  await captureWhenShown(page, 'support/closed', /Reply to reopen it/);

  await page.goto(`/jobs/${job.id}/chat`);
  await pressButton(page, 'Contact support');
  await pressButton(page, /Damaged item/);
  await pressButton(page, 'Send message');
  await captureWhenShown(page, 'support/new-thread', 'Tell us what happened.');
});

test('job chat while loading, without the camera, and after it ends', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('paid');
  const { page } = await openApp(customer, { path: '/profile', permissions: { camera: 'denied' } });
  await captureLoadStates(page, 'chat/job', `**/jobs/${job.id}/chat`, () => page.goto(`/jobs/${job.id}/chat`));

  await pressButton(page, 'Retry');
  await expect(page.getByText('No messages yet')).toBeVisible();
  // What a keyboard leaves of the smallest phone.
  await captureScreen(page, 'chat/keyboard-open', [{ width: 320, height: 380 }]);

  await pressButton(page, 'Add a photo');
  await pressButton(page, /Take a photo/);
  await captureWhenShown(page, 'chat/camera-denied', 'Open Settings');

  await driver.http.delete('/me');
  await page.goto(`/jobs/${job.id}/chat`);
  await captureWhenShown(page, 'chat/ended', 'This chat has ended.');
});

test('support while loading', async ({ openApp }) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'Where is my receipt?' });
  const { page } = await openApp(customer, { path: '/profile' });

  await captureLoadStates(page, 'support/list', '**/support/threads*', () => page.goto('/support'));
  await captureLoadStates(page, 'support/thread', `**/threads/${threadId}`, () => page.goto(`/support/${threadId}`));
});
