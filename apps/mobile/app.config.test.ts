import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import firebaseConfig from './firebase.json';

const BASE_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
};

function runTool(args, environment = {}) {
  const env = { ...BASE_ENVIRONMENT, ...environment };
  return JSON.parse(execFileSync('npx', [...args, '--json'], { cwd: __dirname, env, encoding: 'utf8', stdio: 'pipe' }));
}

function introspectConfig(environment = {}) {
  const config = runTool(['expo', 'config', '--type', 'introspect'], environment);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    podfileProperties: ios.podfileProperties,
    manifest: android.manifest.manifest,
  };
}

function getPluginNames(config) {
  return config.plugins.map((plugin) => (Array.isArray(plugin) ? plugin[0] : plugin));
}

describe('without the Firebase services files', () => {
  const { config, infoPlist, manifest } = introspectConfig();
  const [application] = manifest.application;

  function getMetadata(name) {
    return application['meta-data'].find(({ $ }) => $['android:name'] === name)?.$;
  }

  it('has the same application id on both platforms', () => {
    expect([config.ios.bundleIdentifier, manifest.$.package]).toEqual(['com.longbed.app', 'com.longbed.app']);
  });

  it('names icons and a splash image that exist', () => {
    const imagePaths = new Set(
      JSON.stringify([config.icon, config.android, config.plugins]).match(/\.\/assets\/[\w-]+\.png/g),
    );

    expect([...imagePaths].filter((imagePath) => existsSync(path.join(__dirname, imagePath))).sort()).toEqual([
      './assets/adaptive-icon.png',
      './assets/icon.png',
      './assets/notification-icon.png',
      './assets/splash-icon.png',
    ]);
  });

  it('runs in the background on iOS for location only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('explains each iOS permission in its own words, and asks for no other', () => {
    // The development client adds the local network text, and removes it from a release build.
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photograph items'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('Online as a driver'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('set your pickup'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos you choose'),
    });
  });

  it('refuses plain HTTP outside the local network on iOS', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });

  it('requests only the Android permissions that it uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it('gives the Android foreground service and notifications an icon', () => {
    expect(getMetadata('expo.modules.location.foreground_service_icon')).toBeDefined();
    expect(getMetadata('expo.modules.notifications.default_notification_icon')).toBeDefined();
  });

  it('takes the Google Maps keys from the environment', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-maps-key');
    expect(getMetadata('com.google.android.geo.API_KEY')['android:value']).toBe('android-maps-key');
  });

  it('opens longbed:// links on both platforms', () => {
    const intentData = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);

    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('longbed');
    expect(intentData.map(({ $ }) => $['android:scheme'])).toContain('longbed');
  });

  it('follows the system theme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('applies no Firebase plugin', () => {
    expect(getPluginNames(config).filter((name) => name.includes('firebase'))).toEqual([]);
  });

  it('links no Firebase module', () => {
    const { dependencies } = runTool(['expo-modules-autolinking', 'react-native-config', '--platform', 'ios']);

    expect(Object.keys(dependencies)).toContain('react-native-maps');
    expect(Object.keys(dependencies).filter((name) => name.includes('firebase'))).toEqual([]);
  });
});

describe('with the Firebase services files', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'longbed-firebase-'));
  const environment = {
    GOOGLE_SERVICES_JSON: path.join(directory, 'google-services.json'),
    GOOGLE_SERVICES_PLIST: path.join(directory, 'GoogleService-Info.plist'),
  };
  writeFileSync(environment.GOOGLE_SERVICES_JSON, '{}');
  writeFileSync(environment.GOOGLE_SERVICES_PLIST, '<plist version="1.0"><dict></dict></plist>');
  const { config, podfileProperties } = introspectConfig(environment);

  afterAll(() => rmSync(directory, { recursive: true }));

  it('enables Crashlytics', () => {
    expect(getPluginNames(config)).toContain('@react-native-firebase/crashlytics');
    expect(config.extra.hasFirebase).toBe(true);
  });

  it('builds static frameworks without Swift Package Manager', () => {
    expect(podfileProperties['ios.useFrameworks']).toBe('static');
    expect(config.plugins).toContainEqual(['@react-native-firebase/app', { ios: { disableSPM: true } }]);
  });

  it('collects crash reports in release builds only', () => {
    expect(firebaseConfig['react-native']).toMatchObject({
      crashlytics_auto_collection_enabled: true,
      crashlytics_debug_enabled: false,
    });
  });

  it('refuses one services file without the other', () => {
    expect(() => introspectConfig({ ...environment, GOOGLE_SERVICES_PLIST: '' })).toThrow('or neither');
  });
});
