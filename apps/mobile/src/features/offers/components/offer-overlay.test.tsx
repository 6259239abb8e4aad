import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { serverClockStore } from '@/api/server-clock';
import { ModalSheet } from '@/components';
import { buildPhoto } from '@/testing/builders';
import { buildDriverJob, buildOffer, mockDriverServer, renderDriverScreen } from '@/testing/driver';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { getCurrentRoute, pressButton } from '@/testing/render';
import { emitSocketEvent, openSocket } from '@/testing/socket';

const RESPOND_PATH = '/offers/offer-1/respond';

async function renderOffer(overrides = {}) {
  const server = mockDriverServer({ offer: buildOffer(overrides) });
  const { adapters } = await renderDriverScreen(() => null);
  await screen.findByRole('button', { name: 'Accept' });
  return { server, adapters };
}

// The clock stands still, so that a slow machine cannot expire the offer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the pay, both areas, the item and the slot, with a haptic', async () => {
  const { adapters } = await renderOffer({ scheduledFor: '2027-01-16T10:30:00-05:00' });

  for (const text of [
    '$64.60',
    '5th St NE, Near Northeast',
    '2.2 mi away',
    '6.3 mi haul, 22 min · 3rd floor',
    'Three-seat couch',
    'Someone will help lift',
    'Large',
    'Pickup Sat, Jan 16 · 10:30 AM',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(adapters.haptics.play).toHaveBeenCalledWith('warning');
});

it('opens every item photo from one thumbnail', async () => {
  await renderOffer({ photos: ['a', 'b', 'c'].map((id) => buildPhoto({ id, purpose: 'item' })) });

  await pressButton('View 3 item photos');

  expect(screen.getByText('Photo 1 of 3')).toBeOnTheScreen();
});

it('expires by the server’s clock', async () => {
  await renderOffer();
  serverClockStore.setState({ offsetMs: 28_000 });

  await act(() => jest.advanceTimersByTimeAsync(2500));

  expect(screen.getByText('Offer expired')).toBeOnTheScreen();
});

it('shows a cancelled offer, and then closes by itself', async () => {
  await renderOffer();

  await emitSocketEvent({ type: 'offer.expired', offerId: 'offer-1', cause: 'cancelled' });
  expect(screen.getByText('Offer cancelled')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(12_000));

  expect(screen.queryByText('Offer cancelled')).toBeNull();
});

it('opens the job on Accept', async () => {
  const { server } = await renderOffer();
  httpMock.onPost(RESPOND_PATH).reply(() => [200, { status: 'accepted', job: (server.job = buildDriverJob()) }]);

  await pressButton('Accept');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'ActiveJob', params: { jobId: 'job-1' } }));
});

it('opens the job when Accept arrived but its response was lost', async () => {
  const { server } = await renderOffer();
  httpMock.onPost(RESPOND_PATH).networkError();
  Object.assign(server, { offer: null, job: buildDriverJob() });

  await pressButton('Accept');

  await waitFor(() => expect(getCurrentRoute().name).toBe('ActiveJob'));
});

it('shows a late Accept as expired', async () => {
  await renderOffer();
  httpMock.onPost(RESPOND_PATH).reply(409, buildError('offer_closed'));

  await pressButton('Accept');

  expect(await screen.findByText('Offer expired')).toBeOnTheScreen();
});

it('does not reopen a declined offer that the server still lists', async () => {
  await renderOffer();

  await pressButton('Decline');
  await openSocket();

  expect(getSentBodies(RESPOND_PATH)).toEqual([{ response: 'decline' }]);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('opens the job when Accept and the request after it both lost their responses', async () => {
  const { server } = await renderOffer();
  httpMock.onPost(RESPOND_PATH).networkError();
  Object.assign(server, { offer: null, job: buildDriverJob(), isReachable: false });
  await pressButton('Accept');
  await screen.findByRole('button', { name: 'Retry' });

  server.isReachable = true;
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(getCurrentRoute().name).toBe('ActiveJob');
});

it('closes a screen’s own modal, which would cover the offer', async () => {
  function ScreenWithSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return <ModalSheet isVisible={isVisible} title="Add a card" onClose={() => setIsVisible(false)} />;
  }
  mockDriverServer({ isOnline: true });
  await renderDriverScreen(ScreenWithSheet);

  await emitSocketEvent({ type: 'offer.new', offer: buildOffer() });

  expect(screen.queryByText('Add a card', { includeHiddenElements: true })).toBeNull();
});

describe('Android’s back button', () => {
  let listeners;

  beforeEach(() => {
    listeners = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.push(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    });
  });
  afterEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    BackHandler.addEventListener.mockRestore();
  });

  async function pressBack() {
    let isHandled;
    await act(async () => (isHandled = listeners.at(-1)()));
    return isHandled;
  }

  it('neither declines a pending offer nor reaches the screen beneath it', async () => {
    await renderOffer();

    expect(await pressBack()).toBe(true);
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('dismisses a closed offer', async () => {
    await renderOffer();
    await emitSocketEvent({ type: 'offer.expired', offerId: 'offer-1', cause: 'expired' });

    await pressBack();

    expect(screen.queryByText('Offer expired')).toBeNull();
  });
});
