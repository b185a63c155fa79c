import { defaultRateLimits, type Settings } from '../src/config/settings.js';

/** High enough for end-to-end runs and load tests from one address. */
export const relaxedRateLimits = Object.fromEntries(
  Object.entries(defaultRateLimits).map(([name, limit]) => [
    name,
    { ...limit, requestCount: 1_000_000 },
  ]),
) as Settings['rateLimits'];
