import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { buildFix, createTestAdapters } from '@/testing/adapters';
import { buildPlace, mockList, mockTierPrices, renderWithDraft, STOPS } from '@/testing/booking';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { getCurrentRoute } from '@/testing/render';

import { WhereScreen } from './where-screen';

const routes = ['PinDrop', 'NewJobWhat'];

function buildSuggestions(place: Parameters<typeof buildPlace>[0], unit: string | null = null) {
  return { items: [buildPlace(place)], unit, isOutOfArea: false };
}

function typePickup(text: string) {
  fireEvent.changeText(screen.getByLabelText('Pickup address'), text);
}

function waitForSearch(text: string) {
  return waitFor(() => expect(httpMock.history.get.some(({ url }) => url?.includes(`q=${text}`))).toBe(true));
}

it('ignores a late response to an earlier text', async () => {
  let sendLateResponse;
  httpMock.onGet(/q=924/).reply(() => new Promise((resolve) => (sendLateResponse = resolve)));
  httpMock.onGet(/q=7420/).reply(200, buildSuggestions({ label: '7420 12th St NW' }));
  await renderWithDraft(WhereScreen, {});
  typePickup('924');
  await waitForSearch('924');
  typePickup('7420');
  await screen.findByText('7420 12th St NW');

  await act(async () => sendLateResponse([200, buildSuggestions({ label: '924 5th St NE' })]));

  expect(screen.queryByText('924 5th St NE')).toBeNull();
  expect(screen.getByText('7420 12th St NW')).toBeOnTheScreen();
});

it('removes suggestions as soon as their text is replaced', async () => {
  httpMock.onGet(/q=924/).reply(200, buildSuggestions({ label: '924 5th St NE' }));
  await renderWithDraft(WhereScreen, {});
  typePickup('924');
  await screen.findByText('924 5th St NE');

  typePickup('7420');

  expect(screen.queryByText('924 5th St NE')).toBeNull();
});

it('carries a typed unit over to the stop', async () => {
  httpMock.onGet(/suggest/).reply(200, buildSuggestions({}, '3C'));
  const { store } = await renderWithDraft(WhereScreen, {});
  typePickup('924 5th apt 3c');

  fireEvent.press(await screen.findByText('924 5th St NE'));

  expect(store.getState().pickup).toMatchObject({ label: '924 5th St NE', unit: '3C' });
});

it('asks for a pin before it takes an approximate address', async () => {
  httpMock.onGet(/suggest/).reply(200, buildSuggestions({ isApproximate: true }));
  const { store } = await renderWithDraft(WhereScreen, {}, { routes });
  typePickup('924');

  fireEvent.press(await screen.findByText('924 5th St NE'));

  expect(getCurrentRoute()).toEqual({ name: 'PinDrop', params: { stop: 'pickup' } });
  expect(store.getState().pickup).toBeNull();
});

it('blocks a suggestion that is outside the service area', async () => {
  httpMock.onGet(/suggest/).reply(200, buildSuggestions({ label: '8200 Georgia Ave', inServiceArea: false }));
  await renderWithDraft(WhereScreen, { dropoff: STOPS.dropoff });
  typePickup('8200');

  fireEvent.press(await screen.findByText('8200 Georgia Ave'));

  expect(screen.getByText('Not in our area yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('blocks a saved stop that the service area no longer covers', async () => {
  httpMock.onPost('/tier-prices').reply(422, buildError('out_of_service_area'));

  await renderWithDraft(WhereScreen, STOPS);

  expect(await screen.findByText('Not in our area yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('blocks the same door as both stops', async () => {
  mockTierPrices();

  await renderWithDraft(WhereScreen, { pickup: STOPS.pickup, dropoff: STOPS.pickup });

  expect(await screen.findByText(/^The pickup and the drop-off are the same/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('shows no price for identical stops', async () => {
  mockTierPrices();
  await renderWithDraft(WhereScreen, { pickup: STOPS.pickup, dropoff: STOPS.pickup });

  await waitFor(() => expect([getSentBodies('/tier-prices').length, queryClient.isFetching()]).toEqual([1, 0]));

  expect(screen.queryByText('From $41')).toBeNull();
});

it('clears a chosen stop when its text is edited', async () => {
  const { store } = await renderWithDraft(WhereScreen, { pickup: STOPS.pickup });

  typePickup('924 5th St N');

  await waitForSearch('924');
  expect(store.getState().pickup).toBeNull();
});

it('stays for the details of a new address that is paired with a saved one', async () => {
  mockList('/saved-addresses', [{ id: 'address-1', name: 'Home', stop: STOPS.dropoff }]);
  mockTierPrices();
  await renderWithDraft(WhereScreen, { pickup: STOPS.pickup }, { routes });

  fireEvent.press(await screen.findByText('Home'));

  expect(await screen.findByText('From $41')).toBeOnTheScreen();
});

describe('My location', () => {
  async function pressMyLocation(adapters) {
    httpMock.onGet(/reverse/).reply(200, buildPlace());
    const result = await renderWithDraft(WhereScreen, {}, { adapters, routes });
    fireEvent.press(screen.getByRole('button', { name: 'My location' }));
    return result;
  }

  it('sets the stop from an accurate fix', async () => {
    const { store } = await pressMyLocation(createTestAdapters());

    await waitFor(() => expect(store.getState().pickup?.label).toBe('924 5th St NE'));
  });

  it('asks for a pin when the fix is inaccurate', async () => {
    const adapters = createTestAdapters();
    adapters.location.fix = buildFix({ accuracyMeters: 120 });

    await pressMyLocation(adapters);

    expect(await screen.findByText('PinDrop screen')).toBeOnTheScreen();
  });

  it('offers Settings when location is denied', async () => {
    const adapters = createTestAdapters();
    adapters.location.permission.status = 'denied';
    await pressMyLocation(adapters);

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    await waitFor(() => expect(adapters.launcher.openSettings).toHaveBeenCalled());
  });
});
