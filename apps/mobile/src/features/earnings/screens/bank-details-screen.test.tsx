import { screen } from '@testing-library/react-native';

import { fillFields } from '@/testing/form-actions';
import { getSentBodies, httpMock } from '@/testing/http';
import { buildEarnings, mockTokenization } from '@/testing/payments';
import { pressButton, renderScreen } from '@/testing/render';

import { BankDetailsScreen } from './bank-details-screen';

beforeEach(async () => {
  mockTokenization();
  httpMock.onGet('/driver/earnings').reply(200, buildEarnings());
  renderScreen(BankDetailsScreen);
  await fillFields({
    'Name on the account': 'Dana Brooks',
    'Routing number': '110 000 000',
    'Account number': '0001-2345-4321',
  });
});

it('sends only the token to the API', async () => {
  httpMock.onPut('/driver/payout-account').reply(200, { bankName: 'Test Bank', lastFour: '4321' });

  await pressButton('Save bank details');

  expect(await screen.findByText('Payouts now go to Test Bank ···· 4321')).toBeOnTheScreen();
  expect(getSentBodies('/driver/payout-account')).toEqual([{ token: 'token-1' }]);
});

it('keeps the typed details when saving fails', async () => {
  httpMock.onPut('/driver/payout-account').networkError();

  await pressButton('Save bank details');

  await screen.findByText(/can’t reach Longbed/);
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('000123454321');
});

it.each([
  ['11000000', 'A routing number has 9 digits.'],
  ['110000001', 'That routing number isn’t right. Check each digit.'],
])('refuses the routing number %p with its reason', async (routingNumber, expectedMessage) => {
  await fillFields({ 'Routing number': routingNumber });

  await pressButton('Save bank details');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
