import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const { GOOGLE_MAPS_ANDROID_API_KEY, GOOGLE_MAPS_IOS_API_KEY, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } =
  process.env;

const APPLICATION_ID = 'com.longbed.app';
const ACCENT_COLOR = '#FF6B00';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const CAMERA_PERMISSION = 'Longbed uses the camera to photograph items at pickup and delivery, and driver documents.';

if (Boolean(GOOGLE_SERVICES_JSON) !== Boolean(GOOGLE_SERVICES_PLIST)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
}

// Firebase's plugins fail without the services files.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON);
const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const plugins: Plugins = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: '#F5F6F8',
      dark: { backgroundColor: '#0A0E14' },
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Longbed uses your location to center the map and set your pickup.',
      locationAlwaysAndWhenInUsePermission:
        'While you’re Online as a driver, Longbed uses your location to offer you nearby hauls and show your customer where you are, even when you’re in another app.',
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_PERMISSION,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: 'Longbed uses the photos you choose to show your item or your documents.',
      cameraPermission: CAMERA_PERMISSION,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
  [
    'react-native-maps',
    { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY },
  ],
  '@react-native-community/datetimepicker',
];

const config: ExpoConfig = {
  name: 'Longbed',
  slug: 'longbed',
  version: '0.1.0',
  scheme: 'longbed',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: hasFirebase ? GOOGLE_SERVICES_PLIST : undefined,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, where the dev server is.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: hasFirebase ? GOOGLE_SERVICES_JSON : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // A restored backup would replay another phone's offline queue.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which throw without it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Libraries and the template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: hasFirebase ? [...plugins, ...firebasePlugins] : plugins,
  extra: { hasFirebase },
};

// expo-task-manager always adds the "fetch" background mode, which the app does not use.
export default withInfoPlist(config, (plistConfig) => {
  plistConfig.modResults.UIBackgroundModes = ['location'];
  return plistConfig;
});
