const { availableParallelism } = require('node:os');

/** Packages that ship untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@firebase/util',
  '@react-native',
  '@shopify/flash-list',
  'd3-',
  'emoji-regex',
  'expo',
  'gifted-charts-core',
  'internmap',
  'react-native',
  'standard-navigation',
  'yoga-layout',
];

const sharedConfig = {
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
  ],
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `<rootDir>/**/*.test.${platform}.tsx`],
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/tests/support/setupPhoneTests.ts',
    ],
  };
}

function createNodeProject(displayName, fileSelection) {
  return {
    ...sharedConfig,
    displayName,
    testEnvironment: 'node',
    ...fileSelection,
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  };
}

module.exports = {
  // The default leaves one core idle, which halves the speed on a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 120_000,
  // Jest gives a worker 500 ms to exit, and the time to free its heap grows with the heap's size.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createNodeProject('logic', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/(firebase|native)/'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('firebase', { testMatch: ['<rootDir>/tests/firebase/**/*.test.ts'] }),
    createNodeProject('native', { testMatch: ['<rootDir>/tests/native/**/*.test.ts'] }),
  ],
};
