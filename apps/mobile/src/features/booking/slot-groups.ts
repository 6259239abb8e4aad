import type { Slot, SlotCalendar, SlotDay } from '@longbed/api-client';
import { formatTime, formatTimestamp } from '@longbed/shared';

export type SlotGroup = { title: string; slots: (Slot & { label: string })[] };

// The early hours come last, since few people haul before dawn.
const DAY_PARTS = [
  { title: 'Morning', startHour: 6, endHour: 12 },
  { title: 'Afternoon', startHour: 12, endHour: 18 },
  { title: 'Evening', startHour: 18, endHour: 24 },
  { title: 'Before 6 AM', startHour: 0, endHour: 6 },
];

/** Adds the zone to a time that the day has twice, when the clocks go back. */
function getSlotLabel(slot: Slot, day: SlotDay): string {
  const time = formatTime(slot.startsAt);
  const isRepeated = day.slots.some(
    (other) => other.zoneAbbreviation !== slot.zoneAbbreviation && formatTime(other.startsAt) === time,
  );
  return isRepeated ? `${time} ${slot.zoneAbbreviation}` : time;
}

/** Returns the parts of `day` that have a slot to choose, without the slots that are too soon. */
export function groupSlots(day: SlotDay): SlotGroup[] {
  const firstAvailableIndex = day.slots.findIndex(({ isAvailable }) => isAvailable);
  const slots = day.slots.slice(firstAvailableIndex).map((slot) => ({
    ...slot,
    label: getSlotLabel(slot, day),
    hour: Number(formatTimestamp(slot.startsAt, 'H')),
  }));

  return DAY_PARTS.map(({ title, startHour, endHour }) => ({
    title,
    slots: slots.filter(({ hour }) => hour >= startHour && hour < endHour),
  })).filter((group) => group.slots.some(({ isAvailable }) => isAvailable));
}

/** Returns the day on which `startsAt` is an available slot. */
export function findSlotDay(calendar: SlotCalendar, startsAt: string | null): SlotDay | undefined {
  return calendar.days.find(({ slots }) => slots.some((slot) => slot.startsAt === startsAt && slot.isAvailable));
}

/** `Sat 10:30 AM`. For a time less than a week ahead, whose weekday names one date. */
export function formatWeekdayTime(timestamp: string): string {
  return formatTimestamp(timestamp, 'ddd h:mm A');
}
