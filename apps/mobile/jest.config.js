const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish untranspiled modules, in addition to those that jest-expo lists.
const UNTRANSPILED_PACKAGES = ['@gluestack-ui', '@gorhom', '@shopify/flash-list', 'react-error-boundary'];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/src/testing/mock-libraries.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/configure-tests.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', displayName: 'ios', testMatch: ['<rootDir>/**/*.test.ts?(x)'] },
    // Code that reaches a native module runs on both platforms.
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      displayName: 'android',
      testMatch: ['<rootDir>/src/native/**/*.test.ts?(x)'],
    },
  ],
};
