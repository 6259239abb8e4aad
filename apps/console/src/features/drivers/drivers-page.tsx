import { listOpsDriversOptions } from '@longbed/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  EmptyState,
  FilterRow,
  Page,
  PagedList,
  SearchFilter,
  SegmentedControl,
  Table,
  useListParams,
} from '@/components';

import { DRIVER_COLUMNS } from './driver-columns';

const FILTER_LABELS = {
  '': 'All',
  approved: 'Approved',
  renewing: 'Renewals',
  suspended: 'Suspended',
  rejected: 'Rejected',
};

export function DriversPage() {
  const { cursor, getText, getOption, setFilter } = useListParams();
  const filter = getOption('status', FILTER_LABELS) ?? '';
  const statusFilter = filter === 'renewing' ? { hasRenewal: true } : { status: filter || undefined };
  const query = useQuery({
    ...listOpsDriversOptions({ query: { q: getText('q'), ...statusFilter, cursor } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Page title="Drivers" isFullHeight>
      <FilterRow>
        <SearchFilter label="Filter drivers" placeholder="Name, email, phone or plate" />
        <SegmentedControl
          label="Status"
          optionLabels={FILTER_LABELS}
          value={filter}
          onChange={(value) => setFilter('status', value)}
        />
      </FilterRow>
      <PagedList
        query={query}
        emptyState={
          <EmptyState title="No drivers yet" message="Anyone can apply from the app’s menu, under Apply to drive." />
        }
      >
        {(items) => (
          <Table label="Drivers" columns={DRIVER_COLUMNS} items={items} getPath={({ id }) => `/drivers/${id}`} />
        )}
      </PagedList>
    </Page>
  );
}
