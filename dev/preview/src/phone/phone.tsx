import './phone.css';

import type { ComponentType } from 'react';
import { TextInput } from 'react-native';

import { App } from '@/app';
import { defineLocationTask } from '@/features/location/location-task';

import { useDeviceStore } from '../device-store';
import { createPreviewAdapters } from './adapters';
import { startDriveSimulation } from './drive';
import { installNetworkSwitch } from './network';

/** Starts the simulated phone, and returns its root component. */
export function createPhone(): ComponentType {
  document.documentElement.classList.add('phone');
  // The bottom sheet's text input calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A wake lock ends with the process that held it.
  useDeviceStore.setState({ isScreenKeptAwake: false });
  installNetworkSwitch();
  startDriveSimulation();

  const adapters = createPreviewAdapters();
  defineLocationTask(adapters);
  return function Phone() {
    return <App adapters={adapters} />;
  };
}
