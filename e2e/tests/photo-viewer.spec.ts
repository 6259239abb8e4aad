import { bookJob, createUser, expect, test } from '../support';
import { expandSheet } from '../support/job-screen';

async function openViewer(openApp) {
  const customer = await createUser('customer');
  const job = await bookJob(customer, { itemPhotoCount: 2 });
  const { page } = await openApp(customer, { path: `/jobs/${job.id}` });
  await expandSheet(page);
  await page.getByRole('button', { name: 'View photo 1' }).click();
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
  return page;
}

test('a double tap zooms the photo', async ({ openApp }) => {
  const page = await openViewer(openApp);
  const { width, height } = page.viewportSize();
  const getPhotoWidth = async () => (await page.getByRole('dialog').locator('img').first().boundingBox()).width;
  await expect.poll(getPhotoWidth).toBeCloseTo(width);

  await page.mouse.dblclick(width / 2, height / 2);

  await expect.poll(getPhotoWidth).toBeCloseTo(4 * width);
});

test('a thumbnail shows its photo', async ({ openApp }) => {
  const page = await openViewer(openApp);

  await page.getByRole('button', { name: 'Show photo 2' }).click();

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});
