import type { Place, Stop, StopRequest } from '@longbed/api-client';
import { getDistanceMeters, type Coordinate } from '@longbed/shared';

export type StopKind = 'pickup' | 'dropoff';

/** A stop that the user has chosen. The server's `Stop` is one too. */
export type DraftStop = Omit<Stop, 'street'>;

export type StopDetails = Pick<DraftStop, 'unit' | 'floor' | 'hasElevator' | 'contactName' | 'contactPhone'>;

export const stopKindLabels: Record<StopKind, string> = { pickup: 'Pickup', dropoff: 'Drop-off' };

export const NO_STOP_DETAILS: StopDetails = {
  unit: null,
  floor: null,
  hasElevator: false,
  contactName: null,
  contactPhone: null,
};

/** Within this distance a pin has not moved. */
const SAME_POSITION_RADIUS_M = 5;
/** Within this distance a pin corrects the address that it started at. Beyond it, the pin is another address. */
const CORRECTION_RADIUS_M = 300;

/** The stop at which a pin starts. */
export type PinOrigin = {
  stop: DraftStop;
  /** `chosen`: a complete stop. `house_number`: a typed number that the map lacks. `vicinity`: a street or a GPS fix. */
  source: 'chosen' | 'house_number' | 'vicinity';
};

export function createStop(place: Place, details: Partial<StopDetails> = {}): DraftStop {
  const { lat, lng, label, placeId, neighborhood } = place;
  return { lat, lng, label, placeId, neighborhood, ...NO_STOP_DETAILS, ...details };
}

export function createPinOrigin(place: Place, unit: string | null = null): PinOrigin {
  const hasTypedNumber = place.isApproximate && place.kind === 'address';
  return { stop: createStop(place, { unit }), source: hasTypedNumber ? 'house_number' : 'vicinity' };
}

function getStopDetails({ unit, floor, hasElevator, contactName, contactPhone }: StopDetails): StopDetails {
  return { unit, floor, hasElevator, contactName, contactPhone };
}

export function toCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat, lng };
}

export function toStopRequest(stop: DraftStop): StopRequest {
  return { ...toCoordinate(stop), label: stop.label, placeId: stop.placeId, ...getStopDetails(stop) };
}

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return getDistanceMeters(first, second) <= SAME_POSITION_RADIUS_M;
}

export function isSameStop(first: DraftStop, second: DraftStop): boolean {
  return isSamePosition(first, second) && first.unit === second.unit && first.floor === second.floor;
}

export function isCorrectionOf(origin: PinOrigin, position: Coordinate): boolean {
  return getDistanceMeters(position, origin.stop) <= CORRECTION_RADIUS_M;
}

/** Returns the stop for a pin whose reverse lookup is `place`, with what still applies of its `origin`. */
export function createPinnedStop(place: Place, origin?: PinOrigin): DraftStop {
  if (!origin) return createStop(place);
  if (origin.source === 'vicinity') return createStop(place, { unit: origin.stop.unit });
  if (!isCorrectionOf(origin, place)) return createStop(place);

  const keepsLabel = origin.source === 'house_number' || isSamePosition(place, origin.stop);
  return keepsLabel ? { ...origin.stop, ...toCoordinate(place) } : createStop(place, getStopDetails(origin.stop));
}
