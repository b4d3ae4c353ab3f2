/** Packages that ship JSX, Flow or ES modules only. */
const TRANSFORMED = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'expo[^/]*',
  '@formatjs',
  '@reduxjs',
  'immer',
  'react-redux',
  'recyclerlistview',
  'whatwg-url-minimum',
  'cookie',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/each-test.ts'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED.join('|')})/)`],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
