import { fireEvent, screen } from '@testing-library/react-native';

import { STOPS } from '@/testing/booking';
import { buildError, httpMock } from '@/testing/http';
import { renderWithProviders } from '@/testing/render';

import { SavedAddressForm } from './saved-address-form';

function saveAs(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Save address' }));
}

beforeEach(() => renderWithProviders(<SavedAddressForm initialStop={STOPS.pickup} />));

it('requires a name', async () => {
  saveAs(' ');

  expect(await screen.findByText('Give this address a name.')).toBeOnTheScreen();
});

it('shows a refusal and keeps what was typed', async () => {
  httpMock.onPut().reply(409, buildError('saved_address_name_taken'));

  saveAs('Studio');

  expect(await screen.findByText('You already have an address with that name.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
});

it('retries a failed save under the same id', async () => {
  httpMock.onPut().networkErrorOnce().onPut().reply(200, {});
  saveAs('Studio');
  await screen.findByText(/can’t reach Longbed/);

  saveAs('Studio');

  await screen.findByText('Main screen');
  expect(httpMock.history.put.map(({ url }) => url)).toEqual(Array(2).fill(httpMock.history.put[0]?.url));
});

it('asks before Back discards typed text', async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Studio');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
