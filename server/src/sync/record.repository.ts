import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { getFirstRow } from '../database/first-row.js';
import { records } from '../database/tables.js';
import { ROW_OVERHEAD_BYTE_COUNT, type StoredRecord } from './record-merge.js';

export interface PageQuery {
  since: number;
  maxRecordCount: number;
  maxByteCount: number;
}

export interface PageRecord extends StoredRecord {
  sequence: number;
  hasSuccessor: boolean;
}

const storedColumns = {
  id: records.id,
  type: records.type,
  updatedAt: records.updatedAt,
  isDeleted: records.isDeleted,
  data: records.data,
  byteCount: records.byteCount,
};

@Injectable()
export class RecordRepository {
  /** A lateral join forces one index lookup for each id, also when the statistics are stale. */
  findRecords(executor: Executor, accountId: string, ids: string[]): Promise<StoredRecord[]> {
    const stored = executor
      .select(storedColumns)
      .from(records)
      .where(and(eq(records.accountId, accountId), eq(records.id, sql`requested.id`)))
      .limit(1)
      .as('stored');
    const { id, type, updatedAt, isDeleted, data, byteCount } = stored;
    return executor
      .select({ id, type, updatedAt, isDeleted, data, byteCount })
      .from(sql`unnest(${sql.param(ids)}::uuid[]) as requested (id)`)
      .crossJoinLateral(stored);
  }

  /** Numbers `writes` from `lastSequence + 1`. One JSON parameter is faster than a row of each. */
  async upsertRecords(
    transaction: Executor,
    accountId: string,
    lastSequence: number,
    writes: StoredRecord[],
  ): Promise<void> {
    await transaction.execute(sql`
      insert into records (account_id, sequence, id, type, updated_at, is_deleted, data, byte_count)
      select ${accountId}::uuid, ${lastSequence}::bigint + ordinality,
        id, type, "updatedAt", "isDeleted", data, "byteCount"
      from rows from (
        jsonb_to_recordset(${JSON.stringify(writes)}::jsonb) as (
          id uuid, type text, "updatedAt" timestamptz, "isDeleted" boolean, data jsonb, "byteCount" integer
        )
      ) with ordinality
      on conflict (account_id, id) do update set
        sequence = excluded.sequence,
        updated_at = excluded.updated_at,
        stored_at = excluded.stored_at,
        is_deleted = excluded.is_deleted,
        data = excluded.data,
        byte_count = excluded.byte_count
    `);
  }

  findPage(executor: Executor, accountId: string, query: PageQuery): Promise<PageRecord[]> {
    const page = executor
      .select({
        ...storedColumns,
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
