import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { Settings } from '../config/settings.js';
import { summarizeError } from '../errors/error-cause.js';
import { createConnectionOptions, type Executor } from './connection.js';

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  private readonly logger = new Logger(DatabaseService.name);
  readonly pool: pg.Pool;
  readonly executor: Executor;

  constructor(settings: Settings) {
    this.pool = new pg.Pool(createConnectionOptions(settings.databaseUrl));
    this.executor = drizzle(this.pool);

    // An unhandled `error` event ends the process, and the pool handles idle connections only.
    const logError = (error: Error): void =>
      this.logger.warn({ msg: 'A database connection was lost.', cause: summarizeError(error) });
    this.pool.on('error', logError);
    this.pool.on('connect', (client) => client.on('error', logError));
  }

  /** Checks out the connection itself, because Drizzle leaks it when `BEGIN` fails. */
  async runTransaction<Result>(
    callback: (transaction: Executor) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      return await drizzle(client).transaction(callback);
    } finally {
      client.release();
    }
  }

  /** Runs after the HTTP server has finished its open requests. */
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
