import { colorTokens, type ColorTokens, type Coordinate, type TruckPosition } from '@longbed/shared';
import { Marker } from '@vis.gl/react-maplibre';

import { MARKER_GRAPHICS, type MarkerKind } from './marker-graphics';

const MARKER_LABELS: Record<MarkerKind, string> = {
  pickup: 'Pickup marker',
  dropoff: 'Drop-off marker',
  user: 'Your location',
  truck: 'Truck marker',
};

const MARKER_Z_INDEXES: Record<MarkerKind, number> = { user: 1, dropoff: 2, pickup: 2, truck: 3 };

type SceneMarkerProps = { kind: MarkerKind; position: Coordinate; heading?: number; colors: ColorTokens };

export function SceneMarker({ kind, position, heading = 0, colors }: SceneMarkerProps) {
  const Graphic = MARKER_GRAPHICS[kind];
  const style = { pointerEvents: 'none', zIndex: MARKER_Z_INDEXES[kind] } as const;
  return (
    <Marker longitude={position.lng} latitude={position.lat} rotation={heading} style={style} subpixelPositioning>
      <div role="img" aria-label={MARKER_LABELS[kind]} data-lat={position.lat} data-lng={position.lng}>
        <Graphic colors={colors} />
      </div>
    </Marker>
  );
}

export type FleetTruck = { id: string; label: string; position: TruckPosition; isBusy: boolean; onPress?: () => void };

export function FleetMarker({ truck, colors }: { truck: FleetTruck; colors: ColorTokens }) {
  const { label, position, isBusy, onPress } = truck;
  const truckColors = isBusy ? colors : { ...colors, accent: colorTokens.dark.success };
  return (
    <Marker
      longitude={position.lng}
      latitude={position.lat}
      rotation={position.heading ?? 0}
      onClick={onPress}
      style={{ cursor: onPress ? 'pointer' : 'default' }}
    >
      <div role="img" aria-label={label} title={label} style={{ scale: 0.75 }}>
        <MARKER_GRAPHICS.truck colors={truckColors} />
      </div>
    </Marker>
  );
}
