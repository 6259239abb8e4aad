import type { BackgroundCheck, DriverStatus, OpsDriverSummary } from '@longbed/api-client';

import type { StatusLook } from '@/components';

export const REASON_HINT = 'They see this reason in the app.';

export const DRIVER_STATUS_LOOKS: Record<DriverStatus, StatusLook> = {
  submitted: { label: 'Applied', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

export const BACKGROUND_CHECK_LOOKS: Record<BackgroundCheck, StatusLook> = {
  pending: { label: 'Pending', tone: 'warning' },
  clear: { label: 'Clear', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function formatTruck({ truckYear, truckMake, truckModel }: OpsDriverSummary): string {
  return `${truckYear} ${truckMake} ${truckModel}`;
}

export function hasBeenApproved({ status }: OpsDriverSummary): boolean {
  return status === 'approved' || status === 'suspended';
}
