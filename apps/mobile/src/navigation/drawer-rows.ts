import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import { UnreadSupportBadge } from '@/features/support/components/unread-support-badge';
import type { AppMode } from '@/session/session-store';

export type DrawerRowConfig = {
  label: string;
  icon: IconName;
  route: 'History' | 'SavedAddresses' | 'PaymentMethods' | 'Earnings' | 'BankDetails' | 'ApplyToDrive' | 'Support';
  /** Rendered at the end of the row, such as an unread count. */
  Badge?: ComponentType;
};

const supportRow: DrawerRowConfig = {
  label: 'Support',
  icon: 'chatbubbles-outline',
  route: 'Support',
  Badge: UnreadSupportBadge,
};

/** The rows that follow Home. */
export const drawerRows: Record<AppMode, DrawerRowConfig[]> = {
  customer: [
    { label: 'History', icon: 'receipt-outline', route: 'History' },
    { label: 'Saved addresses', icon: 'bookmark-outline', route: 'SavedAddresses' },
    { label: 'Payment methods', icon: 'card-outline', route: 'PaymentMethods' },
    supportRow,
  ],
  driver: [
    { label: 'Earnings', icon: 'wallet-outline', route: 'Earnings' },
    { label: 'Bank details', icon: 'business-outline', route: 'BankDetails' },
    { label: 'Truck and insurance', icon: 'shield-checkmark-outline', route: 'ApplyToDrive' },
    supportRow,
  ],
};
