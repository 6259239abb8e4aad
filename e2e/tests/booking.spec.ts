import {
  createUser,
  DROPOFF_ADDRESS,
  expect,
  findStop,
  getJob,
  offsetNorth,
  Phone,
  PICKUP_ADDRESS,
  test,
  type TestUser,
} from '../support';
import {
  enterItem,
  enterStops,
  getButton,
  getConfirmButton,
  getSizeOption,
  getStopField,
  getVisibleText,
  openQuote,
  requestQuote,
  saveAddress,
  takeItemPhoto,
  waitForJobScreen,
} from '../support/booking-app';

const DAY_MS = 24 * 60 * 60 * 1000;
const AREA_TIMEZONE = 'America/New_York';

/** Returns noon UTC of the date that is `dayCount` days after today in the service area. */
function getAreaDate(dayCount: number) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: AREA_TIMEZONE });
  return new Date(Date.parse(`${today}T12:00:00Z`) + dayCount * DAY_MS);
}

function formatDay(date: Date) {
  return date.toLocaleDateString('en-US', { timeZone: 'UTC', weekday: 'short', month: 'short', day: 'numeric' });
}

async function getRoadDistanceKm(customer: TestUser, dropoffAddress: string): Promise<number> {
  const stops = { pickup: await findStop(customer, PICKUP_ADDRESS), dropoff: await findStop(customer, dropoffAddress) };
  return (await customer.http.post('/route', stops)).data.distanceKm;
}

/** Returns an address that is 9.8 to 10.2 km by road from PICKUP_ADDRESS on the imported map. */
async function findAddressAtTenKm(customer: TestUser): Promise<string> {
  const start = await findStop(customer, DROPOFF_ADDRESS);
  for (let northMeters = 400; northMeters >= -1000; northMeters -= 50) {
    const { data: place } = await customer.http.get('/places/reverse', { params: offsetNorth(start, northMeters) });
    if (place.kind !== 'address' || !place.inServiceArea) continue;
    if (Math.abs((await getRoadDistanceKm(customer, place.label)) - 10) <= 0.2) return place.label;
  }
  throw new Error(`No address near ${DROPOFF_ADDRESS} is 10 km by road from ${PICKUP_ADDRESS}`);
}

test('acceptance 1: a new customer’s Medium haul of 10 km by road is quoted $56', async ({ openApp }) => {
  const customer = await createUser('customer');
  const dropoff = await findAddressAtTenKm(customer);
  const { page } = await openApp(customer);
  await expect(getVisibleText(page, 'Book your first haul')).toBeVisible();

  await openQuote(page, { dropoff, size: 'Medium' });

  await expect(page.getByTestId('quote-price')).toContainText('$56');
  await expect(getButton(page, 'Confirm · $56')).toBeEnabled();
});

test('acceptance 1: the size picker and the quote show the formula’s price for the route', async ({ openApp }) => {
  const customer = await createUser('customer');
  const distanceKm = await getRoadDistanceKm(customer, DROPOFF_ADDRESS);
  const expectedPrice = `$${Math.round(25 + 1.6 * distanceKm + 15)}`;
  const { page } = await openApp(customer);

  await enterStops(page);
  await expect(getSizeOption(page, 'Medium')).toContainText(expectedPrice);
  await enterItem(page, { size: 'Medium' });
  await requestQuote(page);

  await expect(page.getByTestId('quote-price')).toContainText(expectedPrice);
});

test('acceptance 3: a slot 7 days out is unavailable, and one 5 days out is booked in area time', async ({
  openContext,
  previewUrl,
}) => {
  const customer = await createUser('customer');
  const viewport = { width: 390, height: 844 };
  const context = await openContext({ baseURL: previewUrl, viewport, timezoneId: 'Asia/Tokyo' });
  const { page } = await Phone.open(context, customer, {});
  await enterStops(page);
  await enterItem(page);
  await page.getByRole('radio', { name: 'Schedule' }).click();

  await expect(page.getByRole('radio', { name: `${formatDay(getAreaDate(7))}, unavailable` })).toBeDisabled();
  await page.getByRole('radio', { name: formatDay(getAreaDate(5)), exact: true }).click();
  await expect(getVisibleText(page, 'Morning · Eastern Time')).toBeVisible();
  await page.getByRole('radio', { name: '10:30 AM' }).click();
  await requestQuote(page);
  await expect(getVisibleText(page, `${formatDay(getAreaDate(5)).slice(0, 3)} 10:30 AM`)).toBeVisible();
  await getConfirmButton(page).click();

  const job = await getJob(customer, await waitForJobScreen(page));
  expect(job.status).toBe('scheduled');
  expect(job.scheduledFor).toMatch(new RegExp(`^${getAreaDate(5).toISOString().slice(0, 10)}T10:30:00-0[45]:00$`));
});

test('a returning customer books between saved addresses in 7 taps', async ({ openApp }) => {
  const customer = await createUser('customer');
  await saveAddress(customer, 'Work', PICKUP_ADDRESS);
  await saveAddress(customer, 'Home', DROPOFF_ADDRESS, { unit: '3C' });
  let tapCount = 0;
  const { page } = await openApp(customer, {
    async beforeLoad(newPage) {
      await newPage.exposeFunction('countTap', () => tapCount++);
      await newPage.addInitScript('addEventListener("pointerdown", () => countTap(), true)');
    },
  });

  await getButton(page, /^Home /).click();
  await expect(getStopField(page, 'Pickup')).toBeFocused();
  await getButton(page, /^Work /).click();
  await page.getByRole('textbox', { name: 'Description' }).click();
  await page.keyboard.type('Standing desk');
  await getSizeOption(page, 'Medium').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'See price').click();
  await getConfirmButton(page).click();

  expect(await getJob(customer, await waitForJobScreen(page))).toMatchObject({
    itemDescription: 'Standing desk',
    pickup: { label: PICKUP_ADDRESS },
    dropoff: { label: DROPOFF_ADDRESS, unit: '3C' },
  });
  expect(tapCount).toBe(7);
});

test('the draft survives Back and a restart, and is booked with its photo', async ({ openApp }) => {
  const customer = await createUser('customer');
  const phone = await openApp(customer);
  const { page } = phone;
  await enterStops(page);
  await page.getByRole('textbox', { name: 'Description' }).fill('Three-seat couch');
  await getSizeOption(page, 'Large').click();
  await page.getByRole('switch', { name: 'Someone will help lift' }).click();
  await page.getByRole('textbox', { name: 'Note for the driver' }).fill('Use the side gate');
  await takeItemPhoto(page);
  await expect(getVisibleText(page, 'Photos · 1 of 4')).toBeVisible();
  await getButton(page, 'Back').click();

  await phone.restart();

  await getButton(page, /^Finish your booking/).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('Three-seat couch');
  await getButton(page, 'Continue').click();
  await requestQuote(page);
  await getConfirmButton(page).click();
  expect(await getJob(customer, await waitForJobScreen(page))).toMatchObject({
    sizeTier: 'large',
    hasLiftingHelp: true,
    note: 'Use the side gate',
    photos: [{ purpose: 'item' }],
    pickup: { label: PICKUP_ADDRESS },
    dropoff: { label: DROPOFF_ADDRESS },
  });
});
