import { listOpsPayoutsOptions, type OpsPayoutSummary } from '@longbed/api-client';
import { formatDay, formatMoney } from '@longbed/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { IoClose } from 'react-icons/io5';

import {
  Avatar,
  Button,
  EmptyState,
  FilterRow,
  LocalTime,
  Page,
  PagedList,
  Pill,
  Row,
  SegmentedControl,
  Table,
  Text,
  useListParams,
  type Column,
} from '@/components';

import { formatAccount, getDriverName, PAYOUT_STATUS_LOOKS } from './payout-labels';

const STATUS_LABELS = { '': 'All', sent: 'Sent', pending: 'Sending', failed: 'Failed' };

const COLUMNS: Column<OpsPayoutSummary>[] = [
  {
    header: 'Driver',
    renderCell: (payout) => (
      <Row>
        <Avatar name={getDriverName(payout)} />
        <Text isTruncated>{getDriverName(payout)}</Text>
      </Row>
    ),
  },
  { header: 'Status', width: 110, renderCell: (payout) => <Pill {...PAYOUT_STATUS_LOOKS[payout.status]} /> },
  { header: 'Account', renderCell: (payout) => <Text isTruncated>{formatAccount(payout)}</Text> },
  { header: 'Earned through', width: 150, renderCell: (payout) => formatDay(payout.periodEnd) },
  {
    header: 'Sent',
    isOptional: true,
    width: 150,
    renderCell: ({ sentAt }) => (sentAt ? <LocalTime timestamp={sentAt} /> : '–'),
  },
  { header: 'Amount', width: 120, isNumeric: true, renderCell: (payout) => formatMoney(payout.amountCents) },
];

export function PayoutsPage() {
  const { cursor, getText, getOption, setFilter } = useListParams();
  const status = getOption('status', STATUS_LABELS) ?? '';
  const driverId = getText('driverId');
  const query = useQuery({
    ...listOpsPayoutsOptions({ query: { status: status || undefined, driverId, cursor } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Page title="Payouts" subtitle="Sent automatically on Tuesday and Friday mornings" isFullHeight>
      <FilterRow>
        <SegmentedControl
          label="Status"
          optionLabels={STATUS_LABELS}
          value={status}
          onChange={(value) => setFilter('status', value)}
        />
        {driverId && (
          <Button isSmall icon={IoClose} onClick={() => setFilter('driverId', '')}>
            Show every driver
          </Button>
        )}
      </FilterRow>
      <PagedList
        query={query}
        emptyState={<EmptyState title="No payouts yet" message="The first one goes out after a driver’s first haul." />}
      >
        {(payouts) => (
          <Table label="Payouts" columns={COLUMNS} items={payouts} getPath={({ id }) => `/payouts/${id}`} />
        )}
      </PagedList>
    </Page>
  );
}
