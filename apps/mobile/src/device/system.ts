import type { Coordinate } from '@longbed/shared';

export type Unsubscribe = () => void;

/** Matches the storage that zustand's `persist` and react-query's persister expect. */
export type StorageAdapter = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** The system's guess, which can be wrong in both directions. Use it to retry, never to withhold a request. */
export type ConnectivityAdapter = {
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};

export type AppStateAdapter = {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
};

export type KeepAwakeAdapter = {
  activate: () => Promise<void>;
  deactivate: () => Promise<void>;
};

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export type HapticsAdapter = { play: (effect: HapticEffect) => void };

/** Hands over to another app. Each call rejects when no app can handle it. */
export type LauncherAdapter = {
  openSettings: () => Promise<void>;
  openDirections: (destination: Coordinate) => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  share: (message: string) => Promise<void>;
};

export type CrashReporterAdapter = { recordError: (error: Error) => void };

/** Dates are `YYYY-MM-DD`. The picker is a modal that is open while it is mounted. */
export type DatePickerProps = {
  title: string;
  initialDate: string;
  minDate?: string;
  maxDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
};
