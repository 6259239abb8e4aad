import { formatTime, preventLineBreaks } from '@longbed/shared';

/** Keeps AM or PM on the line of its time. */
export function formatUnbrokenTime(timestamp: string): string {
  return preventLineBreaks(formatTime(timestamp));
}
