import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const AREA_OFFSET_PATTERN = /(?![+-]00:00)[+-]\d{2}:\d{2}$/;

/**
 * Formats an ISO 8601 `timestamp` with a dayjs `pattern`.
 *
 * A timestamp with a non-zero offset is in a service area's time and keeps its wall-clock value.
 * A UTC timestamp is converted to the device's zone. The timezone plugin is avoided because it is
 * unreliable on Hermes.
 */
export function formatTimestamp(timestamp: string, pattern: string): string {
  const parsed = AREA_OFFSET_PATTERN.test(timestamp)
    ? dayjs.utc(timestamp.replace(AREA_OFFSET_PATTERN, 'Z'))
    : dayjs(timestamp);
  return parsed.format(pattern);
}

/** `2:41 PM` */
export function formatTime(timestamp: string): string {
  return formatTimestamp(timestamp, 'h:mm A');
}

/** `Jan 16` */
export function formatDate(timestamp: string): string {
  return formatTimestamp(timestamp, 'MMM D');
}

/** `Sat` */
export function formatWeekday(timestamp: string): string {
  return formatTimestamp(timestamp, 'ddd');
}

/** `Sat, Jan 16` */
export function formatDay(timestamp: string): string {
  return formatTimestamp(timestamp, 'ddd, MMM D');
}

/** `Sat, Jan 16 · 10:30 AM` */
export function formatDayTime(timestamp: string): string {
  return `${formatDay(timestamp)} · ${formatTime(timestamp)}`;
}

/** `Jan 16, 2027` */
export function formatFullDate(timestamp: string): string {
  return formatTimestamp(timestamp, 'MMM D, YYYY');
}

/** `January 2027` */
export function formatMonth(timestamp: string): string {
  return formatTimestamp(timestamp, 'MMMM YYYY');
}
