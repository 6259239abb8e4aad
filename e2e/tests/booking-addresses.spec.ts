import { getDistanceMeters } from '@longbed/shared';

import { createUser, DROPOFF_ADDRESS, expect, findStop, PICKUP_ADDRESS, test } from '../support';
import {
  ARLINGTON_ADDRESS,
  ARLINGTON_POSITION,
  chooseAddress,
  dragMap,
  enterItem,
  getButton,
  getStopField,
  getVisibleText,
  openNewJob,
  requestQuote,
} from '../support/booking-app';

async function continueToQuote(page) {
  await getButton(page, 'Continue').click();
  await enterItem(page);
  return requestQuote(page);
}

test('acceptance 2: a drop-off outside the service area is blocked', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await openNewJob(page);
  await chooseAddress(page, 'Pickup', PICKUP_ADDRESS);

  await getStopField(page, 'Drop-off').fill(ARLINGTON_ADDRESS);

  await expect(getVisibleText(page, 'Not in our area yet')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('acceptance 2: a pin outside the service area cannot be used', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { position: ARLINGTON_POSITION });
  await openNewJob(page);
  await chooseAddress(page, 'Pickup', PICKUP_ADDRESS);
  await getButton(page, 'Set on map').click();

  await getButton(page, 'Move the pin to my location').click();

  await expect(getVisibleText(page, 'Not in our area yet')).toBeVisible();
  await expect(getButton(page, 'Use this spot')).toBeDisabled();
});

test('a dragged pin becomes the stop, with the address under it', async ({ openApp }) => {
  const customer = await createUser('customer');
  const position = await findStop(customer, PICKUP_ADDRESS);
  const { page } = await openApp(customer, { position: { lat: position.lat, lng: position.lng } });
  await openNewJob(page);
  await getButton(page, 'Set on map').click();
  await expect(page.getByTestId('pin-address')).toContainText(PICKUP_ADDRESS);

  await dragMap(page, 0, 200);
  await expect(page.getByTestId('pin-address')).not.toContainText(PICKUP_ADDRESS);
  await getButton(page, 'Use this spot').click();

  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  const { pickup } = await continueToQuote(page);
  const { data: place } = await customer.http.get('/places/reverse', { params: { lat: pickup.lat, lng: pickup.lng } });
  expect(pickup.lat).toBeGreaterThan(position.lat);
  expect(getDistanceMeters(pickup, position)).toBeGreaterThan(100);
  expect(pickup.label).toBe(place.label);
});

test('an approximate address keeps its number and unit after the pin is confirmed', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await openNewJob(page);

  await chooseAddress(page, 'Pickup', '1399 Kenyon St NW apt 3C', 'set the exact spot');
  await getButton(page, 'Use this spot').click();

  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  expect((await continueToQuote(page)).pickup).toMatchObject({ label: '1399 Kenyon St NW', unit: '3C' });
});

test('stop details follow their address through a swap', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await openNewJob(page);
  await chooseAddress(page, 'Pickup', PICKUP_ADDRESS);
  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  await getButton(page, /^Pickup details/).click();
  await page.getByRole('textbox', { name: 'Floor' }).fill('3');
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('202.555.0177');
  await getButton(page, 'Save details').click();

  await getButton(page, 'Swap pickup and drop-off').click();

  const { dropoff } = await continueToQuote(page);
  expect(dropoff).toMatchObject({ label: PICKUP_ADDRESS, floor: 3, contactPhone: '+12025550177' });
});

test('an address is saved, edited and removed', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { path: '/addresses' });

  await getButton(page, 'Add an address').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(DROPOFF_ADDRESS);
  await page.getByRole('button', { name: DROPOFF_ADDRESS }).first().click();
  await getButton(page, 'Home').click();
  await getButton(page, 'Save address').click();

  await getButton(page, `Home ${DROPOFF_ADDRESS}`).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Studio');
  await getButton(page, 'Change').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(PICKUP_ADDRESS);
  await page.getByRole('button', { name: PICKUP_ADDRESS }).first().click();
  await getButton(page, 'Save address').click();

  await getButton(page, `Studio ${PICKUP_ADDRESS}`).click();
  await getButton(page, 'Remove address').click();
  await getButton(page, 'Remove').click();
  await expect(getVisibleText(page, 'No saved addresses yet')).toBeVisible();
});
