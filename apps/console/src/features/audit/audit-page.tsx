import { listAuditEntriesOptions, type AuditEntryResponse } from '@longbed/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { IoClose } from 'react-icons/io5';

import {
  Button,
  EmptyState,
  FilterRow,
  LocalTime,
  Page,
  PagedList,
  SegmentedControl,
  Stack,
  Table,
  Text,
  TextLink,
  TwoLineText,
  useListParams,
  type Column,
} from '@/components';
import { formatIdentifier, formatReference, getPersonName } from '@/format';

import { formatAuditDetails, TARGET_PATHS } from './audit-text';

const TARGET_LABELS = { '': 'All', job: 'Jobs', driver: 'Drivers', thread: 'Support', service_area: 'Service areas' };

const COLUMNS: Column<AuditEntryResponse>[] = [
  {
    header: 'When',
    width: 140,
    renderCell: ({ createdAt }) => (
      <TwoLineText
        title={<LocalTime timestamp={createdAt} format="date" />}
        caption={<LocalTime timestamp={createdAt} format="time" />}
      />
    ),
  },
  {
    header: 'Agent',
    width: 170,
    renderCell: ({ actor }) => (
      <Text isTruncated>
        <TextLink to={`?actorId=${actor.id}`}>{getPersonName(actor)}</TextLink>
      </Text>
    ),
  },
  {
    header: 'Action',
    width: 220,
    renderCell: ({ action, targetType, targetId }) => (
      <Stack gap={0}>
        <Text>{formatIdentifier(action)}</Text>
        <Text variant="caption">
          <TextLink to={`${TARGET_PATHS[targetType]}/${targetId}`}>
            {formatIdentifier(targetType)} <Text variant="mono">{formatReference(targetId)}</Text>
          </TextLink>
        </Text>
      </Stack>
    ),
  },
  {
    header: 'Details',
    renderCell: ({ reason, details }) => (
      <Stack gap={0}>
        <Text>{reason}</Text>
        <Text variant="caption">{formatAuditDetails(details)}</Text>
      </Stack>
    ),
  },
];

export function AuditPage() {
  const { cursor, getText, getOption, setFilter, clearFilters } = useListParams();
  const targetType = getOption('targetType', TARGET_LABELS) ?? '';
  const targetId = getText('targetId');
  const actorId = getText('actorId');
  const query = useQuery({
    ...listAuditEntriesOptions({ query: { targetType: targetType || undefined, targetId, actorId, cursor } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Page title="Audit log" subtitle="Every action taken in this console" isFullHeight>
      <FilterRow>
        <SegmentedControl
          label="Record type"
          optionLabels={TARGET_LABELS}
          value={targetType}
          onChange={(value) => setFilter('targetType', value)}
        />
        {(targetId || actorId) && (
          <Button isSmall icon={IoClose} onClick={clearFilters}>
            {targetId ? 'Show every record' : 'Show every agent'}
          </Button>
        )}
      </FilterRow>
      <PagedList
        query={query}
        emptyState={
          <EmptyState title="Nothing logged yet" message="Approvals, refunds and other actions are recorded here." />
        }
      >
        {(entries) => <Table label="Audit log" columns={COLUMNS} items={entries} />}
      </PagedList>
    </Page>
  );
}
