module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // These packages ship ES modules or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@formatjs|@shopify/flash-list|standard-navigation|uuid))',
  ],
  // With a cold cache, the first render also transforms React Native.
  testTimeout: 180_000,
  maxWorkers: 2,
};
