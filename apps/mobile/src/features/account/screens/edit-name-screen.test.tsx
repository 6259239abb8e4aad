import { screen } from '@testing-library/react-native';

import { fillFields, pressByLabel } from '@/testing/form-actions';
import { httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { EditNameScreen } from './edit-name-screen';

async function saveName(name: string) {
  renderScreen(EditNameScreen);
  await fillFields({ 'Your name': name });
  await pressByLabel('Save');
}

it('replaces the field’s hint with the error of a blank name', async () => {
  await saveName('  ');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.queryByText(/only your first name/)).toBeNull();
});

it('offers a retry and keeps the name when the request fails', async () => {
  httpMock.onPatch('/me').networkError();

  await saveName('Maya Collins');

  expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Collins');
});
