import { formatCount, formatDuration } from '@longbed/shared';

const MINUTES_PER_DAY = 24 * 60;
const METERS_PER_KILOMETER = 1000;

/** The first eight digits of an id, which search accepts: `7F3A-92C1`. */
export function formatReference(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}

const ZONED_FORMATS = {
  /** `Jan 16, 2:41 PM` */
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  /** `Jan 16, 2027` */
  date: { dateStyle: 'medium' },
  /** `2:41 PM` */
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type ZonedFormat = keyof typeof ZONED_FORMATS;

export function formatInTimezone(timestamp: string, timeZone: string, format: ZonedFormat = 'dateTime'): string {
  return new Date(timestamp).toLocaleString('en-US', { ...ZONED_FORMATS[format], timeZone });
}

/** `America/New_York` is `Eastern Time`. */
export function formatTimezone(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** The time since `timestamp`: `12 min`, `3 h 5 min`, `2 days`. */
export function formatElapsed(timestamp: string, now: number): string {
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

export function formatAreaSize(areaKm2: number): string {
  return `${formatNumber(areaKm2)} km²`;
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
