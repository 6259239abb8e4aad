import { decodePolyline, formatMoney, getDistanceMeters } from '@longbed/shared';

import { createUser, expect, findStop, offsetNorth, PICKUP_ADDRESS, test, waitForJobStatus } from '../support';
import { getButton, getConfirmButton, getVisibleText, openQuote, waitForJobScreen } from '../support/booking-app';
import { finishStop, getStep, tapGoOnline } from '../support/driver-app';
import { getGatewayTotals } from '../support/money-app';
import { createEmailAddress, enterSentCode, submitIdentifier } from '../support/sign-in';

const MARKER_TOLERANCE_METERS = 15;

async function signInThroughApp(openApp, role, displayName, phoneOptions = {}) {
  const email = createEmailAddress();
  const user = await createUser(role, { email, displayName });
  const phone = await openApp(null, phoneOptions);
  await submitIdentifier(phone.page, email);
  await enterSentCode(phone.page, email);
  return { user, phone, page: phone.page };
}

test('a customer and a driver take a haul from sign-in to paid, in two browsers', async ({ openApp }) => {
  test.slow();
  const customer = await signInThroughApp(openApp, 'customer', 'Maya Collins');
  const position = offsetNorth(await findStop(customer.user, PICKUP_ADDRESS), 1000);
  const driver = await signInThroughApp(openApp, 'driver', 'Dana Brooks', { position });
  await tapGoOnline(driver.phone);

  const quote = await test.step('the quote is the formula’s price for the road route', async () => {
    const mediumQuote = await openQuote(customer.page, { size: 'Medium' });
    const expectedDollars = Math.round(25 + 1.6 * mediumQuote.distanceKm + 15);

    expect(Math.abs(mediumQuote.distanceKm - 10)).toBeLessThan(1);
    expect(mediumQuote.distanceKm * 1000).toBeGreaterThan(getDistanceMeters(mediumQuote.pickup, mediumQuote.dropoff));
    await expect(getConfirmButton(customer.page)).toHaveAccessibleName(`Confirm · $${expectedDollars}`);
    return mediumQuote;
  });
  const expectedShareCents = (quote.priceCents * 85) / 100;

  await getConfirmButton(customer.page).click();
  const jobId = await waitForJobScreen(customer.page);

  await test.step('the driver accepts and loads', async () => {
    await expect(driver.page.getByRole('dialog', { name: 'Job offer' })).toContainText(formatMoney(expectedShareCents));
    await getButton(driver.page, 'Accept').click();
    await expect(getVisibleText(customer.page, 'Dana is on the way')).toBeVisible();

    await finishStop(driver.phone, quote.pickup, 'Start Job');
    await expect(getStep(driver.phone, 'To drop-off')).toBeVisible();
    await expect(getVisibleText(customer.page, 'Dana has your item')).toBeVisible();
  });

  await test.step('the customer’s truck follows the driver along the route’s streets', async () => {
    const route = decodePolyline(quote.polyline);
    for (const share of [0.25, 0.5, 0.75]) {
      const streetPoint = route[Math.floor(route.length * share)];
      await driver.phone.moveTo(streetPoint);

      const getMarkerError = async () => getDistanceMeters(await customer.phone.getMarkerPosition(), streetPoint);
      await expect.poll(getMarkerError).toBeLessThan(MARKER_TOLERANCE_METERS);
    }
  });

  await test.step('the delivery is paid, and the ledger holds 85%', async () => {
    await finishStop(driver.phone, quote.dropoff, 'Mark Complete');
    await waitForJobStatus(customer.user, jobId, 'paid');
    await expect(customer.page.getByRole('heading', { name: /Delivered/ }).first()).toBeVisible();

    const agent = await createUser('ops');
    const { data: money } = await agent.http.get(`/ops/jobs/${jobId}/money`);
    expect(money.ledgerEntries).toMatchObject([{ driverId: driver.user.user.id, amountCents: expectedShareCents }]);
    expect(await getGatewayTotals(customer.user)).toMatchObject({ capturedCents: quote.priceCents, heldCents: 0 });

    await getButton(driver.page, 'Done').click();
    await expect(driver.page.getByRole('button', { name: /^Today/i })).toContainText(formatMoney(expectedShareCents));
  });
});
