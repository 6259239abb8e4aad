import { screen } from '@testing-library/react-native';

import { addPhoto, chooseDate, pressByLabel } from '@/testing/form-actions';
import { buildError, httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { RenewInsuranceScreen } from './renew-insurance-screen';

const RENEWAL_PATH = '/driver-applications/me/renewal';

async function submitRenewal() {
  httpMock.onPost('/photos').reply(200, {});
  renderScreen(RenewInsuranceScreen);
  await addPhoto();
  await chooseDate(/^Expiry date/, '2030-01-01');
  await pressByLabel('Send for review');
}

function expectInputToRemain() {
  expect(screen.getByLabelText('Expiry date, Jan 1, 2030')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
}

it('replaces the date’s hint with the refusal and keeps the input', async () => {
  httpMock.onPost(RENEWAL_PATH).reply(422, buildError('insurance_expired'));

  await submitRenewal();

  expect(await screen.findByText('This card has expired. Use one that’s still valid.')).toBeOnTheScreen();
  expect(screen.queryByText('We’ll remind you before it runs out.')).toBeNull();
  expectInputToRemain();
});

it('offers a retry and keeps the input when the request fails', async () => {
  httpMock.onPost(RENEWAL_PATH).networkError();

  await submitRenewal();

  expect(await screen.findByLabelText('Retry')).toBeOnTheScreen();
  expectInputToRemain();
});
