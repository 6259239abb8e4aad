import { act, fireEvent, screen } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { tokenizationClient } from '@/features/payments/tokenization';
import { addPhoto, chooseDate, fillFields, pressByLabel } from '@/testing/form-actions';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { renderScreen } from '@/testing/render';

import { ApplyToDriveScreen } from './apply-to-drive-screen';

const PROFILE = {
  status: 'submitted',
  backgroundCheck: 'pending',
  truckYear: 2021,
  truckMake: 'Ford',
  truckModel: 'F-150',
  insuranceExpiresOn: '2030-01-01',
};

new MockAdapter(tokenizationClient).onPost().reply(200, { token: 'bank-token' });

const AREAS = [
  { id: 'area-1', name: 'Washington, DC' },
  { id: 'area-2', name: 'Baltimore' },
];

function renderApplication(profile: object | null = null, areas = AREAS.slice(0, 1)) {
  httpMock.onGet('/service-areas').reply(200, { items: areas });
  httpMock.onGet('/config').reply(200, { driverSharePercent: 85, paymentTokenizationUrl: 'https://pay.test' });
  httpMock.onGet('/driver-applications/me').reply(200, { profile });
  httpMock.onPost('/photos').reply(200, {});
  renderScreen(ApplyToDriveScreen);
}

async function submitPersonStep(areas?: typeof AREAS) {
  renderApplication(null, areas);
  await pressByLabel('Start application');
  await fillFields({ 'Legal name': 'Maya Collins' });
  await chooseDate(/^Date of birth/, '1990-05-17');
  await pressByLabel('Continue');
}

async function reachTruckStep() {
  httpMock.onPost('/driver-applications/age-check').reply(204);
  await submitPersonStep();
  await fillFields({ Make: 'Ford', Model: 'F-150', Year: '2021', Plate: 'GH 4821' });
}

async function submitApplication(routingNumber = '110000000') {
  await reachTruckStep();
  await addPhoto();
  await pressByLabel('Continue');
  await screen.findByText('Step 3 of 4');
  await addPhoto();
  await chooseDate(/^Expiry date/, '2030-01-01');
  await pressByLabel('Continue');
  await fillFields({ 'Name on': 'Maya Collins', 'Routing number': routingNumber, 'Account number': '000123456789' });
  for (const checkbox of screen.getAllByText(/^I (consent|accept)/))
    await act(async () => void fireEvent.press(checkbox));
  await pressByLabel('Submit application');
}

it('shows the age message and keeps the answers', async () => {
  httpMock.onPost('/driver-applications/age-check').reply(422, buildError('underage'));

  await submitPersonStep();

  expect(await screen.findByText('You must be 21 or older to drive with Longbed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Legal name')).toHaveDisplayValue('Maya Collins');
});

it('sends the chosen service area when there are several', async () => {
  httpMock.onPost('/driver-applications/age-check').replyOnce(422, buildError('service_area_required'));
  httpMock.onPost('/driver-applications/age-check').reply(204);
  await submitPersonStep(AREAS);
  await screen.findByText('Choose where you’ll drive.');

  await pressByLabel('Baltimore');
  await pressByLabel('Continue');

  await screen.findByText('Step 2 of 4');
  expect(getSentBodies('/driver-applications/age-check').at(-1)).toMatchObject({ serviceAreaId: 'area-2' });
});

it('needs a truck photo to continue', async () => {
  await reachTruckStep();

  await pressByLabel('Continue');

  expect(await screen.findByText('Add a photo to continue.')).toBeOnTheScreen();
});

it('sends a bank token and never the account number', async () => {
  httpMock.onPost('/driver-applications').reply(200, PROFILE);

  await submitApplication();

  await screen.findByText('We’re reviewing your application');
  const [body] = getSentBodies('/driver-applications');
  expect(body).toMatchObject({ bankToken: 'bank-token', truckYear: 2021, dateOfBirth: '1990-05-17' });
  expect(JSON.stringify(body)).not.toContain('000123456789');
});

it('refuses a routing number with a wrong check digit', async () => {
  await submitApplication('110000001');

  expect(await screen.findByText(/routing number isn’t right/)).toBeOnTheScreen();
  expect(getSentBodies('/driver-applications')).toEqual([]);
});

it('returns to the step whose field the server refused', async () => {
  httpMock.onPost('/driver-applications').reply(422, buildError('insurance_expired'));

  await submitApplication();

  expect(await screen.findByText(/This card has expired/)).toBeOnTheScreen();
});

it('keeps the bank details when the request fails', async () => {
  httpMock.onPost('/driver-applications').networkError();

  await submitApplication();

  await screen.findByLabelText('Retry');
  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('000123456789');
});

it('asks a driver whose insurance expired for a new card', async () => {
  renderApplication({ ...PROFILE, status: 'suspended', suspensionCause: 'insurance', isInsuranceExpiring: true });

  expect(await screen.findByText('Your insurance has expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Update insurance' })).toBeOnTheScreen();
});

it('offers no second card while one is under review', async () => {
  renderApplication({ ...PROFILE, status: 'approved', renewalExpiresOn: '2031-01-01' });

  await screen.findByText('We’re reviewing your new card');

  expect(screen.queryByText('Update insurance')).toBeNull();
});
