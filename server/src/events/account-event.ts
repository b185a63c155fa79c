import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../database/connection.js';

export const ACCOUNT_EVENT_CHANNEL = 'account_events';

export const accountEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('recordsChanged'), accountId: z.string(), cursor: z.number() }),
  z.object({ type: z.literal('sessionRevoked'), sessionId: z.string() }),
  z.object({ type: z.literal('accountDeleted'), accountId: z.string() }),
]);
export type AccountEvent = z.infer<typeof accountEventSchema>;

/** PostgreSQL delivers the event to every instance if and when `transaction` commits. */
export async function publishAccountEvent(
  transaction: Executor,
  event: AccountEvent,
): Promise<void> {
  await transaction.execute(
    sql`select pg_notify(${ACCOUNT_EVENT_CHANNEL}, ${JSON.stringify(event)})`,
  );
}
