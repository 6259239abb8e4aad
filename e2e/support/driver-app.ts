import type { Coordinate } from '@longbed/shared';
import { expect } from '@playwright/test';

import { createJobInStatus, createUser, offsetNorth, type JobOptions, type TestUser } from './api';
import { getButton } from './booking-app';
import type { Phone, PhoneOptions } from './phone';

type OpenApp = (user: TestUser, options?: PhoneOptions) => Promise<Phone>;

/** Signs `driver` in again, as on another phone. */
export function createSecondSession(driver: TestUser): Promise<TestUser> {
  return createUser('driver', { email: driver.user.email });
}

export async function tapGoOnline({ page }: Phone) {
  await getButton(page, 'Go Online').click();
  await expect(getButton(page, 'Go Offline')).toBeVisible();
}

/** Takes `count` photos with the camera of the current step. */
export async function takeJobPhotos({ page }: Phone, count = 1) {
  await getButton(page, 'Add a photo').click();
  for (let index = 0; index < count; index++) {
    await getButton(page, 'Take photo').click();
    await page.getByRole('button', { name: index < count - 1 ? 'Add another' : /^Use / }).click();
  }
  await expect(getButton(page, `Remove photo ${count}`)).toBeVisible();
}

/** Drives to `stop`, takes `photoCount` photos there and taps `stepLabel`. */
export async function finishStop(phone: Phone, stop: Coordinate, stepLabel: string, photoCount = 1) {
  await phone.moveTo(stop);
  await takeJobPhotos(phone, photoCount);
  await getButton(phone.page, stepLabel).click();
}

export function getStep({ page }: Phone, name: 'To pickup' | 'Load' | 'To drop-off' | 'Deliver') {
  return page.getByRole('progressbar', { name: new RegExp(`^Step \\d of 4: ${name}$`) });
}

/** Opens the app of a driver whose job is in `status`, `distanceMeters` north of the next stop. */
export async function openActiveJob(
  openApp: OpenApp,
  status: 'en_route_pickup' | 'loaded',
  { distanceMeters = 1000, ...jobOptions }: JobOptions & { distanceMeters?: number } = {},
) {
  const { customer, driver, job } = await createJobInStatus(status, jobOptions);
  const position = offsetNorth(status === 'loaded' ? job.dropoff : job.pickup, distanceMeters);
  const phone = await openApp(driver, { position });
  await expect(getButton(phone.page, 'Report a problem')).toBeVisible();
  return { customer, driver, job, phone, page: phone.page };
}
