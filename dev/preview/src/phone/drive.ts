import { computeRoute } from '@longbed/api-client';
import { decodePolyline, getBearing, getDistanceMeters, interpolateCoordinate, type Coordinate } from '@longbed/shared';

import { DEFAULT_POSITION } from '../device-state';
import { subscribeToField, useDeviceStore } from '../device-store';

const STEP_INTERVAL_MS = 1000;
// Far faster than a truck, so that a 10 km haul takes under two minutes.
const STEP_METERS = 90;

/** Without a signal the server cannot route, and the drive is a straight line. */
async function findWaypoints(origin: Coordinate, destination: Coordinate): Promise<Coordinate[]> {
  try {
    const { data } = await computeRoute({ body: { pickup: origin, dropoff: destination } });
    return [...decodePolyline(data.polyline), destination];
  } catch {
    return [destination];
  }
}

/** Moves `STEP_METERS` along `waypoints`, and removes those that it passes. */
function advance(start: Coordinate, waypoints: Coordinate[]): Coordinate {
  let position = start;
  let remainingMeters = STEP_METERS;
  for (let waypoint = waypoints[0]; waypoint; waypoint = waypoints[0]) {
    const distanceMeters = getDistanceMeters(position, waypoint);
    if (distanceMeters > remainingMeters)
      return interpolateCoordinate(position, waypoint, remainingMeters / distanceMeters);
    remainingMeters -= distanceMeters;
    position = waypoint;
    waypoints.shift();
  }
  return position;
}

export function startDriveSimulation() {
  let waypoints: Coordinate[] = [];
  const getPosition = () => useDeviceStore.getState().position ?? DEFAULT_POSITION;

  useDeviceStore.setState({ driveDestination: null });
  subscribeToField('driveDestination', async (destination) => {
    waypoints = [];
    if (destination) waypoints = await findWaypoints(getPosition(), destination);
  });

  setInterval(() => {
    if (waypoints.length === 0 || !useDeviceStore.getState().driveDestination) return;
    const start = getPosition();
    const position = advance(start, waypoints);
    useDeviceStore.setState({ position, heading: getBearing(start, position) });
    if (waypoints.length === 0) useDeviceStore.setState({ driveDestination: null });
  }, STEP_INTERVAL_MS);
}
