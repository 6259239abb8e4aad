const KILOMETERS_PER_MILE = 1.609344;

/** Formats kilometers as miles: `6.3 mi`. */
export function formatMiles(distanceKm: number): string {
  return `${(distanceKm / KILOMETERS_PER_MILE).toFixed(1)} mi`;
}

/** Formats whole minutes, at least one: `22 min`, `1 h 5 min`, `2 h`. */
export function formatDuration(durationMin: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMin));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats remaining seconds, never below zero: `9:42`. */
export function formatCountdown(remainingSeconds: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingSeconds));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Formats a count with its noun: `1 photo`, `2 photos`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats a positive integer as an ordinal: `1st`, `12th`, `23rd`. */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][value % 10] ?? 'th');
  return `${value}${suffix}`;
}
