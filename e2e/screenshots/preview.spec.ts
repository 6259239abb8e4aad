import { captureScreen, expect, test } from '../support';

test('preview workbench', async ({ openContext, previewUrl }) => {
  const page = await (await openContext()).newPage();
  await page.goto(previewUrl);
  await expect(page.frameLocator('iframe').getByLabel('Phone or email')).toBeVisible();

  await captureScreen(page, 'preview/workbench', { viewports: [{ width: 1440, height: 900 }] });
});
