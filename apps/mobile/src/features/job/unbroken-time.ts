import { formatTime } from '@longbed/shared';

/** Keeps AM or PM on the line of its time. */
export function formatUnbrokenTime(timestamp: string): string {
  return formatTime(timestamp).replace(' ', '\u00A0');
}
