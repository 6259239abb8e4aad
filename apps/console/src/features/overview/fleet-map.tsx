import { listServiceAreasOptions, type LiveDriver, type OpsJobSummary } from '@longbed/api-client';
import { joinDetails, type MapArea } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from 'react-router';

import { ButtonLink, Card, EmptyState, MapPanel, QueryState, Skeleton, type LegendEntry } from '@/components';
import { getAreaCamera } from '@/features/areas/area-camera';

const MAP_HEIGHT = 480;
const WAITING_PICKUP_RADIUS_METERS = 300;
const LEGEND: LegendEntry[] = [
  { label: 'On a job', color: 'accent' },
  { label: 'Free', color: 'success' },
  { label: 'Waiting pickup', color: 'info' },
];

export function FleetMap({ drivers, jobs }: { drivers: LiveDriver[]; jobs: OpsJobSummary[] }) {
  const navigate = useNavigate();
  const query = useQuery(listServiceAreasOptions());
  const trucks = drivers.map(({ id, displayName, position, jobId, isLocationStale }) => ({
    id,
    position,
    label: joinDetails(displayName, jobId ? 'on a job' : 'free', isLocationStale && 'stale location'),
    isBusy: jobId !== null,
    onPress: () => navigate(jobId ? `/jobs/${jobId}` : `/drivers/${id}`),
  }));
  const waitingPickups = jobs
    .filter((job) => !job.loadedAt)
    .map((job): MapArea => ({ kind: 'pickup', center: job.pickup, radiusMeters: WAITING_PICKUP_RADIUS_METERS }));

  return (
    <QueryState query={query} skeleton={<Skeleton height={MAP_HEIGHT} />}>
      {({ items: [area] }) =>
        area ? (
          <MapPanel
            height={MAP_HEIGHT}
            legend={LEGEND}
            camera={getAreaCamera(area)}
            boundary={area.boundary}
            trucks={trucks}
            areas={waitingPickups}
          />
        ) : (
          <Card>
            <EmptyState
              title="No service area is active"
              message="Customers can’t book until one is."
              action={<ButtonLink to="/service-areas">Open service areas</ButtonLink>}
            />
          </Card>
        )
      }
    </QueryState>
  );
}
