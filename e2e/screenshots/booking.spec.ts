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
import { captureLoadStates, captureWhenShown } from '../support/account-screenshots';
import {
  addCardOnQuote,
  ARLINGTON_ADDRESS,
  ARLINGTON_POSITION,
  chooseAddress,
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
  takeItemPhoto,
} from '../support/booking-app';
import { getFutureSlot, LONG_ADDRESS } from '../support/job-screen';
import { captureWithKeyboard } from '../support/keyboard';
import { CAPTURE_FAILING_CARD, DECLINED_CARD } from '../support/money-app';

async function createReturningCustomer() {
  const customer = await createUser('customer', { displayName: 'Sam Rivera' });
  await saveAddress(customer, 'Home', DROPOFF_ADDRESS, { unit: '3C', floor: 3, hasElevator: true });
  await saveAddress(customer, 'Grandmother’s storage unit on Kenyon', '1342 Kenyon St NW', { label: LONG_ADDRESS });
  await bookJob(customer, { scheduledFor: getFutureSlot() });
  return customer;
}

test('home', async ({ openApp }) => {
  const phone = await openApp(await createUser('customer'));
  await captureWhenShown(phone.page, 'booking/home-first-haul', 'Book your first haul');
  await getButton(phone.page, 'Now').click();
  await captureWhenShown(phone.page, 'booking/home-timing', 'When do you need a truck?');
  await getButton(phone.page, 'Close').click();
  await phone.moveTo(ARLINGTON_POSITION);
  await getButton(phone.page, 'Center on my location').click();
  await captureWhenShown(phone.page, 'booking/home-outside-area', 'We haul in');
  await phone.setPermission('location', 'denied');
  await getButton(phone.page, 'Center on my location').click();
  await captureWhenShown(phone.page, 'booking/home-location-denied', 'Location is off');

  const customer = await createReturningCustomer();
  const { page } = await openApp(customer);
  await captureWhenShown(page, 'booking/home-returning', 'Scheduled');
  await createJobInStatus('en_route_pickup', { customer, itemDescription: 'Three-seat sleeper couch with a chaise' });
  await getButton(page, /^Home /).click();
  await captureWhenShown(page, 'booking/where-known-addresses', 'Set on map');
  await getButton(page, 'Back').click();
  await captureWhenShown(page, 'booking/home-busy', 'Finish your booking');
  await getButton(page, 'Discard this booking').click();
  await captureWhenShown(page, 'booking/home-discard', 'Discard this booking?');
});

test('home after a delivery', async ({ openApp }) => {
  const { customer } = await createJobInStatus('paid');
  const { page } = await openApp(customer);
  await captureWhenShown(page, 'booking/home-delivered', 'Your haul has arrived');
});

test('home while loading and offline', async ({ openApp }) => {
  const phone = await openApp(await createUser('customer'), {
    beforeLoad: (page) => page.route('**/jobs?filter=open', () => {}),
  });
  const { page } = phone;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCSS('opacity', '1');
  await captureScreen(page, 'booking/home-loading');
  await page.route('**/jobs?filter=open', (route) => route.abort());
  await phone.restart();
  await captureWhenShown(page, 'booking/home-error', 'Retry');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Book your first haul')).toBeVisible();
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'booking/home-offline', 'Reconnecting');
});

test('where', async ({ openApp }) => {
  const customer = await createUser('customer');
  const phone = await openApp(customer);
  const { page } = phone;
  await openNewJob(page);
  await captureWhenShown(page, 'booking/where-empty', 'Type or paste');
  await chooseAddress(page, 'Pickup', `${PICKUP_ADDRESS} apt 2`, PICKUP_ADDRESS);
  await getStopField(page, 'Drop-off').fill('1005 E');
  await captureWhenShown(page, 'booking/where-suggestions', '1005 E St NE');
  await captureWithKeyboard(getStopField(page, 'Drop-off'), 'booking/where-keyboard');
  await getStopField(page, 'Drop-off').fill('zzqqx');
  await captureWhenShown(page, 'booking/where-no-matches', 'No matches');
  await getStopField(page, 'Drop-off').fill(ARLINGTON_ADDRESS);
  await captureWhenShown(page, 'booking/where-out-of-area', 'Not in our area yet');
  await page.route('**/places/suggest*', () => {});
  await getStopField(page, 'Drop-off').fill('kenyon');
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toHaveCSS('opacity', '1');
  await captureScreen(page, 'booking/where-loading');
  await page.route('**/places/suggest*', (route) => route.abort());
  await getStopField(page, 'Drop-off').fill('home depot');
  await captureWhenShown(page, 'booking/where-error', 'Retry');
  await page.unrouteAll();

  await chooseAddress(page, 'Drop-off', '1399 Kenyon St NW', 'set the exact spot');
  await captureWhenShown(page, 'booking/pin-approximate', 'In our area');
  await phone.moveTo(ARLINGTON_POSITION);
  await getButton(page, 'Move the pin to my location').click();
  await captureWhenShown(page, 'booking/pin-out-of-area', 'Not in our area yet');
  await getButton(page, 'Back').click();

  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  await captureWhenShown(page, 'booking/where-route', 'From $');
  await getButton(page, /^Pickup details/).click();
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('555');
  await getButton(page, 'Save details').click();
  await captureWhenShown(page, 'booking/stop-details', 'Enter a 10-digit');
  await captureWithKeyboard(page.getByRole('textbox', { name: 'Contact phone' }), 'booking/stop-details-keyboard');
});

test('a booking with long text', async ({ openApp }) => {
  const customer = await createUser('customer');
  const details = { unit: 'Suite 1203-B', floor: 12, hasElevator: true, contactName: 'Bartholomew Featherstonehaugh' };
  await saveAddress(customer, 'Market', PICKUP_ADDRESS, { label: LONG_ADDRESS, ...details });
  const phone = await openApp(customer, { permissions: { location: 'denied' } });
  const { page } = phone;
  await getButton(page, /^Market /).click();
  await getButton(page, 'My location').click();
  await captureWhenShown(page, 'booking/where-location-denied', 'Location is off');
  await getButton(page, 'Not now').click();
  await getButton(page, /^Market /).click();
  await captureWhenShown(page, 'booking/where-same-stop', 'are the same');

  await chooseAddress(page, 'Pickup', DROPOFF_ADDRESS);
  await getButton(page, 'Continue').click();
  await enterItem(page, { description: 'Solid oak six-drawer dresser with a detachable mirror, and two nightstands' });
  await phone.setDevice({ isConnected: false });
  await captureWhenShown(page, 'booking/when-offline', 'You’re offline');
});

test('what and when', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await enterStops(page);
  await getButton(page, 'Continue').click();
  await captureWhenShown(page, 'booking/what-invalid', 'Choose a size');
  await page.getByRole('textbox', { name: 'Description' }).fill('Three-seat couch');
  await getSizeOption(page, 'Large').click();
  await page.route(`${getApiUrl()}/photos`, (route) => route.abort(), { times: 1 });
  await takeItemPhoto(page);
  await captureWhenShown(page, 'booking/what-upload-failed', 'A photo didn’t upload');
  await getButton(page, /^Retry/).click();
  await expect(getButton(page, 'Continue')).toBeEnabled();
  await expect(getVisibleText(page, 'We can’t reach Longbed')).toBeHidden();
  await captureWhenShown(page, 'booking/what', 'Photos · 1 of 4');
  await captureWithKeyboard(page.getByRole('textbox', { name: 'Note for the driver' }), 'booking/what-keyboard');

  await getButton(page, 'Continue').click();
  await captureWhenShown(page, 'booking/when-now', 'From 2 hours');
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await captureWhenShown(page, 'booking/when-first-day', 'Eastern Time');
  await page
    .getByRole('radio', { name: /^\w{3}, \w{3} \d+$/ })
    .nth(-2)
    .click();
  await page.getByRole('radio', { name: '10:30 AM' }).click();
  await captureWhenShown(page, 'booking/when-scheduled', 'See price');
  await requestQuote(page);
  await getButton(page, 'Show more').click();
  await captureWhenShown(page, 'booking/quote-scheduled-expanded', '1 photo');
});

test('quote', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await enterStops(page);
  await enterItem(page, { description: 'Three-seat couch', size: 'Large' });
  let heldRoute;
  await page.route(`${getApiUrl()}/quotes`, (route) => void (heldRoute = route));
  await getButton(page, 'See price').click();
  await captureWhenShown(page, 'booking/quote-loading', 'Getting your price');
  await heldRoute.abort();
  await page.unrouteAll();
  await captureWhenShown(page, 'booking/quote-offline', 'No connection');

  await shortenNextQuote(page, { priceCents: 7400 });
  await getButton(page, 'Retry').click();
  await captureWhenShown(page, 'booking/quote-price-changed', 'The price changed');
  await page.route(`${getApiUrl()}/jobs`, (route) => route.abort(), { times: 1 });
  await getConfirmButton(page).click();
  await captureWhenShown(page, 'booking/quote-unanswered', 'We didn’t hear back');
});

test('quote for a slot that has become too soon', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await enterStops(page);
  await enterItem(page);
  await page.route(`${getApiUrl()}/quotes`, (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), scheduledFor: '2020-01-01T12:00:00Z' } }),
  );
  await getButton(page, 'See price').click();
  await captureWhenShown(page, 'booking/quote-slot-passed', 'Pick another time');
});

test('quote payment', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  const { page } = await openApp(customer);
  await openQuote(page, { description: 'Three-seat couch', size: 'Large' });
  await captureWhenShown(page, 'booking/quote-no-card', 'Add a card');
  await addCardOnQuote(page, CAPTURE_FAILING_CARD);
  await captureWhenShown(page, 'booking/quote', 'Change');
  await addCardOnQuote(page, DECLINED_CARD, { isFirst: false });
  await getConfirmButton(page).click();
  await captureWhenShown(page, 'booking/quote-declined', 'declined');

  const { driver, job } = await createJobInStatus('loaded', { customer });
  await completeJob(driver, job);
  await captureWhenShown(page, 'booking/quote-unpaid', 'to book your next haul');
});

test('saved addresses', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), { path: '/addresses' });
  await captureWhenShown(page, 'booking/saved-empty', 'No saved addresses yet');
  await getButton(page, 'Add an address').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('home depot');
  await captureWhenShown(page, 'booking/saved-search', 'The Home Depot');
  await page.getByRole('button', { name: 'The Home Depot' }).first().click();
  await getButton(page, 'Work').click();
  await captureWhenShown(page, 'booking/saved-form', 'Save this address');

  const returningPhone = await openApp(await createReturningCustomer(), { path: '/addresses' });
  await captureWhenShown(returningPhone.page, 'booking/saved-list', '3rd floor');
  await returningPhone.setDevice({ isConnected: false });
  await captureWhenShown(returningPhone.page, 'booking/saved-offline', 'You’re offline');
  await getButton(returningPhone.page, /^Grandmother/).click();
  await getButton(returningPhone.page, 'Save address').click();
  await captureWhenShown(returningPhone.page, 'booking/saved-edit-failed', 'We can’t reach Longbed');
});

test('saved addresses while loading', async ({ openApp }) => {
  // The first load must fail too, or the app would show its stored cache.
  const { page } = await openApp(await createUser('customer'), {
    beforeLoad: (newPage) => newPage.route('**/saved-addresses', (route) => route.abort()),
  });
  await captureLoadStates(page, 'booking/saved', '**/saved-addresses', () => page.goto('/addresses'));
});

test('steps whose requests fail', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await page.route(`${getApiUrl()}/tier-prices`, (route) => route.abort());
  await openNewJob(page);
  let heldRoute;
  await page.route('**/places/reverse*', (route) => void (heldRoute = route));
  await chooseAddress(page, 'Pickup', '1399 Kenyon St NW', 'set the exact spot');
  await captureWhenShown(page, 'booking/pin-loading', 'Set the pickup');
  await page.route('**/places/reverse*', (route) => route.abort());
  await heldRoute.abort();
  await captureWhenShown(page, 'booking/pin-error', 'Retry');
  await getButton(page, 'Back').click();

  await chooseAddress(page, 'Pickup', PICKUP_ADDRESS);
  await chooseAddress(page, 'Drop-off', DROPOFF_ADDRESS);
  await captureWhenShown(page, 'booking/where-route-error', 'Retry');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'What’s the item?')).toBeVisible();
  await captureWhenShown(page, 'booking/what-prices-error', 'Retry');

  await enterItem(page);
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await captureWhenShown(page, 'booking/when-error', 'No connection');

  await page.route(`${getApiUrl()}/tier-prices`, () => {});
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, 'booking/when-loading');
});
