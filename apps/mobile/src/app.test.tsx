import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { getCodeMessage } from '@/api/errors';
import { App } from '@/app';
import { createTestAdapters } from '@/testing/adapters';
import { buildUser } from '@/testing/builders';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { getCurrentRoute, pressButton } from '@/testing/render';
import { dropSocket } from '@/testing/socket';

jest.mock('expo-linking', () => ({ createURL: () => 'longbed://' }));

function createSignedInAdapters(user = buildUser()) {
  const adapters = createTestAdapters();
  adapters.secureStorage.values.set('session', JSON.stringify({ token: 'stored-token', user, mode: 'customer' }));
  return adapters;
}

async function openDrawer() {
  await pressButton('Open menu');
}

async function signOut() {
  await openDrawer();
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getByLabelText('Sign out'));
}

it('takes a new user through the code and the name step, and stores the session', async () => {
  const adapters = createTestAdapters();
  httpMock.onPost('/auth/request').reply(200, { identifier: 'sam@example.com', channel: 'email', resendDelayS: 30 });
  httpMock.onPost('/auth/verify').reply(200, { token: 'new-token', user: buildUser({ displayName: '' }) });
  httpMock.onPatch('/me').reply(200, buildUser());
  render(<App adapters={adapters} />);

  fireEvent.changeText(await screen.findByLabelText('Phone or email'), 'sam@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  fireEvent.changeText(await screen.findByLabelText('Your name'), ' Sam Rivera ');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await screen.findByRole('button', { name: 'Open menu' });
  expect(getSentBodies('/me')).toEqual([{ displayName: 'Sam Rivera' }]);
  expect(JSON.parse(adapters.secureStorage.values.get('session'))).toMatchObject({ token: 'new-token' });
});

it('restores a stored session without a connection', async () => {
  httpMock.onAny().networkError();

  render(<App adapters={createSignedInAdapters()} />);

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('returns to Sign-in with an explanation when the server refuses the token', async () => {
  const adapters = createSignedInAdapters();
  httpMock.onGet('/me').reply(401, buildError('unauthenticated'));

  render(<App adapters={adapters} />);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect(adapters.secureStorage.values.has('session')).toBe(false);
});

it('returns to Sign-in when the socket reports a revoked session', async () => {
  render(<App adapters={createSignedInAdapters()} />);
  await waitFor(() => expect(httpMock.history.map(({ url }) => url)).toContain('/me'));

  await dropSocket(4401);

  expect(await screen.findByLabelText('Phone or email')).toBeOnTheScreen();
});

it('keeps the session when the keychain is locked, and restores it on resume', async () => {
  const adapters = createSignedInAdapters();
  adapters.appState.setForeground(false);
  adapters.secureStorage.getItem.mockRejectedValueOnce(new Error('The keychain is locked'));
  render(<App adapters={adapters} />);
  await waitFor(() => expect(adapters.secureStorage.getItem).toHaveBeenCalled());

  await act(async () => adapters.appState.setForeground(true));

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('reports a failed start and recovers from it', async () => {
  const adapters = createSignedInAdapters();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  adapters.secureStorage.getItem.mockRejectedValueOnce(new Error('The keychain failed'));
  render(<App adapters={adapters} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Longbed' }));

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  expect(adapters.crashReporter.recordError).toHaveBeenCalledWith(new Error('The keychain failed'));
  consoleError.mockRestore();
});

it('revokes the session and the device token on sign-out', async () => {
  const adapters = createSignedInAdapters();
  httpMock.onPost('/auth/sign-out').reply(204);
  render(<App adapters={adapters} />);

  await signOut();

  await screen.findByLabelText('Phone or email');
  expect(getSentBodies('/auth/sign-out')).toEqual([{ deviceToken: 'device-token' }]);
  expect(adapters.secureStorage.values.has('session')).toBe(false);
});

it('revokes the token of an offline sign-out once the connection returns', async () => {
  const adapters = createSignedInAdapters();
  httpMock.onPost('/auth/sign-out').networkError();
  render(<App adapters={adapters} />);
  await signOut();
  await screen.findByLabelText('Phone or email');
  httpMock.reset();
  httpMock.onPost('/auth/sign-out').reply(204);

  await act(async () => adapters.connectivity.setConnected(true));

  await waitFor(() => expect(adapters.secureStorage.values.size).toBe(0));
  expect(httpMock.history.post.map(({ headers }) => headers.Authorization)).toEqual(['Bearer stored-token']);
});

it('revokes an earlier token of the same user without removing the device or ending the session', async () => {
  const adapters = createSignedInAdapters();
  adapters.secureStorage.values.set('pending-revocation', JSON.stringify({ token: 'old-token', userId: 'user-1' }));
  httpMock.onPost('/auth/sign-out').reply(401, buildError('unauthenticated'));

  render(<App adapters={adapters} />);

  await waitFor(() => expect([...adapters.secureStorage.values.keys()]).toEqual(['session']));
  expect(getSentBodies('/auth/sign-out')).toEqual([{}]);
  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});

it('stays signed in when the server refuses a sign-out during a job', async () => {
  const adapters = createSignedInAdapters();
  httpMock.onPost('/auth/sign-out').reply(409, buildError('job_in_progress'));
  render(<App adapters={adapters} />);

  await signOut();

  await screen.findByText(getCodeMessage('job_in_progress'));
  expect(adapters.secureStorage.values.has('session')).toBe(true);
});

it.each([
  { roles: ['customer'], expectedSwitchCount: 0 },
  { roles: ['customer', 'driver'], expectedSwitchCount: 1 },
])('offers the mode switch only to a driver: roles=$roles', async ({ roles, expectedSwitchCount }) => {
  render(<App adapters={createSignedInAdapters(buildUser({ roles }))} />);

  await openDrawer();

  await screen.findByText('View profile');
  expect(screen.queryAllByRole('radio', { name: 'Driver' })).toHaveLength(expectedSwitchCount);
});

it.each([
  { link: 'Terms', expectedRoute: 'Terms' },
  { link: 'Delete account', expectedRoute: 'DeleteAccount' },
])('opens $link from the menu', async ({ link, expectedRoute }) => {
  render(<App adapters={createSignedInAdapters()} />);
  await openDrawer();

  await pressButton(link);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});
