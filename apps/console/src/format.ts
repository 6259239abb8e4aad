import { formatCount, formatDuration, formatTimestamp } from '@longbed/shared';

const MINUTES_PER_DAY = 24 * 60;
const METERS_PER_KILOMETER = 1000;

/** The first eight digits of an id, which search accepts: `7F3A-92C1`. */
export function formatReference(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}

const DATE_TIME_OPTIONS = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;

/** `Jan 16, 2:41 PM`. Without `timeZone`, a UTC timestamp is shown in the browser's zone. */
export function formatDateTime(timestamp: string, timeZone?: string): string {
  if (timeZone === undefined) return formatTimestamp(timestamp, 'MMM D, h:mm A');
  return new Date(timestamp).toLocaleString('en-US', { ...DATE_TIME_OPTIONS, timeZone });
}

/** The time since `timestamp`: `12 min`, `3 h 5 min`, `2 days`. */
export function formatElapsed(timestamp: string, now = Date.now()): string {
  const minutes = (now - Date.parse(timestamp)) / 60_000;
  if (minutes < MINUTES_PER_DAY) return formatDuration(minutes);
  return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
}

/** `31 m`, `2.4 km` */
export function formatMeters(meters: number): string {
  return meters < METERS_PER_KILOMETER ? `${meters} m` : `${(meters / METERS_PER_KILOMETER).toFixed(1)} km`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Turns an identifier into words: `cancellation_share` and `cancellationShare` are `Cancellation share`. */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, ' $&').replaceAll('_', ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

type Contact = { displayName: string; email?: string | null; phone?: string | null };

/** An account without a name is new, or deleted when it has no identifier either. */
export function getPersonName({ displayName, email, phone }: Contact): string {
  return displayName || email || phone || 'Deleted account';
}

/** `(202) 555-0177` */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function formatContact({ email, phone }: Contact): string {
  return [email, phone && formatPhone(phone)].filter(Boolean).join(' · ');
}
