import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const DEVICE_ONLY_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-task-manager',
  'react-native-maps',
  '**/native/*',
];

export default defineConfig([
  globalIgnores([
    'server/',
    '**/.data/',
    '**/.expo/',
    '**/dist/',
    '**/test-results/',
    '**/playwright-report/',
    'packages/api-client/src/generated/',
  ]),
  expoConfig,
  {
    // TypeScript checks imports, and these rules parse every dependency again to do the same.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/native/**', 'apps/mobile/src/testing/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: DEVICE_ONLY_MODULES, message: 'Use an adapter from useDevice() instead.' }] },
      ],
    },
  },
  {
    // These run in Node, where process.env is a real object and not inlined by Metro.
    files: ['dev/stack/**', 'e2e/**', '**/*.config.*'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright fixtures take a `use` callback and an object pattern that may be empty.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
