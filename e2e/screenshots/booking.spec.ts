import {
  bookJob,
  captureScreen,
  completeJob,
  createJobInStatus,
  createUser,
  DROPOFF_ADDRESS,
  expect,
  getApiUrl,
  PICKUP_ADDRESS,
  test,
} from '../support';
import {
  addCard,
  CAPTURE_FAILURE_CARD_NUMBER,
  chooseAddress,
  DECLINED_CARD_NUMBER,
  enterItem,
  enterStops,
  getButton,
  getConfirmButton,
  getSizeOption,
  getStopField,
  getVisibleText,
  openNewJob,
  openQuote,
  requestQuote,
  saveAddress,
  shortenNextQuote,
} from '../support/booking-app';

const ARLINGTON_POSITION = { lat: 38.8816, lng: -77.091 };
const HOUR_MS = 60 * 60 * 1000;

async function captureWithText(page, name: string, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `booking/${name}`);
}

async function createReturningCustomer() {
  const customer = await createUser('customer', { displayName: 'Sam Rivera' });
  await saveAddress(customer, 'Home', DROPOFF_ADDRESS, { unit: '3C', floor: 3, hasElevator: true });
  await saveAddress(customer, 'Grandmother’s storage unit on Kenyon', '1342 Kenyon St NW');
  const scheduledFor = new Date((Math.floor(Date.now() / HOUR_MS) + 75) * HOUR_MS).toISOString();
  await bookJob(customer, { scheduledFor });
  return customer;
}

test('home', async ({ openApp }) => {
  const phone = await openApp(await createUser('customer'));
  await captureWithText(phone.page, 'home-first-haul', 'Book your first haul');
  await getButton(phone.page, 'Now').click();
  await captureWithText(phone.page, 'home-timing', 'When do you need a truck?');
  await getButton(phone.page, 'Close').click();
  await phone.moveTo(ARLINGTON_POSITION);
  await getButton(phone.page, 'Center on my location').click();
  await captureWithText(phone.page, 'home-outside-area', 'We haul in');
  await phone.setPermission('location', 'denied');
  await getButton(phone.page, 'Center on my location').click();
  await captureWithText(phone.page, 'home-location-denied', 'Location is off');

  const customer = await createReturningCustomer();
  const { page } = await openApp(customer);
  await captureWithText(page, 'home-returning', 'Scheduled');
  await createJobInStatus('en_route_pickup', { customer, itemDescription: 'Three-seat sleeper couch with a chaise' });
  await getButton(page, /^Home /).click();
  await captureWithText(page, 'where-known-addresses', 'Set on map');
  await getButton(page, 'Back').click();
  await captureWithText(page, 'home-busy', 'Finish your booking');
});

test('where', async ({ openApp }) => {
  const customer = await createUser('customer');
  const phone = await openApp(customer);
  const { page } = phone;
  await openNewJob(page);
  await captureWithText(page, 'where-empty', 'Type or paste');
  await chooseAddress(page, 'Pickup', `${PICKUP_ADDRESS} apt 2`, PICKUP_ADDRESS);
  await getStopField(page, 'Drop-off').fill('1005 E');
  await captureWithText(page, 'where-suggestions', '1005 E St NE');
  await getStopField(page, 'Drop-off').fill('zzqqx');
  await captureWithText(page, 'where-no-matches', 'No matches');
  await getStopField(page, 'Drop-off').fill('1100 Wilson Blvd, Arlington, VA 22209');
  await captureWithText(page, 'where-out-of-area', 'Not in our area yet');
  await page.route('**/places/suggest*', (route) => route.abort());
  await getStopField(page, 'Drop-off').fill('home depot');
  await captureWithText(page, 'where-offline', 'Retry');
  await page.unrouteAll();

  await chooseAddress(page, 'Drop-off', '1399 Kenyon St NW', 'set the exact spot');
  await captureWithText(page, 'pin-approximate', 'In our area');
  await phone.moveTo(ARLINGTON_POSITION);
  await getButton(page, 'Move the pin to my location').click();
  await captureWithText(page, 'pin-out-of-area', 'Not in our area yet');
  await getButton(page, 'Back').click();

  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  await captureWithText(page, 'where-route', 'From $');
  await getButton(page, /^Pickup details/).click();
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('555');
  await getButton(page, 'Save details').click();
  await captureWithText(page, 'stop-details', 'Enter a 10-digit');
});

test('what and when', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await enterStops(page);
  await getButton(page, 'Continue').click();
  await captureWithText(page, 'what-invalid', 'Choose a size');
  await page.getByRole('textbox', { name: 'Description' }).fill('Three-seat couch');
  await getSizeOption(page, 'Large').click();
  await page.route(`${getApiUrl()}/photos`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await captureWithText(page, 'what-upload-failed', 'A photo didn’t upload');
  await getButton(page, /^Retry/).click();
  await expect(getButton(page, 'Continue')).toBeEnabled();
  await expect(getVisibleText(page, 'We can’t reach Longbed')).toBeHidden();
  await captureWithText(page, 'what', 'Photos · 1 of 4');

  await getButton(page, 'Continue').click();
  await captureWithText(page, 'when-now', 'From 2 hours');
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await captureWithText(page, 'when-first-day', 'Eastern Time');
  await page
    .getByRole('radio', { name: /^\w{3}, \w{3} \d+$/ })
    .nth(-2)
    .click();
  await page.getByRole('radio', { name: '10:30 AM' }).click();
  await captureWithText(page, 'when-scheduled', 'See price');
  await requestQuote(page);
  await getButton(page, 'Show more').click();
  await captureWithText(page, 'quote-scheduled-expanded', '1 photo');
});

test('quote', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await enterStops(page);
  await enterItem(page, { description: 'Three-seat couch', size: 'Large' });
  let heldRoute;
  await page.route(`${getApiUrl()}/quotes`, (route) => void (heldRoute = route));
  await getButton(page, 'See price').click();
  await captureWithText(page, 'quote-loading', 'Getting your price');
  await heldRoute.abort();
  await page.unrouteAll();
  await captureWithText(page, 'quote-offline', 'No connection');

  await shortenNextQuote(page, { priceCents: 7400 });
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'quote-price-changed', 'The price changed');
  await page.route(`${getApiUrl()}/jobs`, (route) => route.abort(), { times: 1 });
  await getConfirmButton(page).click();
  await captureWithText(page, 'quote-unanswered', 'We didn’t hear back');
});

test('quote payment', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  const { page } = await openApp(customer);
  await openQuote(page, { description: 'Three-seat couch', size: 'Large' });
  await captureWithText(page, 'quote-no-card', 'Add a card');
  await addCard(page, CAPTURE_FAILURE_CARD_NUMBER);
  await captureWithText(page, 'quote', 'Change');
  await addCard(page, DECLINED_CARD_NUMBER, { isFirst: false });
  await getConfirmButton(page).click();
  await captureWithText(page, 'quote-declined', 'declined');

  const { driver, job } = await createJobInStatus('loaded', { customer });
  await completeJob(driver, job);
  await captureWithText(page, 'quote-unpaid', 'to book your next haul');
});

test('saved addresses', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { path: '/addresses' });
  await captureWithText(page, 'saved-empty', 'No saved addresses yet');
  await getButton(page, 'Add an address').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('home depot');
  await captureWithText(page, 'saved-search', 'The Home Depot');
  await page.getByRole('button', { name: 'The Home Depot' }).first().click();
  await getButton(page, 'Work').click();
  await captureWithText(page, 'saved-form', 'Save this address');

  const returningPhone = await openApp(await createReturningCustomer(), { path: '/addresses' });
  await captureWithText(returningPhone.page, 'saved-list', '3rd floor');
});

test('home and saved addresses without data', async ({ openApp }) => {
  let heldRoute;
  const phone = await openApp(await createUser('customer'), {
    path: '/addresses',
    async beforeLoad(newPage) {
      await newPage.route(`${getApiUrl()}/saved-addresses`, (route) => void (heldRoute = route));
      await newPage.route(`${getApiUrl()}/jobs?*`, (route) => route.abort());
    },
  });
  const { page } = phone;
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'booking/saved-loading');

  await page.route(`${getApiUrl()}/saved-addresses`, (route) => route.abort());
  await heldRoute.abort();
  await captureWithText(page, 'saved-error', 'No connection');

  await getButton(page, 'Back').click();
  await phone.setDevice({ isConnected: false });
  await captureWithText(page, 'home-offline', 'Reconnecting');
});

test('steps whose requests fail', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await page.route(`${getApiUrl()}/tier-prices`, (route) => route.abort());
  await openNewJob(page);
  await page.route('**/places/reverse*', (route) => route.abort());
  await chooseAddress(page, 'Pickup', '1399 Kenyon St NW', 'set the exact spot');
  await captureWithText(page, 'pin-error', 'Retry');
  await getButton(page, 'Back').click();

  await chooseAddress(page, 'Pickup', PICKUP_ADDRESS);
  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  await captureWithText(page, 'where-route-error', 'Retry');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'What’s the item?')).toBeVisible();
  await captureWithText(page, 'what-prices-error', 'Retry');

  await enterItem(page);
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await captureWithText(page, 'when-error', 'No connection');

  await page.route(`${getApiUrl()}/tier-prices`, () => {});
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'booking/when-loading');
});
