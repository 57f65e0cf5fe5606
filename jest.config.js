const ES_MODULE_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/app', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js', '<rootDir>/dev/testing/setup.ts'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  // With an empty cache, a file's first render also waits for Babel to transform lazy imports.
  testTimeout: 60_000,
};
