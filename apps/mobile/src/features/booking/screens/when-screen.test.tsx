import { fireEvent, screen } from '@testing-library/react-native';

import { buildSlot, buildSlotCalendar, buildSlotDay, mockTierPrices, renderWithDraft, STOPS } from '@/testing/booking';
import { httpMock } from '@/testing/http';

import { WhenScreen } from './when-screen';

const PASSED_SLOT = '2027-01-13T12:00:00-05:00';
const SATURDAY_SLOT = '2027-01-16T10:30:00-05:00';

async function renderSchedule(scheduledFor: string | null) {
  const calendar = buildSlotCalendar([
    buildSlotDay([buildSlot(PASSED_SLOT, { isAvailable: false }), buildSlot('2027-01-13T12:30:00-05:00')]),
    buildSlotDay([buildSlot(SATURDAY_SLOT)]),
  ]);
  mockTierPrices();
  httpMock.onGet('/service-areas/area-1/slots').reply(200, calendar);
  await renderWithDraft(WhenScreen, { ...STOPS, isScheduled: true, scheduledFor });
  await screen.findByText(/Eastern Time/);
}

it('names the chosen slot on its button', async () => {
  await renderSchedule(null);

  fireEvent.press(screen.getByRole('radio', { name: 'Sat, Jan 16' }));
  fireEvent.press(screen.getByRole('radio', { name: '10:30 AM' }));

  expect(screen.getByRole('button', { name: 'See price · Sat 10:30 AM' })).toBeEnabled();
});

it('clears the slot when another day is shown', async () => {
  await renderSchedule(SATURDAY_SLOT);

  fireEvent.press(screen.getByRole('radio', { name: 'Wed, Jan 13' }));

  expect(screen.getByRole('button', { name: 'Pick a time' })).toBeDisabled();
});

it('asks again when the draft’s slot has become too soon', async () => {
  await renderSchedule(PASSED_SLOT);

  expect(screen.getByText(/too soon now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick a time' })).toBeDisabled();
});
