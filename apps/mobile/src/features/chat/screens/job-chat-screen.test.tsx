import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '@/testing/adapters';
import { buildUser } from '@/testing/builders';
import { restartAdapters } from '@/testing/driver';
import { addPhoto } from '@/testing/form-actions';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { buildMessage } from '@/testing/message-builders';
import { renderScreen } from '@/testing/render';
import { emitSocketEvent } from '@/testing/socket';

import { ChatSync } from '../components/chat-sync';
import { JobChatScreen } from './job-chat-screen';

const MESSAGES_PATH = '/jobs/job-1/messages';

function SyncedChatScreen(props) {
  return (
    <>
      <JobChatScreen {...props} />
      <ChatSync />
    </>
  );
}

async function renderChat({ messages = [], adapters = createTestAdapters(), ...chat }: any = {}) {
  const defaultChat = {
    viewerRole: 'customer',
    counterpartId: 'driver-1',
    counterpartFirstName: 'Dana',
    itemDescription: 'Couch',
    isOpen: true,
  };
  httpMock.onGet('/jobs/job-1/chat').reply(200, { ...defaultChat, ...chat });
  httpMock.onGet(MESSAGES_PATH).reply(200, { items: messages, nextCursor: null });
  httpMock.onPost('/messages/read').reply(200, { jobs: {}, supportThreads: {} });
  renderScreen(SyncedChatScreen, { params: { jobId: 'job-1' }, adapters });
  await screen.findByText(messages[0]?.body ?? /^No messages/);
}

function acceptMessages() {
  httpMock.onPost(MESSAGES_PATH).reply(({ data }) => {
    const { id, body } = JSON.parse(data);
    return [200, buildMessage({ id, body, senderId: buildUser().id })];
  });
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

function emitMessage(message) {
  return emitSocketEvent({ type: 'message.new', channel: 'job', channelId: 'job-1', message });
}

it('shows a sent message once, although the socket repeats it', async () => {
  acceptMessages();
  await renderChat();
  await sendText(' Side gate ');
  await waitFor(() => expect(getSentBodies(MESSAGES_PATH)).toHaveLength(1));

  const [{ id, body }] = getSentBodies(MESSAGES_PATH) as any;
  await emitMessage(buildMessage({ id, body, senderId: buildUser().id }));

  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getAllByText('Side gate')).toHaveLength(1);
});

it('sends a driver’s quick reply with one tap', async () => {
  acceptMessages();
  await renderChat({ viewerRole: 'driver' });

  fireEvent.press(screen.getByRole('button', { name: 'On my way' }));

  await waitFor(() => expect(getSentBodies(MESSAGES_PATH)).toMatchObject([{ body: 'On my way' }]));
});

it('addresses a message to the driver on screen', async () => {
  acceptMessages();
  await renderChat();

  await sendText('The gate code is 1234');

  await waitFor(() => expect(getSentBodies(MESSAGES_PATH)).toMatchObject([{ recipientId: 'driver-1' }]));
});

it('offers no retry for a message to a replaced driver', async () => {
  httpMock.onPost(MESSAGES_PATH).reply(409, buildError('chat_recipient_changed'));
  await renderChat();

  await sendText('The gate code is 1234');

  expect(await screen.findByText('Not sent. You wrote this to your earlier driver.')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

it('keeps the current chat when a retry returns a message of the earlier one', async () => {
  httpMock.onPost(MESSAGES_PATH).reply(200, buildMessage({ id: 'old', body: 'To the first driver' }));
  await renderChat({ messages: [buildMessage({ threadId: 'thread-2', body: 'From the second driver' })] });

  await sendText('To the first driver');

  await waitFor(() => expect(getSentBodies(MESSAGES_PATH)).toHaveLength(1));
  await waitFor(() => expect(screen.queryByText('To the first driver')).toBeNull());
  expect(screen.getByText('From the second driver')).toBeOnTheScreen();
});

it('keeps a refused message on screen with the reason', async () => {
  httpMock.onPost(MESSAGES_PATH).reply(409, buildError('chat_closed'));
  await renderChat();

  await sendText('Thanks');

  expect(await screen.findByText('Not sent. This chat has ended.')).toBeOnTheScreen();
  expect(screen.getByText('Thanks')).toBeOnTheScreen();
});

it('restores the typed text when the device cannot store the message', async () => {
  const adapters = createTestAdapters();
  await renderChat({ adapters });
  adapters.storage.setItem.mockRejectedValue(new Error('disk full'));

  await sendText('Thanks');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thanks');
});

it('keeps the typed text and an attached photo after leaving the chat', async () => {
  const adapters = createTestAdapters();
  await renderChat({ adapters });
  fireEvent.changeText(screen.getByLabelText('Message'), 'This door');
  await addPhoto();
  screen.unmount();

  await renderChat({ adapters });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('This door');
  expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
  expect(adapters.files.persistedUris.size).toBe(1);
});

it('keeps an attached photo across a restart', async () => {
  const adapters = createTestAdapters();
  await renderChat({ adapters });
  await addPhoto();
  screen.unmount();

  await renderChat({ adapters: restartAdapters(adapters) });

  expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
});

it('marks a message that arrived in the background as read only on resume', async () => {
  const adapters = createTestAdapters();
  await renderChat({ adapters });
  act(() => adapters.appState.setForeground(false));
  await emitMessage(buildMessage({ id: 'incoming' }));
  await screen.findByText('Hello');
  expect(getSentBodies('/messages/read')).toEqual([]);

  act(() => adapters.appState.setForeground(true));

  await waitFor(() => expect(getSentBodies('/messages/read')).toEqual([{ lastMessageId: 'incoming' }]));
});

it('drops the earlier chat when a replacement driver writes', async () => {
  await renderChat({ messages: [buildMessage({ body: 'From the first driver' })] });
  const message = buildMessage({ id: 'new', threadId: 'thread-2', body: 'From the second driver' });
  httpMock.onGet(MESSAGES_PATH).reply(200, { items: [message], nextCursor: null });

  await emitMessage(message);

  expect(await screen.findByText('From the second driver')).toBeOnTheScreen();
  expect(screen.queryByText('From the first driver')).toBeNull();
});

it('has no composer once the chat has ended', async () => {
  await renderChat({ isOpen: false });

  expect(screen.queryByLabelText('Message')).toBeNull();
});
