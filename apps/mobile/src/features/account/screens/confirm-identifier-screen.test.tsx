import { screen } from '@testing-library/react-native';

import { fillFields } from '@/testing/form-actions';
import { buildError, httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { ConfirmIdentifierScreen } from './confirm-identifier-screen';

it('keeps a wrong code and shows the field’s error', async () => {
  httpMock.onPost('/me/identifiers').reply(401, buildError('wrong_code'));
  renderScreen(ConfirmIdentifierScreen, { params: { identifier: 'maya@example.com', resendDelayS: 30 } });

  await fillFields({ '6-digit code': '123456' });

  expect(await screen.findByText('That code isn’t right. Check it and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});
