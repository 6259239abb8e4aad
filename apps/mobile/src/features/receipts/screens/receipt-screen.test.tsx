import { screen } from '@testing-library/react-native';

import { buildJob, buildJobDriver } from '@/testing/builders';
import { httpMock } from '@/testing/http';
import { buildReceipt } from '@/testing/payments';
import { getCurrentRoute, pressButton, renderScreen } from '@/testing/render';

import { ReceiptScreen } from './receipt-screen';

const paidJob = buildJob({
  status: 'paid',
  paymentStatus: 'captured',
  chargeCents: 7600,
  driver: buildJobDriver(),
  deliveredAt: '2027-01-16T15:22:00-05:00',
});

function renderReceipt(receipt = buildReceipt(), job = paidJob) {
  httpMock.onGet('/jobs/job-1').reply(200, job);
  httpMock.onGet('/jobs/job-1/receipt').reply(200, receipt);
  renderScreen(ReceiptScreen, { params: { jobId: 'job-1' }, routes: ['Job', 'NewJobWhere', 'NewSupportThread'] });
}

it('breaks the fare down, and lists the tip and the refund', async () => {
  renderReceipt(
    buildReceipt({
      lines: [
        { kind: 'fare', label: 'Fare', amountCents: 7600 },
        { kind: 'tip', label: 'Tip', amountCents: 1140 },
        { kind: 'refund', label: 'Refund · Jan 17', amountCents: -1500 },
      ],
      totalCents: 7240,
    }),
  );

  for (const text of ['Large item', '−$0.32', 'Tip for Dana', '−$15.00', 'Visa ···· 4242']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('says that a free cancellation cost nothing', async () => {
  const job = buildJob({ status: 'cancelled', paymentStatus: 'not_charged', chargeCents: 0 });
  renderReceipt(buildReceipt({ lines: [], totalCents: 0, tipOptions: null }), job);

  expect(await screen.findByText('You weren’t charged.')).toBeOnTheScreen();
});

it.each([
  [/Rate or tip Dana/, { name: 'Job', params: { jobId: 'job-1' } }],
  [/Report damage/, { name: 'NewSupportThread', params: { jobId: 'job-1', topic: 'damage' } }],
  ['Get help', { name: 'NewSupportThread', params: { jobId: 'job-1' } }],
  ['Book again', { name: 'NewJobWhere' }],
])('opens the screen behind %p', async (buttonName, expectedRoute) => {
  renderReceipt();

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});
