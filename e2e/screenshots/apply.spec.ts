import { createUser, expect, test } from '../support';
import {
  addPhoto,
  approveApplicant,
  chooseDate,
  createApplicant,
  fillInsuranceStep,
  fillPayoutStep,
  fillPersonStep,
  fillTruckFields,
  getField,
  getRelativeDate,
  pressButton,
} from '../support/account-app';
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';
import { captureWithKeyboard } from '../support/keyboard';

test('the application form', async ({ openApp }) => {
  const phone = await openApp(await createUser('customer'), { path: '/apply' });
  const { page } = phone;
  await captureWhenShown(page, 'apply/introduction', 'Put your pickup to work');

  await pressButton(page, 'Start application');
  await fillPersonStep(page, getRelativeDate({ years: -20 }));
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'apply/underage', /must be 21 or older/);

  await chooseDate(page, 'Date of birth', '1990-05-17');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'apply/truck-errors', 'Add a photo to continue.');

  await fillTruckFields(page);
  await captureWithKeyboard(getField(page, 'Plate'), 'apply/truck-keyboard');
  await addPhoto(page);
  await captureWhenShown(page, 'apply/truck', 'Step 2 of 4');

  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'apply/insurance-empty', 'Step 3 of 4');

  await phone.setDevice({ cameraSubject: 'document' });
  await fillInsuranceStep(page);
  await captureWhenShown(page, 'apply/insurance', 'Step 3 of 4');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Submit application');
  await captureWhenShown(page, 'apply/payouts-errors', 'Check both boxes at the end to apply.');

  await fillPayoutStep(page);
  await captureWhenShown(page, 'apply/payouts', 'Step 4 of 4');
  await captureWithKeyboard(getField(page, 'Account number'), 'apply/payouts-keyboard');

  await pressButton(page, 'Submit application');
  await captureWhenShown(page, 'apply/submitted', 'We’re reviewing your application');
});

test('the decisions about a driver', async ({ openApp }) => {
  const agent = await createUser('ops');
  const rejectedApplicant = await createApplicant();
  const reason = 'The expiry date on your insurance card is cut off. Please send a photo of the whole card.';
  await agent.http.post(`/ops/drivers/${rejectedApplicant.user.id}/reject`, { reason });
  await captureWhenShown((await openApp(rejectedApplicant, { path: '/apply' })).page, 'apply/rejected', reason);

  const driver = await createApplicant({ insuranceExpiresOn: getRelativeDate({ days: 9 }) });
  await approveApplicant(agent, driver);
  const { page } = await openApp(driver, { path: '/apply' });
  await captureWhenShown(page, 'apply/approved-expiring', 'Your insurance expires soon');

  await pressButton(page, 'Update insurance');
  await captureWhenShown(page, 'apply/renewal', 'Send for review');

  await page.route('**/photos', (route) => route.abort());
  await fillInsuranceStep(page);
  await captureWhenShown(page, 'apply/renewal-upload-failed', /The photo didn’t upload/);

  await page.unrouteAll();
  await pressButton(page, 'Remove photo 1');
  await addPhoto(page);
  await pressButton(page, 'Send for review');
  await captureWhenShown(page, 'apply/renewal-pending', 'We’re reviewing your new card');

  await agent.http.post(`/ops/drivers/${driver.user.id}/suspend`, { reason: 'We’re looking into a damage report.' });
  await captureWhenShown(page, 'apply/suspended', 'Your driving is paused');
});

test('the application while loading, with several areas, and offline', async ({ openApp }) => {
  const customer = await createUser('customer');
  const [area] = (await customer.http.get('/service-areas')).data.items;
  const json = { items: [area, { ...area, id: 'second-area', name: 'Baltimore, Annapolis and the Eastern Shore' }] };
  const phone = await openApp(customer, { path: '/profile' });
  const { page } = phone;
  await page.route('**/service-areas', (route) =>
    route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await captureLoadStates(page, 'apply/status', '**/driver-applications/me', () => page.goto('/apply'));

  await pressButton(page, 'Retry');
  await pressButton(page, 'Start application');
  await fillPersonStep(page);
  await page.getByRole('radio', { name: area.name }).click();
  await captureWhenShown(page, 'apply/service-area', /Eastern Shore/);

  await phone.setDevice({ isConnected: false });
  await pressButton(page, 'Continue');
  await captureWhenShown(page, 'apply/offline', /can’t reach Longbed/);
});
