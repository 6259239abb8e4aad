import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/session/session-store';
import { buildUser } from '@/testing/builders';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { VerifyCodeScreen } from './verify-code-screen';

const IDENTIFIER = '+12025550142';

function renderCodeStep(resendDelayS = 600) {
  renderScreen(VerifyCodeScreen, { user: null, params: { identifier: IDENTIFIER, resendDelayS } });
  return screen.getByLabelText('6-digit code');
}

it('submits the digits of a pasted message and starts the session', async () => {
  httpMock.onPost('/auth/verify').reply(200, { token: 'new-token', user: buildUser() });

  fireEvent.changeText(renderCodeStep(), '123 456 is your Longbed code.');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('new-token'));
  expect(getSentBodies('/auth/verify')).toEqual([{ identifier: IDENTIFIER, code: '123456' }]);
});

it('explains a wrong code and clears the boxes', async () => {
  httpMock.onPost('/auth/verify').reply(401, buildError('wrong_code'));
  const input = renderCodeStep();

  fireEvent.changeText(input, '000000');

  await screen.findByText('That code isn’t right. Check it and try again.');
  expect(input).toHaveDisplayValue('');
});

it('keeps the code when the service is unreachable', async () => {
  httpMock.onPost('/auth/verify').timeout();
  const input = renderCodeStep();

  fireEvent.changeText(input, '123456');

  await screen.findByText("Can't reach sign-in service");
  expect(input).toHaveDisplayValue('123456');
});

it('counts down again after a resend', async () => {
  httpMock.onPost('/auth/request').reply(200, { identifier: IDENTIFIER, channel: 'phone', resendDelayS: 600 });
  renderCodeStep(0);

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/Send a new code in \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});
