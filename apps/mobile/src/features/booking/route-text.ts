import { formatDuration, formatMiles, joinDetails } from '@longbed/shared';

/** `6.3 mi · about 22 min`, which wraps only at the dot. */
export function describeRoute({ distanceKm, durationMin }: { distanceKm: number; durationMin: number }): string {
  return joinDetails(formatMiles(distanceKm), `about ${formatDuration(durationMin)}`.replaceAll(' ', '\u00A0'));
}
