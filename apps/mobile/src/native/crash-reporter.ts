import Constants from 'expo-constants';

import type { CrashReporterAdapter } from '@/device';

/** firebase.json turns collection off in debug builds. */
export function createCrashReporter(): CrashReporterAdapter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return { recordError: (error) => console.error(error) };

  // Imported on demand, because the import throws in a build that does not link Firebase.
  const loadedRecorder = import('@react-native-firebase/crashlytics').then(({ getCrashlytics, recordError }) => {
    // Creating the instance also installs the handler for uncaught errors. Unhandled rejections are not reported on Hermes.
    const crashlytics = getCrashlytics();
    return (error: Error) => recordError(crashlytics, error);
  });
  return { recordError: (error) => void loadedRecorder.then((record) => record(error)) };
}
