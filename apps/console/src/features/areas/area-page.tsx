import { listOpsServiceAreasOptions } from '@longbed/api-client';
import { useQuery } from '@tanstack/react-query';
import { useNavigate, useParams } from 'react-router';

import { DetailSkeleton, EmptyState, Page, QueryState, SegmentedControl } from '@/components';

import { AreaWorkspace } from './area-workspace';

export function AreaPage() {
  const { areaId } = useParams();
  const navigate = useNavigate();
  const query = useQuery(listOpsServiceAreasOptions());
  const areas = query.data?.items ?? [];
  const area = areas.find(({ id }) => id === areaId) ?? areas[0];
  const areaPicker = area && areas.length > 1 && (
    <SegmentedControl
      label="Service area"
      optionLabels={Object.fromEntries(areas.map(({ id, name }) => [id, name]))}
      value={area.id}
      onChange={(id) => navigate(`/service-areas/${id}`)}
    />
  );

  return (
    <Page
      title="Service areas"
      subtitle="Changes apply to new quotes. Booked jobs are unaffected."
      actions={areaPicker}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() =>
          area ? (
            <AreaWorkspace key={area.id} area={area} />
          ) : (
            <EmptyState
              title="No service area yet"
              message="Import a map on the server with the import-metro command, then manage it here."
            />
          )
        }
      </QueryState>
    </Page>
  );
}
