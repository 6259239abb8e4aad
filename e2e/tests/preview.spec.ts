import { createUser, expect, findStop, offsetNorth, PICKUP_ADDRESS, test } from '../support';

test('the preview signs in a test login with the code shown beside the phone', async ({ openContext, previewUrl }) => {
  const page = await (await openContext()).newPage();
  await page.goto(previewUrl);
  const phone = page.frameLocator('iframe');

  await phone.getByLabel('Phone or email').fill('customer@longbed.example');
  await phone.getByRole('button', { name: 'Send code' }).click();
  const code = await page.getByLabel('Code for customer@longbed.example').filter({ hasText: /\d{6}/ }).innerText();
  await phone.getByLabel('6-digit code').fill(code);

  await expect(phone.getByRole('button', { name: 'Open menu' })).toBeVisible();
  await expect(page.getByLabel('Code for customer@longbed.example')).toBeEmpty();
});

test('the Signal switch of the preview cuts the phone off from the server', async ({ openContext, previewUrl }) => {
  const page = await (await openContext()).newPage();
  await page.goto(previewUrl);
  const phone = page.frameLocator('iframe');
  await phone.getByLabel('Phone or email').fill('customer@longbed.example');

  await page.getByRole('switch', { name: 'Signal' }).click();
  await phone.getByRole('button', { name: 'Send code' }).click();

  await expect(phone.getByText(/Can.t reach sign-in service/)).toBeVisible();
});

test('the simulated phone drives along the roads to a destination', async ({ openApp }) => {
  const customer = await createUser('customer');
  const pickup = await findStop(customer, PICKUP_ADDRESS);
  const phone = await openApp(customer, { position: offsetNorth(pickup, 300) });
  await expect(phone.page.getByRole('img', { name: 'Your location' })).toBeVisible();
  const destination = { lat: pickup.lat, lng: pickup.lng };

  await phone.setDevice({ driveDestination: destination });

  await expect.poll(async () => (await phone.getDevice()).position).toEqual(destination);
});
