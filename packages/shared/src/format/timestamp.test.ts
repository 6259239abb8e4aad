import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { formatDay, formatDayTime, formatTime } from './timestamp';

beforeEach(() => vi.stubEnv('TZ', 'America/Los_Angeles'));
afterEach(() => vi.unstubAllEnvs());

it('keeps the wall-clock time of a service area', () => {
  expect(formatDayTime('2027-01-16T00:30:00.123456-05:00')).toBe('Sat, Jan 16 · 12:30 AM');
});

it('keeps a wall-clock time that the device’s zone skips', () => {
  expect(formatTime('2027-03-14T02:30:00-07:00')).toBe('2:30 AM');
});

it.each(['2027-01-16T19:31:00Z', '2027-01-16T19:31:00+00:00'])('converts %s to the device’s zone', (timestamp) => {
  expect(formatTime(timestamp)).toBe('11:31 AM');
});

it('keeps a plain date', () => {
  expect(formatDay('2027-01-19')).toBe('Tue, Jan 19');
});
