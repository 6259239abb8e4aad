import type { OpsJobSummary } from '@longbed/api-client';
import { formatDate, formatMoney, formatTime, joinDetails, sizeTierLabels } from '@longbed/shared';

import { ElapsedTime, JobStatusPill, TwoLineText, type Column } from '@/components';
import { formatReference, getPersonName } from '@/format';

export function getJobPath(job: { id: string }): string {
  return `/jobs/${job.id}`;
}

const itemColumn: Column<OpsJobSummary> = {
  header: 'Job',
  renderCell: (job) => (
    <TwoLineText
      title={job.itemDescription}
      caption={joinDetails(formatReference(job.id), sizeTierLabels[job.sizeTier])}
    />
  ),
};

const statusColumn: Column<OpsJobSummary> = {
  header: 'Status',
  width: 136,
  renderCell: (job) => <JobStatusPill job={job} />,
};

const peopleColumn: Column<OpsJobSummary> = {
  header: 'Customer',
  renderCell: ({ customer, driver }) => (
    <TwoLineText title={getPersonName(customer)} caption={driver ? `with ${getPersonName(driver)}` : 'No driver'} />
  ),
};

export const JOB_COLUMNS: Column<OpsJobSummary>[] = [
  itemColumn,
  statusColumn,
  {
    header: 'Route',
    isOptional: true,
    renderCell: (job) => <TwoLineText title={job.pickup.label} caption={`to ${job.dropoff.label}`} />,
  },
  peopleColumn,
  {
    header: 'Booked',
    width: 100,
    renderCell: (job) => <TwoLineText title={formatDate(job.createdAt)} caption={formatTime(job.createdAt)} />,
  },
  { header: 'Price', width: 100, isNumeric: true, renderCell: (job) => formatMoney(job.chargeCents ?? job.fareCents) },
];

export const LIVE_JOB_COLUMNS: Column<OpsJobSummary>[] = [
  { ...itemColumn, header: 'Live job' },
  statusColumn,
  peopleColumn,
  { header: 'Age', width: 110, isNumeric: true, renderCell: (job) => <ElapsedTime since={job.createdAt} /> },
];
