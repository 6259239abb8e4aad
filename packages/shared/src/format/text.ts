import { formatOrdinal } from './quantity';

type StopAccess = {
  unit?: string | null;
  floor?: number | null;
  hasElevator?: boolean | null;
};

/** Returns the first letters of the first and last words of `name`: `SR`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/** Joins the non-empty `parts` with a middle dot: `Large · to 12th St NW`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces the spaces of `text` with non-breaking ones. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

function formatFloor(floor: number): string {
  if (floor === 0) {
    return 'basement';
  }
  return floor === 1 ? 'ground floor' : `${formatOrdinal(floor)} floor`;
}

function formatUnit(unit: string): string {
  const hasDesignator = /^(#|[a-z]{3,})/i.test(unit);
  return hasDesignator ? unit : `Unit ${unit}`;
}

/** Formats the access details of a stop: `Apt 3C, 3rd floor, elevator`. Empty when it has none. */
export function formatStopDetails({ unit, floor, hasElevator }: StopAccess): string {
  return [unit && formatUnit(unit), floor != null && formatFloor(floor), hasElevator && 'elevator']
    .filter(Boolean)
    .join(', ');
}
