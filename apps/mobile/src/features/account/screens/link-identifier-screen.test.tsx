import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import { fillFields, pressByLabel } from '@/testing/form-actions';
import { buildError, httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { LinkIdentifierScreen } from './link-identifier-screen';

async function requestCode(channel: string, label: string, text: string) {
  renderScreen(LinkIdentifierScreen, { params: { channel }, routes: ['ConfirmIdentifier'] });
  await fillFields({ [label]: text });
  await pressByLabel('Send code');
}

it.each([
  ['phone', 'Phone number', '202 555', 'Enter a US phone number.'],
  ['email', 'Email address', '202 555 0142', 'Enter an email address.'],
])('keeps an invalid %s and shows the field’s error', async (channel, label, text, expectedError) => {
  await requestCode(channel, label, text);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('keeps an address that the server refuses, and shows the field’s error', async () => {
  httpMock.onPost('/auth/request').reply(422, buildError('invalid_identifier'));

  await requestCode('email', 'Email address', 'maya@example.com');

  expect(await screen.findByText('Enter a US phone number or an email address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maya@example.com');
});

it('keeps the address when the system’s Back leaves the code screen', async () => {
  httpMock.onPost('/auth/request').reply(200, { identifier: 'maya@example.com', resendDelayS: 30 });
  await requestCode('email', 'Email address', 'maya@example.com');
  await screen.findByText('ConfirmIdentifier screen');

  act(() => navigationRef.goBack());

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('maya@example.com');
});
