import { buildSlot, buildSlotDay } from '@/testing/booking';

import { groupSlots } from './slot-groups';

it('puts the early hours last and omits parts of the day with no available slot', () => {
  const day = buildSlotDay([
    buildSlot('2027-01-19T05:30:00-05:00'),
    buildSlot('2027-01-19T06:00:00-05:00'),
    buildSlot('2027-01-19T12:00:00-05:00', { isAvailable: false }),
  ]);

  expect(groupSlots(day).map(({ title }) => title)).toEqual(['Morning', 'Before 6 AM']);
});

it('names the zone of a time that occurs twice when the clocks go back', () => {
  const day = buildSlotDay([
    buildSlot('2027-11-07T01:30:00-04:00', { zoneAbbreviation: 'EDT' }),
    buildSlot('2027-11-07T01:30:00-05:00'),
    buildSlot('2027-11-07T02:00:00-05:00'),
  ]);

  expect(groupSlots(day)[0]?.slots.map(({ label }) => label)).toEqual(['1:30 AM EDT', '1:30 AM EST', '2:00 AM']);
});
