import { act, screen } from '@testing-library/react-native';

import { Button } from '@/components';
import { httpMock } from '@/testing/http';
import { pressButton, renderWithProviders } from '@/testing/render';

import { expireSession, useSessionStore } from './session-store';
import { signOutAfter, useSignOut, useSignOutHandler } from './sign-out';

function Feature({ handler }) {
  const signOut = useSignOut();
  useSignOutHandler(handler);
  return <Button label="Leave" onPress={() => signOut.mutate()} />;
}

it('shows a feature’s reason instead of signing out', async () => {
  renderWithProviders(<Feature handler={{ getBlockReason: () => 'Finish your haul first.' }} />);

  await pressButton('Leave');

  expect(await screen.findByText('Finish your haul first.')).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signed_in');
});

it('signs out on the device when the server is unreachable', async () => {
  httpMock.onPost('/auth/sign-out').networkError();
  renderWithProviders(<Feature handler={{}} />);

  await pressButton('Leave');
  await pressButton('Sign out');

  expect(useSessionStore.getState().status).toBe('signed_out');
});

it('runs the cleanup even when the socket closes before the response', async () => {
  const onSignOut = jest.fn();
  const { unmount } = renderWithProviders(<Feature handler={{ onSignOut }} />);

  await signOutAfter(async () => {
    act(expireSession);
    unmount();
  });

  expect(onSignOut).toHaveBeenCalledTimes(1);
  expect(useSessionStore.getState().hasExpired).toBe(false);
});
