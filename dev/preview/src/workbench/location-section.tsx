import type { Coordinate } from '@longbed/shared';
import { WebMap } from '@longbed/web-map';

import { API_URL } from '../config';
import { DEFAULT_POSITION } from '../device-state';
import { useDeviceStore } from '../device-store';
import { ControlRow, Section, Switch } from './controls';

function jumpTo(position: Coordinate | null) {
  useDeviceStore.setState({ position, heading: null, driveDestination: null });
}

function StopControls({ label, stop }: { label: string; stop: Coordinate | undefined }) {
  const destination = useDeviceStore((state) => state.driveDestination);
  const isDriving = destination !== null && destination.lat === stop?.lat && destination.lng === stop.lng;
  return (
    <ControlRow label={label}>
      <div className="segmented">
        <button
          disabled={!stop}
          aria-pressed={isDriving}
          onClick={() => useDeviceStore.setState({ driveDestination: isDriving ? null : stop })}
        >
          {isDriving ? 'Stop driving' : 'Drive there'}
        </button>
        <button disabled={!stop} onClick={() => stop && jumpTo(stop)}>
          Jump
        </button>
      </div>
    </ControlRow>
  );
}

export function LocationSection() {
  const position = useDeviceStore((state) => state.position);
  const stops = useDeviceStore((state) => state.stops);
  return (
    <Section title="GPS">
      <div className="gps-map">
        <WebMap
          apiUrl={API_URL}
          colorScheme="dark"
          camera={{ center: position ?? DEFAULT_POSITION, zoom: 13 }}
          pickup={stops.pickup}
          dropoff={stops.dropoff}
          onCenterChange={jumpTo}
        />
        {position && <div className="gps-dot" />}
      </div>
      <p>Drag the map to move the phone.</p>
      <Switch
        label="GPS fix"
        isOn={position !== null}
        onChange={(hasFix) => jumpTo(hasFix ? DEFAULT_POSITION : null)}
      />
      <StopControls label="Pickup" stop={stops.pickup} />
      <StopControls label="Drop-off" stop={stops.dropoff} />
    </Section>
  );
}
