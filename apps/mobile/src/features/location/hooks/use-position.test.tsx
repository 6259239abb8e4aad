import { act, screen } from '@testing-library/react-native';

import { DriverHomeScreen } from '@/features/driver/screens/driver-home-screen';
import { buildFix } from '@/testing/adapters';
import { mockDriverServer, renderDriverScreen } from '@/testing/driver';
import { getSentBodies } from '@/testing/http';
import { openSocket } from '@/testing/socket';

async function renderOnlineDriver() {
  mockDriverServer({ isOnline: true });
  const { adapters } = await renderDriverScreen(DriverHomeScreen);
  await screen.findByText('Looking for hauls near you');
  return adapters;
}

/** Connects the socket afterwards, since the fake one times out meanwhile. */
async function advanceSeconds(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await openSocket();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps pinging while a parked phone yields no fixes by itself', async () => {
  const { location } = await renderOnlineDriver();
  location.getCurrentFix.mockImplementation(async () => buildFix());

  await advanceSeconds(50);

  expect(getSentBodies('/driver/pings').length).toBeGreaterThanOrEqual(2);
});

it('says that offers have paused while the phone has no position', async () => {
  const { location } = await renderOnlineDriver();
  location.fix = null;

  await advanceSeconds(50);

  expect(screen.getByText('We can’t find your location')).toBeOnTheScreen();
  expect(screen.queryByText('Looking for hauls near you')).toBeNull();
});

it('looks for hauls again with the next fix', async () => {
  const { location } = await renderOnlineDriver();
  location.fix = null;
  await advanceSeconds(50);

  await act(async () => location.emitFix(buildFix()));

  expect(screen.getByText('Looking for hauls near you')).toBeOnTheScreen();
});
