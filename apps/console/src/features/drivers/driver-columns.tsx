import type { BackgroundCheck, DriverStatus, OpsDriverSummary } from '@longbed/api-client';
import { formatCount, formatFullDate } from '@longbed/shared';

import { Avatar, Pill, Row, Text, TwoLineText, type Column, type StatusLook } from '@/components';
import { formatContact, formatElapsed, getPersonName } from '@/format';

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

const nameColumn: Column<OpsDriverSummary> = {
  header: 'Driver',
  renderCell: (driver) => (
    <Row>
      <Avatar name={getPersonName(driver)} />
      <TwoLineText title={getPersonName(driver)} caption={formatContact(driver)} />
    </Row>
  ),
};

const truckColumn: Column<OpsDriverSummary> = {
  header: 'Truck',
  renderCell: (driver) => (
    <TwoLineText title={formatTruck(driver)} caption={<Text variant="mono">{driver.plate}</Text>} />
  ),
};

const insuranceColumn: Column<OpsDriverSummary> = {
  header: 'Insured until',
  width: 160,
  renderCell: (driver) => (
    <TwoLineText
      title={formatFullDate(driver.insuranceExpiresOn)}
      caption={driver.hasPendingRenewal && <Text tone="accent">New card to review</Text>}
    />
  ),
};

export const APPLICATION_COLUMNS: Column<OpsDriverSummary>[] = [
  { ...nameColumn, header: 'Applicant' },
  truckColumn,
  insuranceColumn,
  {
    header: 'Background check',
    width: 170,
    renderCell: (driver) => <Pill {...BACKGROUND_CHECK_LOOKS[driver.backgroundCheck]} />,
  },
  { header: 'Waiting', width: 130, isNumeric: true, renderCell: (driver) => formatElapsed(driver.submittedAt) },
];

export const DRIVER_COLUMNS: Column<OpsDriverSummary>[] = [
  nameColumn,
  {
    header: 'Status',
    width: 180,
    renderCell: (driver) => (
      <Row gap={6}>
        <Pill {...DRIVER_STATUS_LOOKS[driver.status]} />
        {driver.isOnline && <Pill tone="accent" label="Online" />}
      </Row>
    ),
  },
  truckColumn,
  insuranceColumn,
  {
    header: 'Rating',
    width: 120,
    isNumeric: true,
    renderCell: ({ ratingAverage, ratingCount }) => (
      <TwoLineText
        title={ratingAverage?.toFixed(2) ?? '–'}
        caption={ratingCount > 0 && formatCount(ratingCount, 'rating')}
      />
    ),
  },
];
