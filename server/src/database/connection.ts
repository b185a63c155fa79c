import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { getRootCause } from '../errors/error-cause.js';

/** The pool, one connection or an open transaction. */
export type Executor = NodePgDatabase;

export function createConnectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Releases the account locks of an instance that vanished without closing its connections.
    idle_in_transaction_session_timeout: 60_000,
  };
}

/** Runs `callback` on a connection of its own, for commands that run outside the server. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  callback: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createConnectionOptions(databaseUrl));
  await client.connect().catch((error: unknown) => {
    // A connection that fails on several addresses has a code and an empty message.
    const { message, code } = getRootCause(error);
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  });
  try {
    return await callback(drizzle(client));
  } finally {
    await client.end();
  }
}
