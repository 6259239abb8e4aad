import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillFields } from '@/testing/form-actions';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { buildCard, fillCard, mockTokenization, vendorMock } from '@/testing/payments';
import { getCurrentRoute, pressButton, renderScreen } from '@/testing/render';

import { AddCardScreen } from './add-card-screen';

beforeEach(async () => {
  mockTokenization();
  renderScreen(AddCardScreen);
  await fillCard();
});

async function saveCard() {
  httpMock.onPost('/payment-methods').reply(200, buildCard());
  await pressButton('Save card');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
}

it('sends the number to the vendor and only the token to the API', async () => {
  await saveCard();

  expect(JSON.parse(vendorMock.history.post[0]?.data)).toEqual({
    type: 'card',
    number: '5555555555554444',
    expiryMonth: 12,
    expiryYear: 2034,
    cvc: '123',
    postalCode: '20002',
  });
  expect(getSentBodies('/payment-methods')).toEqual([{ token: 'token-1' }]);
});

it('keeps the session token from the vendor', async () => {
  await saveCard();

  expect(vendorMock.history.post[0]?.headers).not.toHaveProperty('Authorization');
});

it('reuses the token after a lost response, so that the card is stored once', async () => {
  httpMock.onPost('/payment-methods').networkErrorOnce();
  await pressButton('Save card');
  await screen.findByText(/can’t reach Longbed/);

  await saveCard();

  expect(vendorMock.history.post).toHaveLength(1);
});

it('requests a new token after the API refuses one', async () => {
  httpMock.onPost('/payment-methods').replyOnce(422, buildError('payment_token_refused'));
  await pressButton('Save card');
  await screen.findByText(/Those details weren’t accepted/);

  await saveCard();

  expect(vendorMock.history.post).toHaveLength(2);
});

it('requests one token for a double tap, so that the card is stored once', async () => {
  httpMock.onPost('/payment-methods').reply(200, buildCard());
  const button = screen.getByRole('button', { name: 'Save card' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(getCurrentRoute().name).toBe('Main'));
  expect(vendorMock.history.post).toHaveLength(1);
});

it.each([
  [{ 'Card number': '4242424242424241' }, 'That card number isn’t right. Check each digit.'],
  [{ Expires: '0121' }, 'This card has expired, or the year isn’t right.'],
  [{ Expires: '1334' }, 'Enter it as MM/YY.'],
  [{ 'Card number': '378282246310005' }, 'Enter all 4 digits.'],
  [{ 'Billing ZIP code': '200' }, 'Enter your 5-digit billing ZIP code.'],
])('refuses %p with its reason', async (values, expectedMessage) => {
  await fillFields(values);

  await pressButton('Save card');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(vendorMock.history.post).toHaveLength(0);
});
