import { useEffect, useEffectEvent } from 'react';

import { subscribeToEvents, type RealtimeEvent } from './socket';

export { useConnectionState } from './connection-store';

type EventOfType<Type> = Extract<RealtimeEvent, { type: Type }>;

/** Calls the latest `handler` for each event of `type` while the component is mounted. */
export function useSocketEvent<Type extends RealtimeEvent['type']>(
  type: Type,
  handler: (event: EventOfType<Type>) => unknown,
): void {
  const handleEvent = useEffectEvent(handler);

  useEffect(
    () =>
      subscribeToEvents((event) => {
        if (event.type === type) handleEvent(event as EventOfType<Type>);
      }),
    [type],
  );
}

/** Calls `handler` when the socket connects or the app resumes, since events may have been missed. */
export function useResync(handler: () => unknown): void {
  useSocketEvent('resync', handler);
}
