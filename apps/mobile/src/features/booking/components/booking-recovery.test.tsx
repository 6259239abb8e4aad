import { act, waitFor } from '@testing-library/react-native';

import { signOutAfter } from '@/session/sign-out';
import { renderWithDraft, STOPS } from '@/testing/booking';
import { httpMock } from '@/testing/http';

import { EMPTY_DRAFT } from '../draft';
import { BookingRecovery } from './booking-recovery';

function renderPending(jobId: string | null) {
  httpMock.onGet('/quotes/quote-1/job').reply(200, { jobId });
  const pendingConfirmation = { quoteId: 'quote-1', expiresAt: '2020-01-01T00:00:00Z' };
  return renderWithDraft(BookingRecovery, { ...STOPS, pendingConfirmation });
}

it('empties the draft when the unanswered Confirm made a job', async () => {
  const { store } = await renderPending('job-1');

  await waitFor(() => expect(store.getState()).toEqual(EMPTY_DRAFT));
});

it('keeps the draft and books nothing when the quote expired without a job', async () => {
  const { store } = await renderPending(null);

  await waitFor(() => expect(store.getState().pendingConfirmation).toBeNull());
  expect(store.getState().pickup).toEqual(STOPS.pickup);
  expect(httpMock.history.post).toEqual([]);
});

it('erases the draft from the device at sign-out', async () => {
  const { adapters } = await renderWithDraft(BookingRecovery, STOPS);

  await act(() => signOutAfter(async () => {}));

  expect(JSON.parse(adapters.storage.values.get('booking-draft:user-1')!).state).toEqual(EMPTY_DRAFT);
});
