import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/render';

import { showToast } from './toast';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides a toast after 4 seconds', async () => {
  renderWithProviders(<></>, { user: null });
  await act(async () => showToast('Saved'));
  await act(() => jest.advanceTimersByTimeAsync(3900));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(screen.queryByText('Saved')).toBeNull();
});
