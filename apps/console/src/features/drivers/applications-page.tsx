import { listApplicationsOptions } from '@longbed/api-client';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { ButtonLink, EmptyState, Page, PagedList, Table, useListParams } from '@/components';

import { APPLICATION_COLUMNS } from './driver-columns';

export function ApplicationsPage() {
  const { cursor } = useListParams();
  const query = useQuery({ ...listApplicationsOptions({ query: { cursor } }), placeholderData: keepPreviousData });
  const emptyState = (
    <EmptyState
      title="No applications waiting"
      message="New ones appear here as soon as they’re sent."
      action={<ButtonLink to="/drivers">See all drivers</ButtonLink>}
    />
  );

  return (
    <Page title="Applications" subtitle="Longest-waiting first" isFullHeight>
      <PagedList query={query} emptyState={emptyState}>
        {(items) => (
          <Table
            label="Applications"
            columns={APPLICATION_COLUMNS}
            items={items}
            getPath={({ id }) => `/applications/${id}`}
          />
        )}
      </PagedList>
    </Page>
  );
}
