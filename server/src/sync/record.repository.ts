import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Account } from '../accounts/account.repository.js';
import type { Executor } from '../database/connection.js';
import { getFirstRow } from '../database/first-row.js';
import { records } from '../database/tables.js';
import { type MergeResult, ROW_OVERHEAD_BYTE_COUNT, type StoredRecord } from './record-merge.js';

export interface PageQuery {
  since: number;
  maxRecordCount: number;
  maxByteCount: number;
}

export interface PageRecord extends StoredRecord {
  sequence: number;
  hasSuccessor: boolean;
}

const updatedAtMs = sql<number>`(extract(epoch from updated_at) * 1000)::float8`;

/** Left out when every record is new, because it makes an insert a fifth slower. */
const onConflictUpdate = sql`
  on conflict (account_id, id) do update set
    sequence = excluded.sequence,
    updated_at = excluded.updated_at,
    stored_at = excluded.stored_at,
    is_deleted = excluded.is_deleted,
    is_create_only = excluded.is_create_only,
    replaces_since_ms = excluded.replaces_since_ms,
    data = excluded.data,
    byte_count = excluded.byte_count
`;

/** A text array from one parameter, without `pg`'s escaping of each element. No value has a comma. */
function createArray(values: (string | number | boolean)[]): SQL {
  return sql`string_to_array(${values.join(',')}, ',')`;
}

@Injectable()
export class RecordRepository {
  /** A lateral join forces one index lookup for each id, also when the statistics are stale. */
  async findRecords(executor: Executor, accountId: string, ids: string[]): Promise<StoredRecord[]> {
    const { rows } = await executor.execute<StoredRecord & Record<string, unknown>>(sql`
      select stored.* from unnest(${createArray(ids)}::uuid[]) as requested (id), lateral (
        select id, type, ${updatedAtMs} as "updatedAtMs", is_deleted as "isDeleted", data,
          is_create_only as "isCreateOnly", replaces_since_ms::float8 as "replacesSinceMs",
          byte_count as "byteCount"
        from records where account_id = ${accountId} and id = requested.id limit 1
      ) as stored
    `);
    return rows;
  }

  /**
   * Upserts `writes`, numbered after the account's last sequence, updates the account's counters
   * and returns the new cursor. One statement with an array for each column measured fastest.
   */
  async storeWrites(
    transaction: Executor,
    account: Account,
    { writes, hasUpdates, byteCountDelta }: MergeResult,
  ): Promise<number> {
    const cursor = account.lastSequence + writes.length;
    const getColumn = (key: Exclude<keyof StoredRecord, 'data'>): SQL =>
      createArray(writes.map((write) => write[key]));
    await transaction.execute(sql`
      with upserted as (
        insert into records (account_id, sequence, id, type, updated_at, is_deleted, is_create_only,
          replaces_since_ms, byte_count, data)
        select ${account.id}::uuid, ${account.lastSequence}::bigint + ordinality,
          id, type, to_timestamp(updated_at_ms / 1000), is_deleted, is_create_only,
          replaces_since_ms, byte_count, nullif(data, 'null')
        from rows from (
          unnest(${getColumn('id')}::uuid[]),
          unnest(${getColumn('type')}::text[]),
          unnest(${getColumn('updatedAtMs')}::float8[]),
          unnest(${getColumn('isDeleted')}::boolean[]),
          unnest(${getColumn('isCreateOnly')}::boolean[]),
          unnest(${getColumn('replacesSinceMs')}::bigint[]),
          unnest(${getColumn('byteCount')}::integer[]),
          jsonb_array_elements(${JSON.stringify(writes.map((write) => write.data))}::jsonb)
        ) with ordinality as writes (id, type, updated_at_ms, is_deleted, is_create_only,
          replaces_since_ms, byte_count, data)
        ${hasUpdates ? onConflictUpdate : sql.empty()}
      )
      update accounts
      set last_sequence = ${cursor}, record_byte_count = record_byte_count + ${byteCountDelta}
      where id = ${account.id}
    `);
    return cursor;
  }

  findPage(executor: Executor, accountId: string, query: PageQuery): Promise<PageRecord[]> {
    const page = executor
      .select({
        id: records.id,
        type: records.type,
        updatedAtMs: updatedAtMs.as('updated_at_ms'),
        isDeleted: records.isDeleted,
        isCreateOnly: records.isCreateOnly,
        replacesSinceMs: records.replacesSinceMs,
        data: records.data,
        byteCount: records.byteCount,
        sequence: records.sequence,
        hasSuccessor: sql<boolean>`lead(sequence) over (order by sequence) is not null`.as(
          'has_successor',
        ),
        totalByteCount: sql`sum(byte_count) over (order by sequence rows unbounded preceding)`.as(
          'total_byte_count',
        ),
      })
      .from(records)
      .where(
        and(eq(records.accountId, accountId), gt(records.sequence, query.since), sql`sequence > 0`),
      )
      .orderBy(records.sequence)
      .limit(query.maxRecordCount)
      .as('page');
    return executor
      .select()
      .from(page)
      .where(lt(page.totalByteCount, query.maxByteCount))
      .orderBy(page.sequence);
  }

  /** Erases the data of records deleted before `cutoff`, and returns the freed byte count. */
  async eraseDeletedData(transaction: Executor, accountId: string, cutoff: Date): Promise<number> {
    const isErasable = and(
      eq(records.accountId, accountId),
      lt(records.storedAt, cutoff),
      sql`is_deleted and data is not null`,
    );
    const totals = await transaction
      .select({
        byteCount: sql`coalesce(sum(byte_count - ${ROW_OVERHEAD_BYTE_COUNT}), 0)`.mapWith(Number),
      })
      .from(records)
      .where(isErasable);
    await transaction
      .update(records)
      .set({ data: null, byteCount: ROW_OVERHEAD_BYTE_COUNT })
      .where(isErasable);
    return getFirstRow(totals).byteCount;
  }
}
