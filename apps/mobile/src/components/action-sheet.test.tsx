import { act, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '@/testing/render';

import { showActionSheet } from './action-sheet';
import { dismissOverlays } from './overlay';

it('ignores a second tap while an action presents a system screen', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderWithProviders(<></>);
  act(() => void showActionSheet({ actions: [{ label: 'Share link', presentsSystemScreen: true, onPress }] }));

  await pressButton('Share link');
  await pressButton('Share link');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is not closed by dismissOverlays while an action presents a system screen', async () => {
  const onPress = () => new Promise(() => {});
  renderWithProviders(<></>);
  act(() => void showActionSheet({ actions: [{ label: 'Choose from library', presentsSystemScreen: true, onPress }] }));
  await pressButton('Choose from library');

  act(() => dismissOverlays());

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
});
