import { Injectable } from '@nestjs/common';
import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { type RateLimitName, Settings } from '../config/settings.js';
import { DatabaseService } from '../database/database.service.js';
import { rateLimits } from '../database/tables.js';
import { ApiError } from '../errors/api.error.js';
import { hashText } from '../utils/hash.js';

/** Counts in PostgreSQL, so that a limit holds across instances. Keys are stored hashed. */
@Injectable()
export class RateLimitService {
  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
  ) {}

  async countRequest(name: RateLimitName, key: string): Promise<void> {
    try {
      await this.createLimiter(name).consume(hashText(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ApiError('rate_limited', `Too many requests. Retry in ${retryAfterSeconds} s.`, {
        retryAfterSeconds,
      });
    }
  }

  async refundRequest(name: RateLimitName, key: string): Promise<void> {
    await this.createLimiter(name).reward(hashText(key));
  }

  async deleteExpiredCounters(now: Date): Promise<void> {
    await this.database.executor.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  }

  private createLimiter(name: RateLimitName): RateLimiterPostgres {
    const { requestCount, windowMs } = this.settings.rateLimits[name];
    return new RateLimiterPostgres({
      storeClient: this.database.pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: requestCount,
      duration: windowMs / 1000,
    });
  }
}
