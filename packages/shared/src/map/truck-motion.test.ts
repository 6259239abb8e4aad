import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { subscribeToTruckFrames } from './truck-motion';

function trackTruck(initialPosition, isAnimated = true) {
  let position = initialPosition;
  let listener;
  const onFrame = vi.fn();
  const store = { getState: () => ({ position }), subscribe: (callback) => ((listener = callback), () => {}) };
  const unsubscribe = subscribeToTruckFrames(store, onFrame, { isAnimated });
  vi.advanceTimersByTime(3000);
  return {
    unsubscribe,
    getFrame: () => onFrame.mock.lastCall[0],
    moveTo(nextPosition) {
      position = nextPosition;
      listener();
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('is halfway to a new position after half of the ping interval', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 0 });

  truck.moveTo({ lat: 38.901, lng: -77, heading: 0 });
  vi.advanceTimersByTime(1500);

  expect(truck.getFrame().lat).toBeCloseTo(38.9005, 6);
});

it('ends exactly on the new position', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 0 });

  truck.moveTo({ lat: 38.901, lng: -77.001, heading: 320 });
  vi.advanceTimersByTime(3000);

  expect(truck.getFrame()).toMatchObject({ lat: 38.901, lng: -77.001, heading: 320 });
});

it('turns through north rather than the long way around', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 350 });

  truck.moveTo({ lat: 38.901, lng: -77, heading: 30 });
  vi.advanceTimersByTime(250);

  expect(truck.getFrame().heading).toBeCloseTo(10);
});

it('keeps the last heading when a position has none', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 90 });

  truck.moveTo({ lat: 38.901, lng: -77, heading: null });
  vi.advanceTimersByTime(3000);

  expect(truck.getFrame().heading).toBe(90);
});

it('jumps to a position that is over 400 m away', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 0 });

  truck.moveTo({ lat: 38.905, lng: -77, heading: 0 });

  expect(truck.getFrame().lat).toBe(38.905);
});

it('jumps when motion is reduced', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 0 }, false);

  truck.moveTo({ lat: 38.901, lng: -77, heading: 0 });

  expect(truck.getFrame().lat).toBe(38.901);
});

it('leaves no timer after unsubscribing', () => {
  const truck = trackTruck({ lat: 38.9, lng: -77, heading: 0 });
  truck.moveTo({ lat: 38.901, lng: -77, heading: 0 });

  truck.unsubscribe();

  expect(vi.getTimerCount()).toBe(0);
});
