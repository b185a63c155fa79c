// A zone behind UTC with daylight saving exposes calendar dates that pass through UTC.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGES = ['kysely', 'uuid', 'd3-.*', 'internmap', 'fast-check', 'pure-rand'];

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,benchmarks}/**/__tests__/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    },
  ],
};
