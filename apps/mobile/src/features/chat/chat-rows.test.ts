import { buildMessage } from '@/testing/message-builders';

import { buildChatRows } from './chat-rows';

function buildEntry(id: string, errorCode: string | null = null) {
  const payload = { channel: 'job', channelId: 'job-1', body: id, photos: [], createdAt: '2027-01-13T15:00:00Z' };
  return { id, kind: 'chat_message', groupId: 'chat', errorCode, payload } as const;
}

it('orders messages by time, whatever order they arrived in', () => {
  const sentMessages = [
    buildMessage({ id: 'first', sentAt: '2027-01-13T15:00:00Z' }),
    buildMessage({ id: 'second', sentAt: '2027-01-13T15:00:00.500000Z' }),
  ];

  const rows = buildChatRows({ sentMessages, queuedEntries: [], userId: 'me' });

  expect(rows.map(({ id }) => id)).toEqual(['first', 'second']);
});

it('shows a message once while it is both confirmed and still queued', () => {
  const rows = buildChatRows({
    sentMessages: [buildMessage({ id: 'a' })],
    queuedEntries: [buildEntry('a'), buildEntry('b')],
    userId: 'me',
  });

  expect(rows.map(({ id, state }) => [id, state])).toEqual([
    ['a', 'sent'],
    ['b', 'pending'],
  ]);
});

it('ends a run of messages at a pause of over two minutes', () => {
  const sentMessages = ['15:10', '15:01', '15:00'].map((time) => buildMessage({ sentAt: `2027-01-13T${time}:00Z` }));

  const rows = buildChatRows({ sentMessages, queuedEntries: [], userId: 'me' });

  expect(rows.map(({ isRunEnd }) => isRunEnd)).toEqual([false, true, true]);
});

it('labels the first message of each day', () => {
  const sentMessages = ['14T12:01', '14T12:00', '13T12:00'].map((time) =>
    buildMessage({ sentAt: `2027-01-${time}:00-05:00` }),
  );

  const rows = buildChatRows({ sentMessages, queuedEntries: [], userId: 'me' });

  expect(rows.map(({ dayLabel }) => dayLabel)).toEqual(['Wed, Jan 13', 'Thu, Jan 14', undefined]);
});

it('marks a message as blocked while an earlier one has failed', () => {
  const queuedEntries = [buildEntry('a', 'chat_closed'), buildEntry('b')];

  const rows = buildChatRows({ sentMessages: [], queuedEntries, userId: 'me' });

  expect(rows.map(({ state }) => state)).toEqual(['failed', 'blocked']);
});
