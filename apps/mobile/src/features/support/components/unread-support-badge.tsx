import { CountBadge } from '@/components';
import { useUnreadSupportCount } from '@/features/chat/hooks/use-unread-counts';

export function UnreadSupportBadge() {
  return <CountBadge count={useUnreadSupportCount()} />;
}
