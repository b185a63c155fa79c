import { Injectable } from '@nestjs/common';
import { HealthCheckService, HealthIndicatorService } from '@nestjs/terminus';
import { DatabaseService } from '../database/database.service.js';
import type { Health } from './health.schema.js';

const TIMEOUT_MS = 3000;

@Injectable()
export class HealthService {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly indicatorService: HealthIndicatorService,
    private readonly database: DatabaseService,
  ) {}

  /** Throws a 503 when the database does not answer or the instance is shutting down. */
  async checkHealth(): Promise<Health> {
    await this.healthCheckService.check([
      this.indicatorService
        .check('database')
        .attempt(async () => {
          await this.database.pool.query('select 1');
        })
        .withTimeout(TIMEOUT_MS),
    ]);
    return { status: 'ok' };
  }
}
