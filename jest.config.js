// Not UTC, and with summer time, so that a mix-up of local time and UTC fails.
process.env.TZ = 'America/New_York';

const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'country-to-currency',
  'd3-',
  'internmap',
];

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/likeHermes.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/libraries.js'],
  };
}

module.exports = {
  testTimeout: 180_000,
  // Logic does not depend on the platform, so only the screens run twice.
  projects: [project('ios', ['**/*.test.{ts,tsx}']), project('android', ['**/*.test.tsx'])],
};
