import { expect, type Page } from '@playwright/test';

import { captureScreen } from './screenshots';

export async function captureWhenShown(page: Page, name: string, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}

/** Opens a screen while the API requests that match `urlPattern` hang, and then fails them. */
export async function captureLoadStates(
  page: Page,
  name: string,
  urlPattern: string,
  openScreen: () => Promise<unknown>,
) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) =>
    route.request().isNavigationRequest() ? route.continue() : failure.then(() => route.abort()),
  );
  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toHaveCSS('opacity', '1');
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await captureScreen(page, `${name}-error`, { expectedText: 'No connection' });
  await page.unroute(urlPattern);
}
