import { act } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '@/testing/render';

import { showActionSheet } from './action-sheet';

it('ignores a second tap while an action presents a system screen', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderWithProviders(<></>);
  act(() => void showActionSheet({ actions: [{ label: 'Share link', presentsSystemScreen: true, onPress }] }));

  await pressButton('Share link');
  await pressButton('Share link');

  expect(onPress).toHaveBeenCalledTimes(1);
});
