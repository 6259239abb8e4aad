import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '@/testing/render';

import { QueryState } from './query-state';
import { Text } from './text';

function renderQueryState(overrides) {
  const query = { data: undefined, error: null, isFetching: false, refetch: jest.fn(), ...overrides };
  renderWithProviders(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>, { user: null });
  return query;
}

it('shows a skeleton while loading', () => {
  renderQueryState({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('keeps the last known data after a failed refetch', () => {
  renderQueryState({ data: 'Oak dresser', error: new Error('Network Error') });

  expect(screen.getByText('Oak dresser')).toBeOnTheScreen();
});

it('refetches on Retry', async () => {
  const query = renderQueryState({ error: new Error('Network Error') });

  await pressButton('Retry');

  expect(query.refetch).toHaveBeenCalledTimes(1);
});
