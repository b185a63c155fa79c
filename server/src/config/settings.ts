import type { LevelWithSilent } from 'pino';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/duration.js';

const GIBIBYTE = 1024 ** 3;

export interface RateLimit {
  requestCount: number;
  windowMs: number;
}

export const defaultRateLimits = {
  codePerEmail: { requestCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodePerEmail: { requestCount: 30, windowMs: DAY_MS },
  codePerClient: { requestCount: 1000, windowMs: HOUR_MS },
  verifyPerClient: { requestCount: 5000, windowMs: HOUR_MS },
  refreshPerSession: { requestCount: 60, windowMs: HOUR_MS },
  insightsPerAccount: { requestCount: 10, windowMs: DAY_MS },
  redeemPerAccount: { requestCount: 10, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof defaultRateLimits;

/** Per account. They are separate, so that photos can never block the sync of records. */
export interface StorageLimits {
  recordByteCount: number;
  mediaByteCount: number;
}

export const defaultStorageLimits: StorageLimits = {
  recordByteCount: 5 * GIBIBYTE,
  mediaByteCount: 50 * GIBIBYTE,
};

export abstract class Settings {
  abstract readonly databaseUrl: string;
  abstract readonly logLevel: LevelWithSilent;
  abstract readonly trustedProxyCount: number;
  abstract readonly rateLimits: Record<RateLimitName, RateLimit>;
  abstract readonly storageLimits: StorageLimits;
}
