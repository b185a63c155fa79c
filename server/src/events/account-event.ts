import { type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

export const ACCOUNT_EVENT_CHANNEL = 'account_events';

export const accountEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('recordsChanged'), accountId: z.string(), cursor: z.number() }),
  z.object({ type: z.literal('sessionRevoked'), sessionId: z.string() }),
  z.object({ type: z.literal('accountDeleted'), accountId: z.string() }),
]);
export type AccountEvent = z.infer<typeof accountEventSchema>;

/** PostgreSQL delivers the event to every instance if and when the statement's transaction commits. */
export function createPublishStatement(event: AccountEvent): SQL {
  return sql`select pg_notify(${ACCOUNT_EVENT_CHANNEL}, ${JSON.stringify(event)})`;
}
