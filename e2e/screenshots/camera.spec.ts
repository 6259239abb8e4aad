import { captureScreen, createJobInStatus, expect, test } from '../support';

test('camera', async ({ openApp }) => {
  const { driver, job } = await createJobInStatus('en_route_pickup');
  const phone = await openApp(driver, { path: `/active-job/${job.id}`, position: job.pickup });
  const { page } = phone;

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await captureScreen(page, 'camera/review');

  await page.getByRole('button', { name: 'Add another' }).click();
  await captureScreen(page, 'camera/viewfinder');

  await phone.setPermission('camera', 'denied');
  await phone.setDevice({ isForeground: false });
  await phone.setDevice({ isForeground: true });
  await expect(page.getByText('Camera access is off').last()).toBeVisible();
  await captureScreen(page, 'camera/denied');
});
