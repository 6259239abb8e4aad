import { randomUUID } from 'node:crypto';

import {
  bookJob,
  captureScreen,
  createJobInStatus,
  createUser,
  expect,
  getApiUrl,
  test,
  uploadPhoto,
} from '../support';
import {
  addPhoto,
  createSupportThread,
  getField,
  postMessage,
  pressButton,
  sendChatMessage,
} from '../support/account-app';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';
import { setBankAccount } from '../support/money-app';

/** What a keyboard leaves of the smallest phone. */
const KEYBOARD_VIEWPORTS = [{ width: 320, height: 380 }];

test('job chat', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup', {
    customer: await createUser('customer', { displayName: 'Maximiliana-Alexandrina Okafor' }),
    itemDescription: 'Solid oak six-drawer dresser with a detachable mirror, and two matching nightstands',
  });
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

  await phone.setDevice({ isConnected: true });
  await addPhoto(phone.page);
  await getField(phone.page, 'Message').fill('Is this the right door? There are two on this side of the building.');
  await captureWhenShown(phone.page, 'chat/draft', 'Got it, two minutes');
  await captureScreen(phone.page, 'chat/draft-keyboard-open', { viewports: KEYBOARD_VIEWPORTS });
});

test('job chat without a driver or a haul', async ({ openApp }) => {
  const customer = await createUser('customer');
  const job = await bookJob(customer);
  const { page } = await openApp(customer, { path: `/jobs/${job.id}/chat` });
  await captureWhenShown(page, 'chat/no-driver', 'No driver yet');

  await page.goto(`/jobs/${randomUUID()}/chat`);
  await captureWhenShown(page, 'chat/not-found', /no longer on this haul/);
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
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'support/list-offline', /You’re offline/);
  await phone.setDevice({ isConnected: true });

  await pressButton(page, /Payments/);
  await captureWhenShown(page, 'support/closed', /Reply to reopen it/);

  await page.goto(`/jobs/${job.id}/chat`);
  await pressButton(page, 'Contact support');
  await pressButton(page, /Damaged item/);
  await pressButton(page, 'Send message');
  await captureWhenShown(page, 'support/new-thread-invalid', 'Tell us what happened.');

  await getField(page, 'Your message').fill(body);
  await page.route(`${getApiUrl()}/support/threads`, (route) => route.abort());
  await pressButton(page, 'Send message');
  await captureWhenShown(page, 'support/new-thread-error', /We can’t reach Longbed/);
});

test('a new support thread', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { path: '/support' });
  await pressButton(page, 'New conversation');
  await captureWhenShown(page, 'support/new-thread', 'What is it about?');

  await page.route(`${getApiUrl()}/photos`, (route) => route.abort());
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Retry photo 1' })).toBeVisible();
  await expect(page.getByText(/We can’t reach Longbed/)).toBeHidden();
  await captureWhenShown(page, 'support/new-thread-upload-failed', /A photo didn’t upload/);
});

test('job chat while loading, without the camera, and after it ends', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('paid');
  const { page } = await openApp(customer, { path: '/profile', permissions: { camera: 'denied' } });
  await captureLoadStates(page, 'chat/job', `**/jobs/${job.id}/chat`, () => page.goto(`/jobs/${job.id}/chat`));

  await pressButton(page, 'Retry');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'chat/keyboard-open', { viewports: KEYBOARD_VIEWPORTS });

  await pressButton(page, 'Add a photo');
  await captureWhenShown(page, 'chat/photo-source', 'Choose from library');

  await pressButton(page, /Take a photo/);
  await captureWhenShown(page, 'chat/camera-denied', 'Open Settings');

  await setBankAccount(driver, '000123456789');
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
