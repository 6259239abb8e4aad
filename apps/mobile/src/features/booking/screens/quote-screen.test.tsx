import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildQuote, mockList, renderWithDraft, STOPS } from '@/testing/booking';
import { buildJob } from '@/testing/builders';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { buildCard, mockCards } from '@/testing/payments';

import { buildQuoteRequest, EMPTY_DRAFT, type BookingDraft } from '../draft';
import { QuoteScreen } from './quote-screen';

const DRAFT: BookingDraft = { ...EMPTY_DRAFT, ...STOPS, itemDescription: ' Three-seat couch ', sizeTier: 'large' };
const PAST_TIME = '2020-01-01T00:00:00Z';

function lockQuote(quote = buildQuote()) {
  return { lockedQuote: { requestKey: JSON.stringify(buildQuoteRequest(DRAFT)), quote, previousPriceCents: null } };
}

function renderQuote(draft: Partial<BookingDraft>) {
  mockCards(buildCard());
  return renderWithDraft(QuoteScreen, { ...DRAFT, ...draft });
}

async function findEnabledConfirm() {
  return screen.findByRole('button', { name: /^Confirm/, disabled: false });
}

it('reuses a locked quote', async () => {
  await renderQuote(lockQuote());

  expect(await findEnabledConfirm()).toHaveAccessibleName('Confirm · $76');
  expect(getSentBodies('/quotes')).toEqual([]);
});

it('requotes after the draft changes', async () => {
  httpMock.onPost('/quotes').reply(200, buildQuote({ priceCents: 4100 }));

  await renderQuote({ ...lockQuote(), sizeTier: 'small' });

  expect(await findEnabledConfirm()).toHaveAccessibleName('Confirm · $41');
  expect(screen.queryByText(/price changed/)).toBeNull();
});

it('replaces an expired quote and shows the change', async () => {
  httpMock.onPost('/quotes').reply(200, buildQuote({ priceCents: 7800 }));

  await renderQuote(lockQuote(buildQuote({ expiresAt: PAST_TIME })));

  expect(await screen.findByText('The price changed from $76 to $78')).toBeOnTheScreen();
});

it('offers another time when the slot has passed', async () => {
  httpMock.onPost('/quotes').reply(422, buildError('slot_unavailable'));

  await renderQuote({ isScheduled: true, scheduledFor: '2027-01-13T12:00:00-05:00' });

  expect(await screen.findByRole('button', { name: 'Pick another time' })).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  httpMock.onPost('/jobs').reply(200, buildJob());
  const { store } = await renderQuote(lockQuote());
  const button = await findEnabledConfirm();

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(store.getState()).toEqual(EMPTY_DRAFT));
  expect(getSentBodies('/jobs')).toMatchObject([
    { quoteId: 'quote-1', paymentMethodId: 'card-1', itemDescription: 'Three-seat couch' },
  ]);
});

it('stores the pending Confirm on the device before it sends the request', async () => {
  const { adapters } = await renderQuote(lockQuote());
  let storedDraft;
  httpMock.onPost('/jobs').reply(() => {
    storedDraft = JSON.parse(adapters.storage.values.get('booking-draft:user-1')!).state;
    return [503, buildError('payment_outcome_unknown')];
  });

  fireEvent.press(await findEnabledConfirm());

  await screen.findByText('We didn’t hear back');
  expect(storedDraft.pendingConfirmation.quoteId).toBe('quote-1');
});

it('keeps the quote and tracks nothing after a declined card', async () => {
  httpMock.onPost('/jobs').reply(402, buildError('payment_declined'));
  const { store } = await renderQuote(lockQuote());

  fireEvent.press(await findEnabledConfirm());

  await screen.findByText(/declined/);
  expect(store.getState()).toMatchObject({ pendingConfirmation: null, lockedQuote: { quote: { id: 'quote-1' } } });
});

it('does not confirm a new quote when an unanswered Confirm already made a job', async () => {
  httpMock.onGet('/quotes/quote-0/job').reply(200, { jobId: 'job-1' });
  const pendingConfirmation = { quoteId: 'quote-0', expiresAt: PAST_TIME };
  const { store } = await renderQuote({ ...lockQuote(), pendingConfirmation });

  fireEvent.press(await findEnabledConfirm());

  await waitFor(() => expect(store.getState()).toEqual(EMPTY_DRAFT));
  expect(getSentBodies('/jobs')).toEqual([]);
});

it('uploads a photo again when the server has deleted it, and books the job', async () => {
  httpMock.onPost('/jobs').replyOnce(422, buildError('photo_not_found')).onPost('/jobs').reply(200, buildJob());
  httpMock.onPost('/photos').reply(200, {});
  const photos = [{ id: 'photo-1', uri: 'file:///documents/1.jpg', isUploaded: true }];
  const { store } = await renderQuote({ ...lockQuote(), photos });

  fireEvent.press(await findEnabledConfirm());

  await waitFor(() => expect(store.getState()).toEqual(EMPTY_DRAFT));
  expect(httpMock.history.post.map(({ url }) => url).slice(-3)).toEqual(['/jobs', '/photos', '/jobs']);
});

it('blocks Confirm while an earlier charge is unpaid', async () => {
  mockList('/jobs', [buildJob({ status: 'delivered', paymentStatus: 'payment_failed', chargeCents: 5600 })]);

  await renderQuote(lockQuote());

  expect(await screen.findByText('Pay $56 to book your next haul.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm · $76' })).toBeDisabled();
});
