import { formatDuration, formatMiles, joinDetails, preventLineBreaks } from '@longbed/shared';

/** `6.3 mi · about 22 min` */
export function describeRoute({ distanceKm, durationMin }: { distanceKm: number; durationMin: number }): string {
  return joinDetails(formatMiles(distanceKm), preventLineBreaks(`about ${formatDuration(durationMin)}`));
}
