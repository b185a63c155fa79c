import { Injectable } from '@nestjs/common';
import { type Account, AccountRepository } from '../accounts/account.repository.js';
import { AccountService } from '../accounts/account.service.js';
import { Settings } from '../config/settings.js';
import type { Executor } from '../database/connection.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiError } from '../errors/api.error.js';
import { publishAccountEvent } from '../events/account-event.js';
import { mergeBatch, type MergeResult, type StoredRecord } from './record-merge.js';
import { validateBatch } from './record-validation.js';
import { RecordRepository } from './record.repository.js';
import {
  MAX_BATCH_RECORD_COUNT,
  type PullReply,
  type PushReply,
  type SyncRecord,
} from './sync.schema.js';

/** Small enough for a slow connection within the app's timeout, and above the largest record. */
export const MAX_PAGE_BYTE_COUNT = 1024 * 1024;

function convertToSyncRecord({ id, type, updatedAt, isDeleted, data }: StoredRecord): SyncRecord {
  return { id, type, updatedAt: updatedAt.toISOString(), data: isDeleted ? null : data };
}

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    private readonly recordRepository: RecordRepository,
    private readonly accountRepository: AccountRepository,
    private readonly accountService: AccountService,
    private readonly settings: Settings,
  ) {}

  async pushRecords(accountId: string, inputs: unknown[]): Promise<PushReply> {
    const { valid, invalid } = validateBatch(inputs, new Date());
    const ids = valid.map(({ record }) => record.id);

    const { rejected, superseded } = await this.accountService.runWithAccountLock(
      accountId,
      async (transaction, account) => {
        const storedRecords = await this.recordRepository.findRecords(transaction, accountId, ids);
        const result = mergeBatch(valid, storedRecords);
        if (result.writes.length > 0) await this.storeWrites(transaction, account, result);
        return result;
      },
    );
    return {
      rejected: [...invalid, ...rejected].sort((left, right) => left.index - right.index),
      superseded: superseded.map(convertToSyncRecord),
    };
  }

  async pullRecords(accountId: string, since: number): Promise<PullReply> {
    const page = await this.recordRepository.findPage(this.database.executor, accountId, {
      since,
      maxRecordCount: MAX_BATCH_RECORD_COUNT,
      maxByteCount: MAX_PAGE_BYTE_COUNT,
    });
    const lastRecord = page.at(-1);
    return {
      records: page.map(convertToSyncRecord),
      cursor: lastRecord?.sequence ?? since,
      hasMore: lastRecord?.hasSuccessor ?? false,
      serverTime: new Date().toISOString(),
    };
  }

  /** Erases the data of the records deleted before `cutoff`. Their tombstones stay. */
  eraseDeletedData(accountId: string, cutoff: Date): Promise<void> {
    return this.accountService.runWithAccountLock(accountId, async (transaction, account) => {
      const byteCount = await this.recordRepository.eraseDeletedData(
        transaction,
        accountId,
        cutoff,
      );
      if (byteCount === 0) return;
      await this.accountRepository.updateAccount(transaction, accountId, {
        recordByteCount: account.recordByteCount - byteCount,
      });
    });
  }

  private async storeWrites(
    transaction: Executor,
    account: Account,
    { writes, byteCountDelta }: MergeResult,
  ): Promise<void> {
    const recordByteCount = account.recordByteCount + byteCountDelta;
    const limit = this.settings.storageLimits.recordByteCount;
    if (byteCountDelta > 0 && recordByteCount > limit) {
      throw new ApiError(
        'storage_limit_exceeded',
        `An account holds at most ${limit} bytes of records.`,
      );
    }

    const cursor = account.lastSequence + writes.length;
    await this.recordRepository.upsertRecords(
      transaction,
      account.id,
      account.lastSequence,
      writes,
    );
    await this.accountRepository.updateAccount(transaction, account.id, {
      lastSequence: cursor,
      recordByteCount,
    });
    await publishAccountEvent(transaction, {
      type: 'recordsChanged',
      accountId: account.id,
      cursor,
    });
  }
}
