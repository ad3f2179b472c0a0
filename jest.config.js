// The phone's timezone differs from every test event's, so a time in the wrong zone shows.
process.env.TZ = 'America/New_York';

const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // Sockets need these to stay real while the clock is fake.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    // The React Native build of axios has no working HTTP adapter under Jest.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default leaves one core idle, which doubles the run time on a machine with two.
  maxWorkers: '100%',
  testTimeout: 120_000,
};
