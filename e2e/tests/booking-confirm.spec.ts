import { formatPrice } from '@longbed/shared';

import { createHttpClient, createUser, expect, getApiUrl, getJob, test, type TestUser } from '../support';
import {
  addCardOnQuote,
  enterItem,
  enterStops,
  getButton,
  getConfirmButton,
  getVisibleText,
  openQuote,
  requestQuote,
  shortenNextQuote,
  takeItemPhoto,
  waitForJobScreen,
} from '../support/booking-app';
import { APPROVED_CARD, DECLINED_CARD, getGatewayTotals } from '../support/money-app';

const HOUR_MS = 60 * 60 * 1000;

async function getBookingCounts(customer: TestUser) {
  const { data: jobs } = await customer.http.get('/jobs');
  const { heldCents } = await getGatewayTotals(customer);
  return { jobCount: jobs.items.length, heldCents };
}

/** The next Confirm reaches the server, and its response does not reach the app. */
async function dropConfirmResponse(page) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${getApiUrl()}/jobs`, dropResponse, { times: 1 });
}

function blockJobLookup(page) {
  return page.route('**/quotes/*/job', (route) => route.abort());
}

test('the countdown follows the server when the phone’s clock is 3 hours fast', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'), {
    beforeLoad: (newPage) => newPage.clock.setSystemTime(Date.now() + 3 * HOUR_MS),
  });

  await openQuote(page);

  await expect(getVisibleText(page, /^Locked for 9:\d\d$/)).toBeVisible();
});

test('a quote whose countdown ends is replaced, and the change of price is shown', async ({ openApp }) => {
  const { page } = await openApp(await createUser('customer'));
  await shortenNextQuote(page, { priceCents: 5400 });

  await openQuote(page);

  await expect(getVisibleText(page, /^The price changed from \$54 to \$5[5-9]$/)).toBeVisible();
  await expect(getButton(page, /^Confirm · \$5[5-9]$/)).toBeEnabled();
});

test('Confirm of an expired quote books nothing until the new quote is confirmed', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  const quote = await openQuote(page);
  await createHttpClient().post(`/dev/quotes/${quote.id}/expire`);

  await getConfirmButton(page).click();
  await expect(
    getVisibleText(page, `We refreshed your quote. It’s still ${formatPrice(quote.priceCents)}.`),
  ).toBeVisible();
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 0, heldCents: 0 });

  await getConfirmButton(page).click();
  await waitForJobScreen(page);
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 1, heldCents: quote.priceCents });
});

test('after a declined card, another card added in place books the same quote', async ({ openApp }) => {
  const customer = await createUser('customer', { hasCard: false });
  const { page } = await openApp(customer);
  const quote = await openQuote(page);
  await expect(getConfirmButton(page)).toBeDisabled();
  await addCardOnQuote(page, DECLINED_CARD);

  await getConfirmButton(page).click();
  await expect(getVisibleText(page, /declined/)).toBeVisible();
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 0, heldCents: 0 });

  await addCardOnQuote(page, APPROVED_CARD, { isFirst: false });
  await getConfirmButton(page).click();
  const jobId = await waitForJobScreen(page);
  expect((await customer.http.get(`/quotes/${quote.id}/job`)).data).toEqual({ jobId });
});

test('a draft whose photo the server no longer has is booked with it, on one hold', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  // The app sees a successful upload that the server never received, as after the server's purge.
  await page.route(`${getApiUrl()}/photos`, (route) => route.fulfill({ json: {} }), { times: 1 });
  await enterStops(page);
  await takeItemPhoto(page);
  await expect(getVisibleText(page, 'Photos · 1 of 4')).toBeVisible();
  await enterItem(page);
  const quote = await requestQuote(page);

  await getConfirmButton(page).click();

  expect((await getJob(customer, await waitForJobScreen(page))).photos).toHaveLength(1);
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 1, heldCents: quote.priceCents });
});

test('a lost Confirm response leads to the job without another tap', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer);
  const quote = await openQuote(page);
  await dropConfirmResponse(page);

  await getConfirmButton(page).click();

  await waitForJobScreen(page);
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 1, heldCents: quote.priceCents });
});

test('a second Confirm after a lost response books once', async ({ openApp }) => {
  const customer = await createUser('customer');
  const { page } = await openApp(customer, { beforeLoad: blockJobLookup });
  const quote = await openQuote(page);
  await dropConfirmResponse(page);
  await getConfirmButton(page).click();
  await expect(getVisibleText(page, 'We didn’t hear back')).toBeVisible();

  await getConfirmButton(page).click();

  await waitForJobScreen(page);
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 1, heldCents: quote.priceCents });
});

test('a restart after a lost Confirm response shows the job and drops the draft', async ({ openApp }) => {
  const customer = await createUser('customer');
  const phone = await openApp(customer, { beforeLoad: blockJobLookup });
  const { page } = phone;
  const quote = await openQuote(page);
  await dropConfirmResponse(page);
  await getConfirmButton(page).click();
  await expect(getVisibleText(page, 'We didn’t hear back')).toBeVisible();

  await phone.restart();
  await expect(getButton(page, /^Finish your booking/)).toBeVisible();
  await page.unrouteAll();

  await expect(getButton(page, /^Finish your booking/)).toBeHidden();
  await expect(getButton(page, /^Oak dresser/)).toBeVisible();
  expect(await getBookingCounts(customer)).toEqual({ jobCount: 1, heldCents: quote.priceCents });
});
