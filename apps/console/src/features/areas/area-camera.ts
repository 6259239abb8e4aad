import type { Bounds } from '@longbed/api-client';
import type { MapCamera } from '@longbed/shared';

export function getAreaCamera({ bounds }: { bounds: Bounds }): MapCamera {
  return {
    fit: [
      { lat: bounds.south, lng: bounds.west },
      { lat: bounds.north, lng: bounds.east },
    ],
  };
}
