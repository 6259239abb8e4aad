import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  makeMutable: (value: unknown) => ({ value, get: () => value, set: () => {} }),
  useReducedMotion: () => true,
}));
// The app loads its fonts before its first screen.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

/** React Native exports that these libraries still read. The same warning from any other caller is printed. */
const LIBRARY_DEPRECATIONS = [
  { exportName: 'SafeAreaView', library: '@gluestack-ui/toast' },
  { exportName: 'InteractionManager', library: 'react-native-drawer-layout' },
];
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  const { stack = '' } = new Error();
  const isLibraryDeprecation = LIBRARY_DEPRECATIONS.some(
    ({ exportName, library }) =>
      String(values[0]).startsWith(`${exportName} has been deprecated`) && stack.includes(library),
  );
  if (!isLibraryDeprecation) printWarning(...values);
};
