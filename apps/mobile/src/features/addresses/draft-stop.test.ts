import { buildPlace, STOPS } from '@/testing/booking';

import { createPinnedStop, createPinOrigin, type PinOrigin } from './draft-stop';

const METERS_PER_DEGREE = 111_195;

function buildPinPlace(northMeters: number) {
  return buildPlace({ label: '930 5th St NE', lat: STOPS.pickup.lat + northMeters / METERS_PER_DEGREE });
}

const typedNumber = createPinOrigin(buildPlace({ label: '999 5th St NE', isApproximate: true }), '3C');
const street = createPinOrigin(buildPlace({ label: '5th St NE', kind: 'street', isApproximate: true }), '3C');
const chosenStop: PinOrigin = { stop: { ...STOPS.pickup, unit: '3C' }, source: 'chosen' };

it.each([
  ['keeps a typed number for a pin near its estimate', typedNumber, 80, '999 5th St NE', '3C'],
  ['drops a typed number for a pin far from its estimate', typedNumber, 900, '930 5th St NE', null],
  ['names the door for a pin that started on a street', street, 900, '930 5th St NE', '3C'],
  ['keeps a chosen stop whose pin has not moved', chosenStop, 0, '924 5th St NE', '3C'],
  ['renames a chosen stop whose pin moved to another door', chosenStop, 80, '930 5th St NE', '3C'],
  ['drops the details of a chosen stop whose pin moved far', chosenStop, 900, '930 5th St NE', null],
])('%s', (_title, origin, northMeters, label, unit) => {
  const place = buildPinPlace(northMeters);

  expect(createPinnedStop(place, origin)).toMatchObject({ label, unit, lat: place.lat });
});
