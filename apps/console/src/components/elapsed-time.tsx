import { useEffect, useState } from 'react';

import { formatElapsed } from '@/format';

const TICK_INTERVAL_MS = 30_000;

/** The time since `since`, which keeps counting while the page's data does not change. */
export function ElapsedTime({ since }: { since: string }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return <time dateTime={since}>{formatElapsed(since, now)}</time>;
}
