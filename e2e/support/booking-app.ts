import { randomUUID } from 'node:crypto';

import { expect, type Page, type Route } from '@playwright/test';

import { DROPOFF_ADDRESS, findStop, getApiUrl, PICKUP_ADDRESS, type TestUser } from './api';
import { fillCard } from './money-app';

/** Outside the service area. */
export const ARLINGTON_ADDRESS = '1100 Wilson Blvd, Arlington, VA 22209';
export const ARLINGTON_POSITION = { lat: 38.8816, lng: -77.091 };

const SHORT_QUOTE_LIFETIME_MS = 3000;

type BookingOptions = { pickup?: string; dropoff?: string; description?: string; size?: string };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens below the top of the stack keep their text in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getStopField(page: Page, stop: 'Pickup' | 'Drop-off') {
  return page.getByRole('textbox', { name: `${stop} address` });
}

export function getSizeOption(page: Page, size: string) {
  return page.getByRole('radio', { name: new RegExp(`^${size},`) });
}

export function getConfirmButton(page: Page) {
  return getButton(page, /^Confirm · /);
}

export async function saveAddress(customer: TestUser, name: string, address: string, details = {}) {
  const stop = { ...(await findStop(customer, address)), ...details };
  await customer.http.put(`/saved-addresses/${randomUUID()}`, { name, stop });
}

export async function openNewJob(page: Page) {
  await getButton(page, 'Where from / to').click();
  await expect(page.getByRole('heading', { name: 'Pickup and drop-off' })).toBeVisible();
}

/** Types `text` into a stop's field and takes the first suggestion that contains `suggestion`. */
export async function chooseAddress(page: Page, stop: 'Pickup' | 'Drop-off', text: string, suggestion = text) {
  await getStopField(page, stop).fill(text);
  await page.getByTestId('suggestions').getByRole('button', { name: suggestion }).first().click();
}

/** From Home to the What step. */
export async function enterStops(
  page: Page,
  { pickup = PICKUP_ADDRESS, dropoff = DROPOFF_ADDRESS }: BookingOptions = {},
) {
  await openNewJob(page);
  await chooseAddress(page, 'Pickup', pickup);
  await chooseAddress(page, 'Drop-off', dropoff);
  await getButton(page, 'Continue').click();
}

/** From the What step to the When step. */
export async function enterItem(page: Page, { description = 'Oak dresser', size = 'Medium' }: BookingOptions = {}) {
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await getSizeOption(page, size).click();
  await getButton(page, 'Continue').click();
}

/** Adds a photo from the camera on the What step. */
export async function takeItemPhoto(page: Page) {
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}

function waitForPost(page: Page, path: string) {
  return page.waitForResponse((response) => {
    return response.url() === getApiUrl() + path && response.request().method() === 'POST';
  });
}

/** From the When step to Quote. Returns the server's quote. */
export async function requestQuote(page: Page) {
  const [response] = await Promise.all([waitForPost(page, '/quotes'), getButton(page, /^See price/).click()]);
  await expect(getConfirmButton(page)).toBeVisible();
  return response.json();
}

/** From Home to Quote, for a haul now. Returns the server's quote. */
export async function openQuote(page: Page, options: BookingOptions = {}) {
  await enterStops(page, options);
  await enterItem(page, options);
  return requestQuote(page);
}

/** Waits for a job's screen, and returns the job's id. */
export async function waitForJobScreen(page: Page): Promise<string> {
  await page.waitForURL(/\/jobs\/[\w-]+$/);
  return page.url().split('/').at(-1)!;
}

/** Drags the topmost map, which moves its pin by the opposite distance in pixels. */
export async function dragMap(page: Page, deltaX: number, deltaY: number) {
  const map = page.getByTestId('map').filter({ visible: true });
  await expect(map).not.toHaveAttribute('aria-busy', 'true');
  const box = (await map.boundingBox())!;
  const start = { x: box.x + box.width / 2 - deltaX / 2, y: box.y + box.height / 3 - deltaY / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 8 });
  await page.mouse.up();
}

/** Makes the app receive its next quote with `fields`, and with a few seconds to live. */
export async function shortenNextQuote(page: Page, fields: object = {}) {
  const shortenQuote = async (route: Route) => {
    const response = await route.fetch();
    const expiresAt = new Date(Date.now() + SHORT_QUOTE_LIFETIME_MS).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields, expiresAt } });
  };
  await page.route(`${getApiUrl()}/quotes`, shortenQuote, { times: 1 });
}

/** Adds a card from Quote, which then selects it. */
export async function addCardOnQuote(page: Page, number: string, { isFirst = true } = {}) {
  if (!isFirst) await getButton(page, /Change$/).click();
  await getButton(page, 'Add a card').click();
  await fillCard(page, number);
  await getButton(page, 'Save card').click();
  await expect(getButton(page, new RegExp(`${number.slice(-4)} Change$`))).toBeVisible();
}
