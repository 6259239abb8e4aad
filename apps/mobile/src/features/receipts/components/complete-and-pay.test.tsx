import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildJob, buildJobDriver } from '@/testing/builders';
import { fillFields } from '@/testing/form-actions';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { buildCard, buildReceipt, mockCards } from '@/testing/payments';
import { getCurrentRoute, pressButton, renderWithProviders } from '@/testing/render';

import { CompleteAndPay } from './complete-and-pay';

const TIP_PATH = '/jobs/job-1/tip';
const SUBMIT_LABEL = /^Send|View receipt/;

function renderCompleteAndPay(receipt = buildReceipt()) {
  const job = buildJob({ status: 'paid', paymentStatus: 'captured', chargeCents: 7600, driver: buildJobDriver() });
  mockCards(buildCard());
  httpMock.onGet('/jobs/job-1/receipt').reply(200, receipt);
  httpMock.onPost('/ratings').reply(200, {});
  renderWithProviders(<CompleteAndPay job={job} />, { routes: ['Receipt'] });
}

async function chooseOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

async function sendCustomTip(text: string) {
  await chooseOption(/Other/);
  await fillFields({ 'Tip amount': text });
  await pressButton(SUBMIT_LABEL);
}

function waitForReceipt() {
  return waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Receipt', params: { jobId: 'job-1' } }));
}

it('preselects no tip and no stars', async () => {
  renderCompleteAndPay();

  await screen.findByText('How did Dana do?');

  expect(screen.queryAllByRole('radio', { checked: true })).toHaveLength(0);
});

it('sends a preset tip and the rating, then opens the receipt', async () => {
  httpMock.onPost(TIP_PATH).reply(200, buildReceipt());
  renderCompleteAndPay();

  await chooseOption('5 stars');
  await fillFields({ Comment: ' Careful ' });
  await chooseOption(/15%/);
  await pressButton('Send $11.40 tip and rating');

  await waitForReceipt();
  expect(getSentBodies(TIP_PATH)).toEqual([{ amountCents: 1140, paymentMethodId: null }]);
  expect(getSentBodies('/ratings')).toEqual([{ jobId: 'job-1', stars: 5, comment: 'Careful' }]);
});

it('charges nothing after No tip', async () => {
  renderCompleteAndPay();

  await chooseOption(/20%/);
  await pressButton('No tip');
  await pressButton('View receipt');

  await waitForReceipt();
  expect(getSentBodies(TIP_PATH)).toEqual([]);
});

it.each([
  ['10', 1000],
  ['$10.00', 1000],
  ['10.5', 1050],
  [' 200 ', 20_000],
])('sends the typed tip %p as %p cents', async (text, amountCents) => {
  httpMock.onPost(TIP_PATH).reply(200, buildReceipt());
  renderCompleteAndPay();

  await sendCustomTip(text);

  await waitForReceipt();
  expect(getSentBodies(TIP_PATH)).toMatchObject([{ amountCents }]);
});

it.each([
  ['-5', 'A tip can’t be negative.'],
  ['200.01', 'The most you can tip is $200.'],
  ['ten', 'Enter an amount in dollars, like 10 or 12.50.'],
  ['10.555', 'Enter an amount in dollars, like 10 or 12.50.'],
])('refuses the typed tip %p with its reason', async (text, expectedMessage) => {
  renderCompleteAndPay();

  await sendCustomTip(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getSentBodies(TIP_PATH)).toEqual([]);
});

it('explains a tip that arrives after 24 hours', async () => {
  httpMock.onPost(TIP_PATH).reply(409, buildError('tip_window_closed'));
  renderCompleteAndPay();

  await sendCustomTip('10');

  expect(await screen.findByText(/Tips close 24 hours after delivery/)).toBeOnTheScreen();
});

it('offers a choice of card after a declined tip', async () => {
  httpMock.onPost(TIP_PATH).replyOnce(402, buildError('payment_declined')).onPost(TIP_PATH).reply(200, {});
  renderCompleteAndPay();
  await sendCustomTip('10');
  await screen.findByRole('button', { name: /Visa ···· 4242/ });

  await pressButton('Send $10.00 tip');

  await waitForReceipt();
  expect(getSentBodies(TIP_PATH).at(-1)).toEqual({ amountCents: 1000, paymentMethodId: 'card-1' });
});

it('asks for stars rather than dropping a comment', async () => {
  renderCompleteAndPay();

  await fillFields({ Comment: 'Careful' });
  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Tap a star to send your comment.')).toBeOnTheScreen();
});

it('clears the request for stars once one is tapped', async () => {
  renderCompleteAndPay();
  await fillFields({ Comment: 'Careful' });
  await pressButton(SUBMIT_LABEL);
  await screen.findByText('Tap a star to send your comment.');

  await chooseOption('4 stars');

  await waitFor(() => expect(screen.queryByText('Tap a star to send your comment.')).toBeNull());
});

it('offers neither a second rating nor a second tip', async () => {
  renderCompleteAndPay(buildReceipt({ tipOptions: null, rating: { stars: 4, comment: null } }));

  await screen.findByText('You rated Dana');

  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});
