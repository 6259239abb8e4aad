import type { OpsJob } from '@longbed/api-client';
import { decodePolyline } from '@longbed/shared';
import { useMemo, useState } from 'react';

import { MapPanel, SegmentedControl, type LegendEntry } from '@/components';
import { getPersonName } from '@/format';

const ROUTE_LEGEND: LegendEntry = { label: 'Quoted route', color: 'accent' };
const TRACK_LEGEND: LegendEntry = { label: 'Driven track', color: 'info' };

export function JobMap({ job }: { job: OpsJob }) {
  const { pickup, dropoff, tracks, driver, driverPosition } = job;
  const [selectedDriverId, setSelectedDriverId] = useState<string>();
  const track = tracks.find((candidate) => candidate.driver.id === selectedDriverId) ?? tracks.at(-1);
  const route = useMemo(() => decodePolyline(job.polyline), [job.polyline]);
  const trail = useMemo(() => decodePolyline(track?.polyline ?? ''), [track]);
  const trucks =
    driver && driverPosition
      ? [{ id: driver.id, label: getPersonName(driver), position: driverPosition, isBusy: true }]
      : [];

  return (
    <>
      <MapPanel
        height={430}
        legend={track ? [ROUTE_LEGEND, TRACK_LEGEND] : [ROUTE_LEGEND]}
        // The track's start and not its growing end, so that a ping does not move the camera.
        camera={{ fit: [pickup, dropoff, ...route, ...trail.slice(0, 1)] }}
        {...{ pickup, dropoff, route, trail, trucks }}
      />
      {track && tracks.length > 1 && (
        <SegmentedControl
          label="Driven track"
          optionLabels={Object.fromEntries(
            tracks.map((option) => [option.driver.id, `${getPersonName(option.driver)}’s track`]),
          )}
          value={track.driver.id}
          onChange={setSelectedDriverId}
        />
      )}
    </>
  );
}
