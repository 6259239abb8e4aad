import type { MapScene } from '@longbed/shared';
import { WebMap } from '@longbed/web-map';
import { useEffect } from 'react';

import { useTheme } from '@/theme';

import { API_URL } from '../config';
import { useDeviceStore } from '../device-store';

export function PreviewMap(scene: MapScene) {
  const colorScheme = useTheme().scheme;
  useReportedStop('pickup', scene);
  useReportedStop('dropoff', scene);
  return <WebMap apiUrl={API_URL} colorScheme={colorScheme} {...scene} />;
}

/** Tells the control panel where the stop is, so that it can drive there. */
function useReportedStop(kind: 'pickup' | 'dropoff', scene: MapScene) {
  const { lat, lng } = scene[kind] ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined) return;
    useDeviceStore.setState(({ stops }) => ({ stops: { ...stops, [kind]: { lat, lng } } }));
  }, [kind, lat, lng]);
}
