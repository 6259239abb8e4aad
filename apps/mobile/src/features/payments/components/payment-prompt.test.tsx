import { screen, waitFor } from '@testing-library/react-native';

import { buildJob } from '@/testing/builders';
import { buildError, getSentBodies, httpMock } from '@/testing/http';
import { buildCard, buildReceipt, mockCards } from '@/testing/payments';
import { pressButton, renderWithProviders } from '@/testing/render';

import { PaymentPrompt } from './payment-prompt';

const unpaidJob = buildJob({ status: 'cancelled', paymentStatus: 'payment_failed', chargeCents: 7600 });

beforeEach(() => {
  mockCards(buildCard());
  httpMock.onGet('/jobs/job-1/receipt').reply(200, buildReceipt({ dueCents: 6600 }));
});

it('asks for the part of the charge that is still due', async () => {
  httpMock.onPost('/jobs/job-1/payment').reply(200, buildJob({ paymentStatus: 'captured' }));
  renderWithProviders(<PaymentPrompt job={unpaidJob} />);

  await pressButton('Pay now');
  await pressButton('Pay $66');

  expect(await screen.findByText('Paid $66. Thank you.')).toBeOnTheScreen();
  expect(getSentBodies('/jobs/job-1/payment')).toEqual([{ paymentMethodId: 'card-1' }]);
});

it('keeps the sheet open after a decline', async () => {
  httpMock.onPost('/jobs/job-1/payment').reply(402, buildError('payment_declined'));
  renderWithProviders(<PaymentPrompt job={unpaidJob} />);

  await pressButton('Pay now');
  await pressButton('Pay $66');

  expect(await screen.findByText('That card was declined. Try another one.')).toBeOnTheScreen();
});

it('names the slot by which a declined renewal needs another card', async () => {
  const job = buildJob({ paymentStatus: 'authorization_failed', scheduledFor: '2027-01-16T10:30:00-05:00' });
  renderWithProviders(<PaymentPrompt job={job} />);

  expect(await screen.findByText(/Choose another before Sat, Jan 16 · 10:30.AM/)).toBeOnTheScreen();
});

it('does not confirm a haul that was cancelled while the sheet was open', async () => {
  httpMock.onPost('/jobs/job-1/payment').reply(200, buildJob({ status: 'cancelled', paymentStatus: 'not_charged' }));
  renderWithProviders(<PaymentPrompt job={buildJob({ paymentStatus: 'authorization_failed' })} />);

  await pressButton('Update');
  await pressButton(/^Hold/);

  await waitFor(() => expect(screen.queryByText('Choose a card')).not.toBeOnTheScreen());
  expect(screen.queryByText('Your haul is confirmed.')).not.toBeOnTheScreen();
});
