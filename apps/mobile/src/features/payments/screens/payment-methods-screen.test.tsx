import { screen } from '@testing-library/react-native';

import { buildError, httpMock } from '@/testing/http';
import { buildCard, mockCards } from '@/testing/payments';
import { pressButton, renderScreen } from '@/testing/render';

import { PaymentMethodsScreen } from './payment-methods-screen';

it('invites a customer without cards to add one', async () => {
  mockCards();
  renderScreen(PaymentMethodsScreen);

  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
});

it('explains why a card with a hold cannot be removed', async () => {
  mockCards(buildCard());
  httpMock.onDelete('/payment-methods/card-1').reply(409, buildError('payment_method_in_use'));
  renderScreen(PaymentMethodsScreen);

  await pressButton(/Visa ···· 4242/);
  await pressButton(/Remove card/);
  await pressButton('Remove');

  expect(await screen.findByText(/This card is paying for a haul/)).toBeOnTheScreen();
});
