import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlace, STOPS } from '@/testing/booking';
import { httpMock } from '@/testing/http';
import { renderWithProviders } from '@/testing/render';

import { PinPicker } from './pin-picker';

const onConfirm = jest.fn();

beforeEach(async () => {
  httpMock.onGet(/reverse\?lat=38\.95&/).reply(200, buildPlace({ label: '10 Park Rd NW', lat: 38.95, lng: -77 }));
  httpMock.onGet(/reverse/).reply(200, buildPlace());
  const origin = { stop: STOPS.pickup, source: 'chosen' } as const;
  renderWithProviders(<PinPicker title="Set the pickup" kind="pickup" origin={origin} onConfirm={onConfirm} />);
  await screen.findByText('924 5th St NE');
});

it('offers no address while the map is moving', () => {
  fireEvent(screen.getByTestId('map'), 'dragStart');

  expect(screen.queryByText('924 5th St NE')).toBeNull();
  expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
});

it('confirms the address at which the map stopped', async () => {
  fireEvent(screen.getByTestId('map'), 'centerChange', { lat: 38.95, lng: -77 });
  await screen.findByText('10 Park Rd NW');

  fireEvent.press(screen.getByRole('button', { name: 'Use this spot' }));

  expect(onConfirm).toHaveBeenCalledWith(expect.objectContaining({ label: '10 Park Rd NW', lat: 38.95, lng: -77 }));
});
