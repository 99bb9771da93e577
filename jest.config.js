/** These packages are published as ES modules or as untransformed source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@exodus',
  '@react-navigation',
  '@reduxjs',
  'd3-array',
  'fast-png',
  'fflate',
  'immer',
  'internmap',
  'iobuffer',
  'jspdf',
  'mediabunny',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  // The first test of a run also waits for Babel to transform the libraries.
  testTimeout: 180_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  moduleNameMapper: {
    // The compiled swipeable loses its worklets, so it is resolved to its source, as Metro does.
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
