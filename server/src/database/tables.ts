import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { RecordType } from '../records/record-data.schema.js';

const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
const counter = (name: string) => bigint(name, { mode: 'number' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  createdAt: instant('created_at').notNull().defaultNow(),
  lastSequence: counter('last_sequence').notNull().default(0),
  /** Changes when the database is restored from a backup, which voids every device's cursor. */
  epoch: uuid('epoch').notNull().defaultRandom(),
  recordByteCount: counter('record_byte_count').notNull().default(0),
  premiumExpiresAt: instant('premium_expires_at'),
});

const accountReference = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

/** Deleted accounts whose media directory has not been removed yet. */
export const pendingMediaDeletions = pgTable('pending_media_deletions', {
  accountId: uuid('account_id').primaryKey(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tryCount: integer('try_count').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  { id: uuid('id').primaryKey().defaultRandom(), accountId: accountReference() },
  (table) => [index('sessions_account_index').on(table.accountId)],
);

export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    isUsed: boolean('is_used').notNull().default(false),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index('session_tokens_session_index').on(table.sessionId)],
);

/** The predicate of `records_media_index`. A query must repeat it to use that index. */
export const refersToMedia = sql`data ?| array['remoteAssetId', 'thumbnailAssetId']`;

export const records = pgTable(
  'records',
  {
    // No foreign key, which would cost a query per row: every writer locks the account row.
    accountId: uuid('account_id').notNull(),
    id: uuid('id').notNull(),
    sequence: counter('sequence').notNull(),
    updatedAt: instant('updated_at').notNull(),
    storedAt: instant('stored_at').notNull().defaultNow(),
    byteCount: integer('byte_count').notNull(),
    isDeleted: boolean('is_deleted').notNull(),
    isCreateOnly: boolean('is_create_only').notNull().default(false),
    replacesSinceMs: counter('replaces_since_ms').notNull().default(0),
    type: text('type').$type<RecordType>().notNull(),
    data: jsonb('data').$type<Record<string, unknown>>(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    // Every sequence is positive. The predicate stops the planner from using this index for a
    // lookup by id, which scans the whole account when the statistics predate it.
    index('records_sequence_index')
      .on(table.accountId, table.sequence)
      .where(sql`sequence > 0`),
    index('records_erasable_index')
      .on(table.accountId, table.storedAt)
      .where(sql`is_deleted and data is not null`),
    index('records_media_index').on(table.accountId).where(refersToMedia),
  ],
);

export const mediaAssets = pgTable(
  'media_assets',
  {
    accountId: accountReference(),
    id: uuid('id').notNull(),
    contentType: text('content_type').notNull(),
    byteCount: integer('byte_count').notNull(),
    unreferencedSince: instant('unreferenced_since'),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);

export const insights = pgTable('insights', {
  id: uuid('id').primaryKey().defaultRandom(),
  month: date('month').notNull(),
  kind: text('kind').$type<'quality' | 'trend'>().notNull(),
  data: jsonb('data').notNull(),
});

export const offerCodes = pgTable('offer_codes', {
  codeHash: text('code_hash').primaryKey(),
  durationDays: integer('duration_days').notNull(),
  isRedeemed: boolean('is_redeemed').notNull().default(false),
  redeemedBy: uuid('redeemed_by').references(() => accounts.id, { onDelete: 'set null' }),
});

/** The columns and their order are those that `rate-limiter-flexible` expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: counter('expire'),
});
