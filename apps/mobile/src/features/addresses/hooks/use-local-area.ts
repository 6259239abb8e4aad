import { listServiceAreasOptions, type ServiceAreaSummary } from '@longbed/api-client';
import { getDistanceMeters, type Coordinate } from '@longbed/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getReverseLookupOptions } from '../reverse-lookup';

const AREA_ZOOM = 12;

type LocalArea = {
  /** The service area nearest to the position, or the first one without a position. */
  area: ServiceAreaSummary | undefined;
  /** Shows the whole of `area`. */
  areaCamera: { center: Coordinate; zoom: number } | undefined;
  /** Undefined without a position, and until the server has answered. */
  isInside: boolean | undefined;
};

function findNearestArea(areas: ServiceAreaSummary[], position: Coordinate): ServiceAreaSummary | undefined {
  const getDistance = (area: ServiceAreaSummary) => getDistanceMeters(area.center, position);
  return [...areas].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export function useLocalArea(position: Coordinate | null): LocalArea {
  const areas = useQuery(listServiceAreasOptions()).data?.items ?? [];
  const { data: place } = useQuery({ ...getReverseLookupOptions(position), placeholderData: keepPreviousData });
  const area = position ? findNearestArea(areas, position) : areas[0];

  return {
    area,
    areaCamera: area && { center: area.center, zoom: AREA_ZOOM },
    isInside: position ? place?.inServiceArea : undefined,
  };
}
