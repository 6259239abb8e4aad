import { createUser, expect, test } from '../support';
import {
  addPhoto,
  approveApplicant,
  createApplicant,
  fillInsuranceStep,
  fillPayoutStep,
  fillPersonStep,
  fillTruckFields,
  getField,
  getRelativeDate,
  pressButton,
} from '../support/account-app';

test('acceptance 10: an applicant born 20 years ago is rejected with the age message', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);

  await pressButton(page, 'Open menu');
  await pressButton(page, /Apply to Drive/);
  await pressButton(page, 'Start application');
  await fillPersonStep(page, getRelativeDate({ years: -20 }));
  await pressButton(page, 'Continue');

  await expect(page.getByText('You must be 21 or older to drive with Longbed.')).toBeVisible();
  await expect(getField(page, 'Legal name')).toHaveValue('Maya Collins');
  expect((await customer.http.get('/driver-applications/me')).data.profile).toBeNull();
});

test('an approved applicant goes Online without signing in again', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer, { path: '/apply' });

  await pressButton(page, 'Start application');
  await fillPersonStep(page);
  await pressButton(page, 'Continue');
  await fillTruckFields(page);
  await addPhoto(page);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 3 of 4')).toBeVisible();
  await fillInsuranceStep(page);
  await pressButton(page, 'Continue');
  await fillPayoutStep(page);
  await pressButton(page, 'Submit application');
  await expect(page.getByText('Submitted', { exact: true })).toBeVisible();

  await approveApplicant(await createUser('ops'), customer);
  await pressButton(page, 'Start driving');
  await pressButton(page, 'Go Online');

  await expect(page.getByRole('button', { name: 'Go Offline' })).toBeVisible();
});

test('a rejected applicant sees the reason and reapplies from their earlier answers', async ({ openApp }) => {
  const applicant = await createApplicant();
  const { page } = await openApp(applicant, { path: '/apply' });
  const agent = await createUser('ops');

  await agent.http.post(`/ops/drivers/${applicant.user.id}/reject`, { reason: 'The card is unreadable.' });

  await expect(page.getByText('The card is unreadable.')).toBeVisible();
  await pressButton(page, 'Apply again');
  await pressButton(page, 'Continue');
  await expect(getField(page, 'Plate')).toHaveValue('GH 4821');
});

test('a driver sends a new insurance card for review', async ({ openApp }) => {
  const { page } = await openApp(await createUser('driver'), { path: '/apply' });

  await pressButton(page, 'Update insurance');
  await fillInsuranceStep(page);
  await pressButton(page, 'Send for review');

  await expect(page.getByText('We’re reviewing your new card')).toBeVisible();
});
