import { AxiosError } from 'axios';
import fc from 'fast-check';

import { createTestAdapters } from '@/testing/adapters';

import { createQueue } from './create-queue';

function buildHttpError(status?, code?) {
  return new AxiosError('Request failed', undefined, undefined, undefined, status && { status, data: { code } });
}

function buildEntry(id, groupId = 'job-a') {
  return { id, groupId, kind: 'test', payload: {}, errorCode: null };
}

function setUpQueue(overrides = {}) {
  const options = {
    storage: createTestAdapters().storage,
    storageKey: 'queue',
    isAuthorized: jest.fn(() => true),
    send: jest.fn(async () => {}),
    release: jest.fn(async () => {}),
    recordError: jest.fn(),
    ...overrides,
  };
  const queue = createQueue(options);
  return { queue, ...options, getSentIds: () => options.send.mock.calls.map(([{ id }]) => id) };
}

/** Returns a queue that holds `entries` and has made no attempt yet. */
async function setUpFilledQueue(...entries) {
  const setup = setUpQueue();
  await setup.storage.setItem('queue', JSON.stringify(entries));
  return setup;
}

it.each([undefined, 408, 429, 500, 503])('keeps an entry, and all after it, when the status is %s', async (status) => {
  const { queue, send, getSentIds } = await setUpFilledQueue(buildEntry('a1'), buildEntry('b1', 'job-b'));
  send.mockRejectedValueOnce(buildHttpError(status));

  await queue.drain();
  await queue.drain();

  expect(getSentIds()).toEqual(['a1', 'a1', 'b1']);
});

it('doubles the delay between failed attempts, up to 30 s', async () => {
  jest.useFakeTimers({ now: 0 });
  const { queue, send } = await setUpFilledQueue(buildEntry('a1'));
  send.mockRejectedValue(buildHttpError(503));

  const retryTimes = [];
  for (let attempt = 0; attempt < 7; attempt++) {
    await queue.drain();
    retryTimes.push(queue.store.getState().retryAt);
  }
  jest.useRealTimers();

  expect(retryTimes).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('makes no attempt from drainIfDue during the backoff', async () => {
  const { queue, send } = await setUpFilledQueue(buildEntry('a1'));
  queue.store.setState({ retryAt: Date.now() + 600_000 });

  await queue.drainIfDue();

  expect(send).not.toHaveBeenCalled();
});

it('blocks only the later entries of a refused entry’s group', async () => {
  const { queue, send, getSentIds } = await setUpFilledQueue(
    buildEntry('a1'),
    buildEntry('a2'),
    buildEntry('b1', 'job-b'),
  );
  send.mockRejectedValueOnce(buildHttpError(422, 'invalid_photo'));

  await queue.drain();

  expect(getSentIds()).toEqual(['a1', 'b1']);
  expect(queue.store.getState().entries).toMatchObject([
    { id: 'a1', errorCode: 'invalid_photo' },
    { id: 'a2', errorCode: null },
  ]);
});

it('unblocks a group when its refused entry is discarded', async () => {
  const { queue, getSentIds, release } = await setUpFilledQueue(
    { ...buildEntry('a1'), errorCode: 'x' },
    buildEntry('a2'),
  );

  await queue.discard(({ id }) => id === 'a1');
  await queue.drain();

  expect(getSentIds()).toEqual(['a2']);
  expect(release.mock.calls.map(([{ id }]) => id)).toEqual(['a1', 'a2']);
});

it('pauses after a 401 until the user is signed in again', async () => {
  const { queue, send, isAuthorized, getSentIds } = await setUpFilledQueue(buildEntry('a1'));
  send.mockImplementationOnce(async () => {
    isAuthorized.mockReturnValue(false);
    throw buildHttpError(401, 'unauthenticated');
  });

  await queue.drain();
  await queue.drain();
  expect(getSentIds()).toEqual(['a1']);
  isAuthorized.mockReturnValue(true);
  await queue.drain();

  expect(getSentIds()).toEqual(['a1', 'a1']);
  expect(queue.store.getState().entries).toEqual([]);
});

it('marks an entry that fails on the device, and reports the error', async () => {
  const { queue, send, recordError } = await setUpFilledQueue(buildEntry('a1'));
  send.mockRejectedValueOnce(new Error('File is gone'));

  await queue.drain();

  expect(queue.store.getState().entries).toMatchObject([{ errorCode: 'unsendable' }]);
  expect(recordError).toHaveBeenCalledWith(new Error('File is gone'));
});

it('rejects an enqueue that storage refuses, and sends nothing', async () => {
  const { queue, storage, send } = setUpQueue();
  storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await expect(queue.enqueue(buildEntry('a1'))).rejects.toThrow('Disk full');
  await queue.drain();

  expect(send).not.toHaveBeenCalled();
});

it('never overwrites stored entries that it could not read', async () => {
  const { queue, storage, getSentIds } = await setUpFilledQueue(buildEntry('a1'));
  storage.getItem.mockRejectedValueOnce(new Error('Storage is locked'));

  await expect(queue.enqueue(buildEntry('a2'))).rejects.toThrow('Storage is locked');
  await queue.drain();

  expect(getSentIds()).toEqual(['a1']);
});

it('queues an id once', async () => {
  const { queue } = setUpQueue({ isAuthorized: () => false });

  await Promise.all([queue.enqueue(buildEntry('a1')), queue.enqueue(buildEntry('a1'))]);

  expect(queue.store.getState().entries).toHaveLength(1);
});

it('applies every entry in its group’s order, one at a time, through any faults and restarts', async () => {
  const outcomes = fc.array(fc.constantFrom('applied', 'lost_response', undefined, 401, 422, 429, 500));
  const actions = fc.array(fc.constantFrom('job-a', 'job-b', 'job-c', 'drain', 'restart'), { size: 'medium' });

  await fc.assert(
    fc.asyncProperty(outcomes, actions, async (scriptedOutcomes, scriptedActions) => {
      const remainingOutcomes = [...scriptedOutcomes];
      const enqueuedEntries = [];
      // A set keeps the first arrival of each id, as the server's idempotency keys do.
      const appliedIds = new Set();
      let inFlightCount = 0;
      let maxInFlightCount = 0;
      const { storage } = createTestAdapters();

      async function send({ id }) {
        maxInFlightCount = Math.max(maxInFlightCount, ++inFlightCount);
        await Promise.resolve();
        inFlightCount--;
        const outcome = remainingOutcomes.length > 0 ? remainingOutcomes.shift() : 'applied';
        if (outcome === 'applied' || outcome === 'lost_response') appliedIds.add(id);
        if (outcome !== 'applied') throw buildHttpError(outcome === 'lost_response' ? undefined : outcome);
      }

      let { queue } = setUpQueue({ storage, send });
      for (const [index, action] of scriptedActions.entries()) {
        if (action === 'drain') {
          void queue.drain();
        } else if (action === 'restart') {
          await queue.drain();
          queue = setUpQueue({ storage, send }).queue;
        } else {
          enqueuedEntries.push(buildEntry(`entry-${index}`, action));
          await queue.enqueue(enqueuedEntries.at(-1));
        }
      }
      for (let attempt = 0; attempt <= scriptedOutcomes.length; attempt++) {
        await queue.drain();
        for (const { id } of queue.store.getState().entries) await queue.retry(id);
      }
      await queue.drain();

      for (const groupId of ['job-a', 'job-b', 'job-c']) {
        const expectedIds = enqueuedEntries.filter((entry) => entry.groupId === groupId).map(({ id }) => id);
        expect([...appliedIds].filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
      }
      expect(maxInFlightCount).toBeLessThanOrEqual(1);
      expect(storage.values.size).toBe(0);
    }),
    { seed: 20270116, numRuns: 200 },
  );
});

it('sends each entry once while storage is full', async () => {
  const { queue, storage, getSentIds } = await setUpFilledQueue(buildEntry('a1'), buildEntry('a2'));
  storage.setItem.mockRejectedValue(new Error('Disk full'));

  await queue.drain();
  await queue.drain();

  expect(getSentIds()).toEqual(['a1', 'a2']);
});

it('ends the backoff when the device’s clock is set back', async () => {
  jest.useFakeTimers({ now: 3_600_000 });
  const { queue, send, getSentIds } = await setUpFilledQueue(buildEntry('a1'));
  send.mockRejectedValueOnce(buildHttpError(503));
  await queue.drain();

  jest.setSystemTime(0);
  await queue.drainIfDue();
  jest.useRealTimers();

  expect(getSentIds()).toEqual(['a1', 'a1']);
});
