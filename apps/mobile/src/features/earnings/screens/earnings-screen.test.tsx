import type { EarningsLine, EarningsWeek } from '@longbed/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { httpMock } from '@/testing/http';
import { buildEarnings } from '@/testing/payments';
import { getCurrentRoute, pressButton, renderScreen } from '@/testing/render';

import { EarningsScreen } from './earnings-screen';

const WEEK_PATH = /^\/driver\/earnings\/week/;

const tripLine: EarningsLine = {
  id: 'entry-1',
  jobId: 'job-1',
  itemDescription: 'Three-seat couch',
  kind: 'fare_share',
  amountCents: 7600,
  includedTipCents: 1140,
  reason: null,
  earnedAt: '2027-01-13T15:22:00-05:00',
};

/** A week of January 2027 with one trip on its Wednesday. Today is Saturday the 16th. */
function buildWeek(mondayDay: number): EarningsWeek {
  const days = Array.from({ length: 7 }, (_, index) => ({
    date: `2027-01-${String(mondayDay + index).padStart(2, '0')}`,
    totalCents: index === 2 ? 7600 : 0,
    lines: index === 2 ? [tripLine] : [],
  }));
  return { days, totals: buildEarnings().today, today: '2027-01-16', hasEarlierEarnings: mondayDay > 4 };
}

function renderEarnings(earnings = buildEarnings()) {
  httpMock.onGet('/driver/earnings').reply(200, earnings);
  httpMock
    .onGet(WEEK_PATH)
    .reply(({ url, params }) => [200, buildWeek(url.endsWith('weeksAgo=1') || params?.weeksAgo === 1 ? 4 : 11)]);
  httpMock.onGet(/^\/driver\/payouts/).reply(200, { items: [], nextCursor: null });
  renderScreen(EarningsScreen, { routes: ['BankDetails'] });
}

it('shows the date, amount and account of the next payout', async () => {
  renderEarnings();

  for (const text of ['Next payout · Tue, Jan 19', '$301.05', 'To Test Bank ···· 6789']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('explains a negative balance instead of showing it as a payout', async () => {
  renderEarnings(buildEarnings({ nextPayout: { date: '2027-01-19', amountCents: -240 } }));

  expect(await screen.findByText(/An adjustment of −\$2\.40 carries over/)).toBeOnTheScreen();
});

it('lists the hauls of the tapped day', async () => {
  renderEarnings();

  fireEvent.press(await screen.findByRole('radio', { name: 'Wed, Jan 13, $76.00' }));

  expect(screen.getByText(/3:22.PM · includes \$11\.40 tip/)).toBeOnTheScreen();
});

it('goes back as far as the first week with earnings', async () => {
  renderEarnings();
  await screen.findByText('Jan 11 – Jan 17');

  await pressButton('Previous week');

  expect(await screen.findByText('Jan 4 – Jan 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('leads from a failed payout to the bank details', async () => {
  renderEarnings(buildEarnings({ failedPayoutCents: 4760 }));

  await pressButton('Update');

  expect(getCurrentRoute().name).toBe('BankDetails');
});

describe('a week that fails to load', () => {
  async function openFailedWeek() {
    renderEarnings();
    await screen.findByText('Jan 11 – Jan 17');
    httpMock.onGet(WEEK_PATH).networkError();
    await pressButton('Previous week');
    await screen.findByRole('button', { name: 'Retry' });
  }

  it('keeps the arrow back to the current week', async () => {
    await openFailedWeek();

    await pressButton('Next week');

    expect(await screen.findByText('Jan 11 – Jan 17')).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    await openFailedWeek();
    httpMock.onGet(WEEK_PATH).reply(200, buildWeek(4));

    await pressButton('Retry');

    expect(await screen.findByText('Jan 4 – Jan 10')).toBeOnTheScreen();
  });
});
