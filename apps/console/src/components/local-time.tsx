import { formatInTimezone, type ZonedFormat } from '@/format';
import { useSession } from '@/session/session-context';

type LocalTimeProps = { timestamp: string; format?: ZonedFormat; timezone?: string };

/** Shows `timestamp` in `timezone`, or in the console's, and never in the browser's. */
export function LocalTime({ timestamp, format, timezone }: LocalTimeProps) {
  const session = useSession();
  return <time dateTime={timestamp}>{formatInTimezone(timestamp, timezone ?? session.timezone, format)}</time>;
}
