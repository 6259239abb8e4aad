import type { OfferResponse } from '@longbed/api-client';
import { decodePolyline, type MapArea, type MapPadding } from '@longbed/shared';
import { useMemo, useState } from 'react';

import { useDevice } from '@/device';
import { usePositionStore } from '@/features/location/hooks/use-position';
import { useConnectionState } from '@/realtime/connection-store';
import { MIN_TARGET_SIZE } from '@/theme';

export function OfferMap({ offer, padding }: { offer: OfferResponse; padding: MapPadding }) {
  const { Map } = useDevice();
  const { store: truck } = usePositionStore();
  const isReconnecting = useConnectionState() === 'reconnecting';
  const [startPosition] = useState(() => truck.getState().position);
  const route = useMemo(() => decodePolyline(offer.polyline), [offer.polyline]);
  const areas = useMemo(
    () =>
      (['pickup', 'dropoff'] as const).map((kind): MapArea => {
        const { lat, lng, radiusM } = offer[kind];
        return { kind, center: { lat, lng }, radiusMeters: radiusM };
      }),
    [offer],
  );

  return (
    <Map
      camera={{ fit: startPosition ? [startPosition, ...route] : route }}
      // An offer has no controls over the map, so the route can use their row unless a notice is in it.
      padding={isReconnecting ? padding : { ...padding, top: padding.top - MIN_TARGET_SIZE }}
      route={route}
      areas={areas}
      truck={truck}
    />
  );
}
