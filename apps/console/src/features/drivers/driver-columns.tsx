import type { OpsDriverSummary } from '@longbed/api-client';
import { formatCount, formatFullDate } from '@longbed/shared';

import { Avatar, ElapsedTime, Pill, Row, Text, TwoLineText, type Column } from '@/components';
import { formatContact, getPersonName } from '@/format';

import { BACKGROUND_CHECK_LOOKS, formatTruck } from './driver-labels';
import { DriverStatusPills } from './driver-status-pills';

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
  { ...insuranceColumn, isOptional: true },
  {
    header: 'Background check',
    width: 170,
    renderCell: (driver) => <Pill {...BACKGROUND_CHECK_LOOKS[driver.backgroundCheck]} />,
  },
  {
    header: 'Waiting',
    width: 130,
    isNumeric: true,
    renderCell: (driver) => <ElapsedTime since={driver.submittedAt} />,
  },
];

export const DRIVER_COLUMNS: Column<OpsDriverSummary>[] = [
  nameColumn,
  {
    header: 'Status',
    width: 180,
    renderCell: (driver) => <DriverStatusPills driver={driver} />,
  },
  truckColumn,
  insuranceColumn,
  {
    header: 'Rating',
    isOptional: true,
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
