import type { Stop } from '@longbed/api-client';
import { formatMiles, getDistanceMeters, type Coordinate } from '@longbed/shared';

import { confirm } from '@/components';
import type { StopKind } from '@/features/driver/driver-state';

import { stopWordings } from './stop-wordings';

type PositionCheck = { position: Coordinate | null; stop: Stop; stopKind: StopKind; radiusMeters: number };

/** Resolves to true within `radiusMeters` of the stop. Farther away, or without a position, it asks the driver. */
export async function confirmPosition({ position, stop, stopKind, radiusMeters }: PositionCheck): Promise<boolean> {
  const distanceMeters = position && getDistanceMeters(position, stop);
  if (distanceMeters !== null && distanceMeters <= radiusMeters) return true;

  const { name, overrideLabel } = stopWordings[stopKind];
  return confirm({
    title:
      distanceMeters === null
        ? 'We can’t tell where you are'
        : `You’re ${formatMiles(distanceMeters / 1000)} from the ${name.toLowerCase()}`,
    message: `Only continue if you’re at ${stop.label}, or where the customer asked you to be. We’ll note it on the haul.`,
    confirmLabel: overrideLabel,
    cancelLabel: 'Not yet',
  });
}
