import type { DeviceAdapters, LocalNotification } from '@/device';

export type AppNotification = Omit<LocalNotification, 'data'> & {
  /** The deep link that a tap opens; empty for Home. The server's push messages use the same paths. */
  path: string;
};

/** Does nothing in the foreground, where the screen itself shows the change. */
export function showInBackground(
  { appState, notifications, crashReporter }: DeviceAdapters,
  { path, ...content }: AppNotification,
): void {
  if (!appState.isForeground()) notifications.show({ ...content, data: { path } }).catch(crashReporter.recordError);
}
