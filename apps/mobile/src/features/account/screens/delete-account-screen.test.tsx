import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useSessionStore } from '@/session/session-store';
import { pressByLabel } from '@/testing/form-actions';
import { httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { DeleteAccountScreen } from './delete-account-screen';

/** Unmounts at sign-out, as the app's stack does. */
function SignedInScreen() {
  return useSessionStore(({ user }) => user) && <DeleteAccountScreen />;
}

it('erases the photos that the phone has cached', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  httpMock.onGet('/me/deletion').reply(200, { blocker: null, owedCents: 0, hasFailedPayout: false });
  httpMock.onDelete('/me').reply(204);
  renderScreen(SignedInScreen);

  await pressByLabel('Delete my account');
  await pressByLabel('Delete for good');

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
});
