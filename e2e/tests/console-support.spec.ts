import { randomUUID } from 'node:crypto';

import { createUser, expect, test } from '../support';
import { createSupportThread, getField, pressButton, sendChatMessage } from '../support/account-app';
import { attachPhoto, createAgent } from '../support/console';

async function createWaitingThread() {
  return createSupportThread(await createUser('customer'), { body: 'Hello?' });
}

test('a support reply reaches the customer live, and their answer reaches the inbox', async ({
  openApp,
  openConsole,
}) => {
  const customer = await createUser('customer');
  const threadId = await createSupportThread(customer, { body: 'Where is my receipt?' });
  const phone = await openApp(customer, { path: `/support/${threadId}` });
  await expect(phone.page.getByText('Where is my receipt?').last()).toBeVisible();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await getField(page, 'Reply').fill('It is under History.');
  await page.keyboard.press('Control+Enter');
  await expect(phone.page.getByText('It is under History.').last()).toBeVisible();
  await sendChatMessage(phone.page, 'Found it');

  await expect(page.getByRole('log')).toContainText('Found it');
});

test('a reply that fails keeps its text and is sent once on retry', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);
  await getField(page, 'Reply').fill('Hello!');
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await pressButton(page, 'Send reply');
  await expect(page.getByText('We can’t reach the server.')).toBeVisible();
  await pressButton(page, 'Send reply');

  await expect(getField(page, 'Reply')).toBeEmpty();
  await expect(page.getByRole('log').getByText('Hello!')).toHaveCount(1);
});

test('a photo over the size limit is scaled down and sent without text', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await attachPhoto(page, { width: 4000, height: 3000 });
  await pressButton(page, 'Send reply');

  await expect(page.getByRole('log').getByRole('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('a file that is no picture is refused by name', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await page
    .getByLabel('Photo files')
    .setInputFiles({ name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('notes') });

  await expect(page.getByRole('alert')).toContainText('notes.png isn’t a picture');
});

test('an unsent reply survives a reload', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);
  await getField(page, 'Reply').fill('Half a sentence');
  await attachPhoto(page);

  await page.reload();

  await expect(getField(page, 'Reply')).toHaveValue('Half a sentence');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
});

test('a thread is assigned to a colleague', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const displayName = `Noah ${randomUUID().slice(0, 8)}`;
  await createUser('ops', { displayName });
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await pressButton(page, 'Assignee: Unassigned');
  await page.getByRole('menuitemradio', { name: displayName }).click();

  await expect(page.getByRole('button', { name: `Assignee: ${displayName}` })).toBeVisible();
});

test('a closed thread is reopened as waiting', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const page = await openConsole(await createAgent(), `/support/${threadId}`);

  await pressButton(page, 'Close');
  await pressButton(page, 'Reopen');

  await expect(page.getByRole('region', { name: 'Thread' })).toContainText('Waiting');
});

test('a thread and the audit log show the area’s time in a browser elsewhere', async ({ openConsole, consoleUrl }) => {
  const threadId = await createWaitingThread();
  const agent = await createAgent();
  await agent.http.post(`/ops/threads/${threadId}/close`);
  const page = await openConsole(agent, '/', { timezoneId: 'Asia/Tokyo' });

  for (const path of [`/support/${threadId}`, `/audit-log?targetId=${threadId}`]) {
    await page.goto(consoleUrl + path);
    const time = page.locator(':is([role="log"], table) time').last();
    const date = new Date((await time.getAttribute('datetime'))!);
    await expect(time).toContainText(
      date.toLocaleString('en-US', { timeStyle: 'short', timeZone: 'America/New_York' }),
    );
    await expect(page.getByText('Times are in Eastern Time')).toBeVisible();
  }
});

test('a tablet returns from a thread to the inbox', async ({ openConsole }) => {
  const threadId = await createWaitingThread();
  const page = await openConsole(await createAgent(), `/support/${threadId}`, {
    viewport: { width: 820, height: 1100 },
  });

  await page.getByRole('link', { name: 'Inbox', exact: true }).click();

  await expect(page.getByRole('region', { name: 'Inbox' })).toBeVisible();
});
