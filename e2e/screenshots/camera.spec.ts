import { bookJob, captureScreen, createJobInStatus, createUser, getApiUrl, test } from '../support';
import { pressButton } from '../support/account-app';
import { captureWhenShown } from '../support/account-screenshots';
import { expandSheet } from '../support/job-screen';

async function openViewer(openApp, customer, job, options = {}) {
  const { page } = await openApp(customer, { path: `/jobs/${job.id}`, ...options });
  await expandSheet(page);
  await pressButton(page, 'View photo 2');
  return page;
}

test('the camera', async ({ openApp }) => {
  const { driver, job } = await createJobInStatus('en_route_pickup');
  const phone = await openApp(driver, { path: `/active-job/${job.id}`, position: job.pickup });
  const { page } = phone;

  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take photo');
  await captureWhenShown(page, 'camera/review', 'Retake');

  await pressButton(page, 'Add another');
  await captureScreen(page, 'camera/viewfinder');

  await pressButton(page, 'Close camera');
  await captureWhenShown(page, 'camera/discard', 'Discard 1 photo?');

  await pressButton(page, 'Keep');
  await phone.setPermission('camera', 'denied');
  await phone.setDevice({ isForeground: false });
  await phone.setDevice({ isForeground: true });
  await captureWhenShown(page, 'camera/denied', 'Camera access is off');
});

test('the photo viewer', async ({ openApp }) => {
  const customer = await createUser('customer');
  const job = await bookJob(customer, { itemPhotoCount: 4 });
  const page = await openViewer(openApp, customer, job);
  await captureWhenShown(page, 'camera/viewer', 'Photo 2 of 4');
  await page.close();

  const beforeLoad = (newPage) => newPage.route(`${getApiUrl()}/photos/**`, (route) => route.abort());
  const offlinePage = await openViewer(openApp, customer, job, { beforeLoad });
  await captureWhenShown(offlinePage, 'camera/viewer-error', 'This photo didn’t load');
});
