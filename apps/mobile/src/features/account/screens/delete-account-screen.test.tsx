import { screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/session/session-store';
import { pressByLabel } from '@/testing/form-actions';
import { httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { DeleteAccountScreen } from './delete-account-screen';

async function confirmDeletion() {
  httpMock.onGet('/me/deletion').reply(200, { blocker: null, owedCents: 0, hasFailedPayout: false });
  renderScreen(DeleteAccountScreen);
  await pressByLabel('Delete my account');
  await pressByLabel('Delete for good');
}

it('ends the session as a deleted account', async () => {
  httpMock.onDelete('/me').reply(204);

  await confirmDeletion();

  await waitFor(() => expect(useSessionStore.getState()).toMatchObject({ token: null, isAccountDeleted: true }));
});

it('keeps the session and says so when the request fails', async () => {
  httpMock.onDelete('/me').networkError();

  await confirmDeletion();

  expect(await screen.findByText(/We can’t reach Longbed/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signed_in');
});

it('leads to the bank details when a failed payout blocks the deletion', async () => {
  const preview = { blocker: 'deletion_blocked_by_payout', owedCents: 6460, hasFailedPayout: true };
  httpMock.onGet('/me/deletion').reply(200, preview);
  renderScreen(DeleteAccountScreen, { routes: ['BankDetails'] });

  await pressByLabel('Fix');

  expect(screen.getByText('BankDetails screen')).toBeOnTheScreen();
});
