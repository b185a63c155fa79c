// A zone behind UTC with daylight saving exposes calendar dates that pass through UTC.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGES = ['kysely', 'uuid', 'd3-', 'internmap', 'fast-check', 'pure-rand'];
const REACT_NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/benchmarks'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
};

function ignoreAllPackagesExcept(namePrefixes) {
  return `/node_modules/(?!(${namePrefixes.join('|')}))`;
}

function createDeviceProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/*.test.tsx', '<rootDir>/src/services/**/__tests__/*.test.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/device-setup.js'],
    transformIgnorePatterns: [
      ignoreAllPackagesExcept([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  // The first test of a screen suite also transforms every module that loads on first render.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // A worker with no open handle still needs longer than the default 500 ms to free its memory.
  workerGracefulExitTimeout: 10_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testMatch: ['**/__tests__/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
      transformIgnorePatterns: [ignoreAllPackagesExcept(ESM_PACKAGES)],
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
