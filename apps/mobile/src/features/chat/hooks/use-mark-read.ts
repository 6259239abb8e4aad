import { markReadMutation } from '@longbed/api-client';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { invalidateOperations } from '@/api/query-client';
import { useDevice } from '@/device';
import { useConnectionState } from '@/realtime/hooks';

/** Marks the conversation as read up to `lastMessageId`, once the user can see it. */
export function useMarkRead(lastMessageId: string | undefined): void {
  const { appState } = useDevice();
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  const isFocused = useIsFocused();
  const isOffline = useConnectionState() === 'reconnecting';
  const { mutate: markRead } = useMutation({
    ...markReadMutation(),
    onSuccess: () => invalidateOperations('getUnreadCounts'),
  });

  useEffect(() => {
    if (lastMessageId && isForeground && isFocused && !isOffline) markRead({ body: { lastMessageId } });
  }, [lastMessageId, isForeground, isFocused, isOffline, markRead]);
}
