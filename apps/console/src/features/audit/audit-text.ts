import type { AuditEntryResponse } from '@longbed/api-client';
import { formatMoney, joinDetails } from '@longbed/shared';

import { formatIdentifier, formatReference } from '@/format';

export const TARGET_PATHS: Record<AuditEntryResponse['targetType'], string> = {
  job: '/jobs',
  driver: '/drivers',
  thread: '/support',
  payout: '/payouts',
  service_area: '/service-areas',
};

function formatDetail([key, value]: [string, unknown]): string {
  const name = formatIdentifier(key);
  if (name.endsWith(' cents')) return `${name.replace(/ cents$/, '')} ${formatMoney(Number(value))}`;
  if (name.endsWith(' id')) return `${name.replace(/ id$/, '')} ${formatReference(String(value))}`;
  return `${name.replace(/ km2$/, ' (km²)')}: ${value}`;
}

/** Formats an entry's details by their key's suffix: `{amountCents: 1200}` is `Amount $12.00`. */
export function formatAuditDetails(details: AuditEntryResponse['details']): string {
  return joinDetails(
    ...Object.entries(details)
      .filter(([, value]) => value !== null)
      .map(formatDetail),
  );
}
