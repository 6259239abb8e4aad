import type { PermissionStatus } from '@/device';

import type { CameraSubject, Handoff, PermissionName } from '../device-state';
import { setPermission, useDeviceStore } from '../device-store';
import { ControlRow, Indicator, Section, Segmented, Select, Switch } from './controls';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location',
  backgroundLocation: 'Always location',
  camera: 'Camera',
  notifications: 'Notifications',
};

const STATUS_LABELS: Record<PermissionStatus, string> = { undetermined: 'Ask', granted: 'Allow', denied: 'Deny' };

const SUBJECT_LABELS: Record<CameraSubject, string> = {
  small: 'Boxes',
  medium: 'A dresser',
  large: 'A couch',
  extra_large: 'A full bed',
  empty: 'An empty truck',
  document: 'An insurance card',
};

const HANDOFF_LABELS: Record<Handoff['kind'], string> = {
  settings: 'Opened Settings',
  directions: 'Opened the maps app',
  dialer: 'Opened the dialer',
  share: 'Shared',
};

export function PermissionsSection() {
  const permissions = useDeviceStore((state) => state.permissions);
  return (
    <Section title="Permissions">
      {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map((name) => (
        <Segmented
          key={name}
          label={PERMISSION_LABELS[name]}
          options={STATUS_LABELS}
          value={permissions[name]}
          onChange={(status) => setPermission(name, status)}
        />
      ))}
    </Section>
  );
}

export function DeviceSection() {
  const device = useDeviceStore();
  const { setState } = useDeviceStore;
  const handoff = device.handoffs.at(-1);
  return (
    <Section title="Device">
      <Switch label="Signal" isOn={device.isConnected} onChange={(isConnected) => setState({ isConnected })} />
      <Switch
        label="App in the foreground"
        isOn={device.isForeground}
        onChange={(isForeground) => setState({ isForeground })}
      />
      <Select
        label="Camera sees"
        options={SUBJECT_LABELS}
        value={device.cameraSubject}
        onChange={(cameraSubject) => setState({ cameraSubject })}
      />
      <Indicator label="Wake lock" isOn={device.isScreenKeptAwake} />
      <Indicator label="Background location" isOn={device.isSendingLocation} />
      <ControlRow label="Last haptic">
        <output>{device.lastHaptic ?? 'none'}</output>
      </ControlRow>
      {handoff && (
        <p className="handoff">
          <strong>{HANDOFF_LABELS[handoff.kind]}</strong> {handoff.detail}
        </p>
      )}
    </Section>
  );
}
