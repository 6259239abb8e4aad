import type { Page } from '@playwright/test';

import {
  createJobInStatus,
  createUser,
  completeJob,
  DROPOFF_ADDRESS,
  expect,
  test as baseTest,
  waitForJobStatus,
  type TestUser,
} from '../support';
import { chooseAddress, getButton, getVisibleText, openNewJob } from '../support/booking-app';
import { createAgent, SOUTHERN_BOUNDARY, submitDialog, uploadBoundary, waitUntilLoaded } from '../support/console';

async function fetchArea(agent: TestUser) {
  return (await agent.http.get('/ops/service-areas')).data.items[0];
}

// Every other test books in this area, so it is restored afterwards.
const test = baseTest.extend<{ agent: TestUser }>({
  agent: async ({}, use) => {
    const agent = await createAgent();
    const area = await fetchArea(agent);
    await use(agent);
    await agent.http.put(`/ops/service-areas/${area.id}/boundary`, { geojson: area.boundary });
    await agent.http.post(`/ops/service-areas/${area.id}/activate`);
  },
});

async function shrinkBoundary(page: Page) {
  await uploadBoundary(page, JSON.stringify(SOUTHERN_BOUNDARY));
  await submitDialog(page, 'Save boundary…', {}, 'Save boundary');
}

test('shrinking the boundary makes an address "Not in our area yet"', async ({ agent, openApp, openConsole }) => {
  const page = await openConsole(agent, '/service-areas');

  await shrinkBoundary(page);

  await page.getByLabel('Address or store').fill(DROPOFF_ADDRESS);
  await expect(page.getByRole('button', { name: DROPOFF_ADDRESS }).first()).toContainText('Not in our area yet');
  const phone = await openApp(await createUser('customer'));
  await openNewJob(phone.page);
  await chooseAddress(phone.page, 'Drop-off', DROPOFF_ADDRESS);
  await expect(getVisibleText(phone.page, 'Not in our area yet').first()).toBeVisible();
  await expect(getButton(phone.page, 'Continue')).toBeDisabled();
});

test('a booked job is delivered outside the new boundary', async ({ agent, openConsole }) => {
  const { customer, driver, job } = await createJobInStatus('loaded');

  await shrinkBoundary(await openConsole(agent, '/service-areas'));
  await completeJob(driver, job);

  await waitForJobStatus(customer, job.id, 'paid');
});

test('dragging a vertex inward saves a smaller boundary', async ({ agent, openConsole }) => {
  const area = await fetchArea(agent);
  const { data: rectangle } = await agent.http.put(`/ops/service-areas/${area.id}/boundary`, {
    geojson: SOUTHERN_BOUNDARY,
  });
  const page = await openConsole(agent, '/service-areas');
  await getButton(page, 'Edit boundary').click();
  await expect(page.getByText('New size')).toBeVisible();
  await waitUntilLoaded(page);

  // The camera fits the boundary with a margin of 36 px. The rectangle is square on the map, so its corner is known.
  const box = (await page.getByTestId('map').boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const halfSide = Math.min(box.width, box.height) / 2 - 36;
  await page.mouse.move(center.x + halfSide, center.y - halfSide);
  await page.mouse.down();
  await page.mouse.move(center.x + halfSide / 2, center.y - halfSide / 2, { steps: 10 });
  await page.mouse.up();
  await submitDialog(page, 'Save boundary…', {}, 'Save boundary');

  expect((await fetchArea(agent)).areaKm2 / rectangle.areaKm2).toBeCloseTo(0.75, 1);
});

test('a file that is no valid boundary is refused with the cause', async ({ agent, openConsole }) => {
  const page = await openConsole(agent, '/service-areas');
  const [southWest, southEast, northEast, northWest] = SOUTHERN_BOUNDARY.coordinates[0];

  await uploadBoundary(page, '<kml>');
  await expect(page.getByRole('alert')).toHaveText('area.geojson isn’t JSON. Export the boundary as GeoJSON.');
  const crossedRing = [southWest, northEast, southEast, northWest, southWest];
  await uploadBoundary(page, JSON.stringify({ type: 'Polygon', coordinates: [crossedRing] }));

  await expect(page.getByRole('alert')).toContainText('The boundary crosses itself');
});

test('an area is deactivated and activated', async ({ agent, openConsole }) => {
  const page = await openConsole(agent, '/service-areas');

  await submitDialog(page, 'Deactivate…', {}, 'Deactivate area');
  expect((await agent.http.get('/service-areas')).data.items).toEqual([]);
  await submitDialog(page, 'Activate…', {}, 'Activate area');

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});
