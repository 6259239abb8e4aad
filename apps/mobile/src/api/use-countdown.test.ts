import { act, renderHook } from '@testing-library/react-native';

import { recordServerTime } from './server-clock';
import { useCountdown } from './use-countdown';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2020-06-01T00:00:00Z') });
  recordServerTime('2027-01-16T19:00:00Z');
});
afterEach(() => jest.useRealTimers());

it.each([
  { elapsedMs: 18_000, expectedSeconds: 582 },
  { elapsedMs: 700_000, expectedSeconds: 0 },
])(
  'has $expectedSeconds s left after $elapsedMs ms on a device whose clock is wrong',
  ({ elapsedMs, expectedSeconds }) => {
    const { result } = renderHook(() => useCountdown('2027-01-16T14:10:00-05:00'));

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expectedSeconds);
  },
);
