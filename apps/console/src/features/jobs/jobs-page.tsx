import { listOpsJobsOptions, type OpsJobFilter, type OpsJobSummary } from '@longbed/api-client';
import { sizeTierLabels } from '@longbed/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoClose } from 'react-icons/io5';

import {
  Button,
  EmptyState,
  FilterRow,
  Page,
  PagedList,
  Row,
  SearchFilter,
  SelectField,
  Table,
  Text,
  TextField,
  useListParams,
} from '@/components';
import { getPersonName } from '@/format';

import { getJobPath, JOB_COLUMNS } from './job-columns';

const STATUS_LABELS: Record<OpsJobFilter, string> = {
  scheduled: 'Scheduled',
  searching: 'Finding driver',
  unmatched: 'No driver yet',
  active: 'Under way',
  completed: 'Completed',
  cancelled: 'Cancelled',
  payment_failed: 'Payment failed',
};

function DateFilter({ name, label }: { name: string; label: string }) {
  const { getText, setFilter } = useListParams();
  const [draft, setDraft] = useState<string>();

  return (
    <TextField
      type="date"
      label={label}
      isLabelHidden
      max="9999-12-31"
      // The URL changes a moment after each keystroke, which would reset a half-typed year.
      value={draft ?? getText(name) ?? ''}
      onChange={({ target }) => {
        setDraft(target.value);
        setFilter(name, target.value);
      }}
      onBlur={() => setDraft(undefined)}
    />
  );
}

function findPersonName(job: OpsJobSummary | undefined, personId: string): string {
  const person = [job?.customer, job?.driver].find((party) => party?.id === personId);
  return person ? getPersonName(person) : 'One person';
}

export function JobsPage() {
  const { cursor, getText, getOption, setFilter } = useListParams();
  const filters = {
    q: getText('q'),
    status: getOption('status', STATUS_LABELS),
    sizeTier: getOption('sizeTier', sizeTierLabels),
    personId: getText('personId'),
    bookedFrom: getText('bookedFrom'),
    bookedTo: getText('bookedTo'),
  };
  const query = useQuery({
    ...listOpsJobsOptions({ query: { ...filters, cursor } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Page title="Jobs" isFullHeight>
      <FilterRow>
        <SearchFilter label="Filter jobs" placeholder="Reference, item, address or person" />
        <SelectField
          label="Status"
          isLabelHidden
          optionLabels={{ '': 'Any status', ...STATUS_LABELS }}
          value={filters.status ?? ''}
          onChange={({ target }) => setFilter('status', target.value)}
        />
        <SelectField
          label="Size"
          isLabelHidden
          optionLabels={{ '': 'Any size', ...sizeTierLabels }}
          value={filters.sizeTier ?? ''}
          onChange={({ target }) => setFilter('sizeTier', target.value)}
        />
        <Row gap={10}>
          <DateFilter name="bookedFrom" label="Booked from" />
          <Text variant="caption">to</Text>
          <DateFilter name="bookedTo" label="Booked until" />
        </Row>
        {filters.personId && (
          <Button isSmall icon={IoClose} title="Show everyone’s jobs" onClick={() => setFilter('personId', '')}>
            {findPersonName(query.data?.items[0], filters.personId)}
          </Button>
        )}
      </FilterRow>
      <PagedList
        query={query}
        emptyState={<EmptyState title="No jobs yet" message="A job appears here the moment a customer books it." />}
      >
        {(jobs) => <Table label="Jobs" columns={JOB_COLUMNS} items={jobs} getPath={getJobPath} />}
      </PagedList>
    </Page>
  );
}
