import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { httpMock } from '@/testing/http';
import { buildCard, fillCard, mockCards, mockTokenization } from '@/testing/payments';
import { pressButton, renderScreen } from '@/testing/render';

import { useCardSelection } from '../hooks/use-card-selection';
import { CardPicker } from './card-picker';

const mastercard = buildCard({ id: 'card-2', brand: 'Mastercard', lastFour: '4444', isDefault: false });

function PickerScreen() {
  const { selectedCard, selectCard } = useCardSelection();
  return <CardPicker selectedCard={selectedCard} onSelect={selectCard} />;
}

it('starts on the default card and switches to the chosen one', async () => {
  mockCards(mastercard, buildCard());
  renderScreen(PickerScreen);

  await pressButton(/Visa ···· 4242/);
  fireEvent.press(await screen.findByRole('radio', { name: /Mastercard/ }));

  expect(await screen.findByRole('button', { name: /Mastercard ···· 4444/ })).toBeOnTheScreen();
});

it('adds the first card in place and selects it', async () => {
  mockCards();
  mockTokenization();
  httpMock.onPost('/payment-methods').reply(200, mastercard);
  renderScreen(PickerScreen);

  await pressButton(/Add a card/);
  await fillCard();
  await pressButton('Save card');

  expect(await screen.findByRole('button', { name: /Mastercard ···· 4444/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Card number')).toBeNull();
});

async function typeCardAndPressAndroidBack() {
  mockCards();
  renderScreen(PickerScreen);
  await pressButton(/Add a card/);
  await fillCard();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

it('closes a half-typed card on Android’s back button', async () => {
  await typeCardAndPressAndroidBack();

  expect(screen.queryByLabelText('Card number')).toBeNull();
});

it('restores a half-typed card when the sheet opens again', async () => {
  await typeCardAndPressAndroidBack();

  await pressButton(/Add a card/);

  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('5555 5555 5555 4444');
});
