import { fireEvent, screen } from '@testing-library/react-native';

import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { getCurrentRoute, renderScreen } from '@/testing/render';

import { SignInScreen } from './sign-in-screen';

const CODE_RESPONSE = { identifier: '+12025550142', channel: 'phone', resendDelayS: 30 };

function submitIdentifier(identifier) {
  renderScreen(SignInScreen, { user: null, routes: ['VerifyCode'] });
  fireEvent.changeText(screen.getByLabelText('Phone or email'), identifier);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('opens the code step with the identifier that the server normalized', async () => {
  httpMock.onPost('/auth/request').reply(200, CODE_RESPONSE);

  submitIdentifier('(202) 555-0142');

  await screen.findByText('VerifyCode screen');
  expect(getCurrentRoute().params).toEqual({ identifier: '+12025550142', resendDelayS: 30 });
});

it('explains an incomplete identifier without calling the server', async () => {
  submitIdentifier('202 555');

  expect(await screen.findByText('Enter a US phone number or an email address.')).toBeOnTheScreen();
  expect(getSentBodies('/auth/request')).toEqual([]);
});

it('shows a rate limit beside the field', async () => {
  httpMock.onPost('/auth/request').reply(429, buildError('rate_limited'));

  submitIdentifier('sam@example.com');

  expect(await screen.findByText('Too many tries. Wait a few minutes and try again.')).toBeOnTheScreen();
});

it('offers Retry when the service is unreachable', async () => {
  httpMock.onPost('/auth/request').networkErrorOnce().onPost('/auth/request').reply(200, CODE_RESPONSE);
  submitIdentifier('2025550142');
  await screen.findByText("Can't reach sign-in service");

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('VerifyCode screen')).toBeOnTheScreen();
});

it('asks only for an email address when the server cannot text codes', async () => {
  httpMock.onGet('/config').reply(200, { isPhoneSignInAvailable: false });

  renderScreen(SignInScreen, { user: null });

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});
