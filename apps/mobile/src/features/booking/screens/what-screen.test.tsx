import { fireEvent, screen } from '@testing-library/react-native';

import { mockTierPrices, renderWithDraft, STOPS } from '@/testing/booking';
import { httpMock } from '@/testing/http';

import { WhatScreen } from './what-screen';

async function renderWhat(draft = {}) {
  mockTierPrices();
  const result = await renderWithDraft(WhatScreen, { ...STOPS, ...draft }, { routes: ['NewJobWhen'] });
  await screen.findByText('$56');
  return result;
}

function pressContinue() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it('shows the server’s price on each size', async () => {
  await renderWhat();

  expect(screen.getAllByText(/^\$\d+$/).map(({ props }) => props.children)).toEqual(['$41', '$56', '$76', '$96']);
});

it('writes each change to the draft', async () => {
  const { store } = await renderWhat();

  fireEvent.changeText(screen.getByLabelText('Description'), 'Oak dresser');
  fireEvent.press(screen.getByRole('radio', { name: /^Medium/ }));

  expect(store.getState()).toMatchObject({ itemDescription: 'Oak dresser', sizeTier: 'medium' });
});

it.each([
  ['two letters', ' TV ', 'Say what it is, in 3 characters or more.'],
  ['two emoji', '🛋🛋', 'Say what it is, in 3 characters or more.'],
  ['301 characters', 'x'.repeat(301), 'Keep it to 300 characters.'],
])('refuses a description of %s', async (_title, itemDescription, message) => {
  await renderWhat({ itemDescription, sizeTier: 'small' });

  pressContinue();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('requires a size', async () => {
  await renderWhat({ itemDescription: 'Oak dresser' });

  pressContinue();

  expect(await screen.findByText('Choose a size.')).toBeOnTheScreen();
});

it('blocks Continue while a photo has failed to upload', async () => {
  httpMock.onPost('/photos').networkError();

  await renderWhat({ photos: [{ id: 'photo-1', uri: 'file:///documents/1.jpg', isUploaded: false }] });

  expect(await screen.findByText(/A photo didn’t upload/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
