import { formatDayTime } from '@longbed/shared';

import { Banner } from '@/components';

/** Renders nothing for a job that was booked for now. */
export function SlotBanner({ scheduledFor }: { scheduledFor: string | null }) {
  return scheduledFor ? (
    <Banner tone="info" icon="calendar-outline" title={`Pickup ${formatDayTime(scheduledFor)}`} />
  ) : null;
}
