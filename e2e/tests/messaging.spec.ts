import { createJobInStatus, createUser, expect, test } from '../support';
import {
  addPhoto,
  createSupportThread,
  getField,
  postMessage,
  pressButton,
  sendChatMessage,
} from '../support/account-app';

test('a customer and a driver chat live, with an unread badge', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  const { page: customerPage } = await openApp(customer, { path: `/jobs/${job.id}` });
  const { page: driverPage } = await openApp(driver, { path: `/jobs/${job.id}/chat` });

  await pressButton(driverPage, 'On my way');
  await pressButton(customerPage, /, 1 unread$/);
  await expect(customerPage.getByText('On my way', { exact: true })).toBeVisible();
  await sendChatMessage(customerPage, 'The side gate is open');

  await expect(driverPage.getByText('The side gate is open')).toBeVisible();
  await expect.poll(async () => (await customer.http.get('/messages/unread')).data.jobs).toEqual({});
});

test('messages written offline survive a restart and arrive once, in order', async ({ openApp }) => {
  const { customer, driver, job } = await createJobInStatus('en_route_pickup');
  const phone = await openApp(customer, { path: `/jobs/${job.id}/chat` });
  await expect(phone.page.getByText('No messages yet')).toBeVisible();
  await phone.setDevice({ isConnected: false });

  await sendChatMessage(phone.page, 'First');
  await sendChatMessage(phone.page, 'Second');
  await expect(phone.page.getByText('Sends when you’re back online')).toBeVisible();
  await phone.restart();
  await phone.setDevice({ isConnected: true });

  const getBodies = async () => (await driver.http.get(`/jobs/${job.id}/messages`)).data.items.map(({ body }) => body);
  await expect.poll(getBodies).toEqual(['Second', 'First']);
});

test('a long chat opens at its newest message and loads earlier ones on scroll', async ({ openApp }) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'The very first message' });
  for (let index = 1; index <= 40; index++) {
    await postMessage(customer, `/support/threads/${threadId}`, `Message ${index}`);
  }
  const { page } = await openApp(customer, { path: `/support/${threadId}` });
  await expect(page.getByText('Message 40')).toBeInViewport();

  await page.getByText('Message 38').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(page.getByText('The very first message')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the newest message stays in view when the keyboard shortens the chat', async ({ openApp }) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'Hello' });
  for (let index = 1; index <= 20; index++) {
    await postMessage(customer, `/support/threads/${threadId}`, `Message ${index}`);
  }
  const { page } = await openApp(customer, { path: `/support/${threadId}` });
  await expect(page.getByText('Message 20')).toBeInViewport();

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: height - 336 });

  await expect(page.getByText('Message 20')).toBeInViewport({ ratio: 1 });
});

test('a new support thread with a photo gets a live reply', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer, { path: '/support' });

  await pressButton(page, 'New conversation');
  await getField(page, 'Your message').fill('Will this fit in a truck bed?');
  await addPhoto(page);
  await pressButton(page, 'Send message');
  await expect(getField(page, 'Message')).toBeVisible();
  const [thread] = (await customer.http.get('/support/threads')).data.items;
  await postMessage(await createUser('ops'), `/ops/threads/${thread.id}`, 'It will. Choose Large.');

  await expect(page.getByText('It will. Choose Large.').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1' })).toBeVisible();
});

test('a reply reopens a closed support thread', async ({ openApp }) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'Where is my receipt?' });
  await (await createUser('ops')).http.post(`/ops/threads/${threadId}/close`);
  const { page } = await openApp(customer, { path: `/support/${threadId}` });
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();

  await sendChatMessage(page, 'One more thing');

  await expect(page.getByText('Open', { exact: true })).toBeVisible();
});

test('the error of an empty support message is in view on the smallest phone', async ({ openApp }) => {
  const { customer, job } = await createJobInStatus('paid');
  const { page } = await openApp(customer, { path: `/jobs/${job.id}/chat` });
  await page.setViewportSize({ width: 320, height: 640 });
  await pressButton(page, 'Contact support');
  await pressButton(page, /Damaged item/);

  await pressButton(page, 'Send message');

  await expect(page.getByText('Tell us what happened.')).toBeInViewport({ ratio: 1 });
});
