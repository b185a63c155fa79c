import { randomUUID } from 'node:crypto';
import { Injectable, Logger } from '@nestjs/common';
import { type Account, AccountRepository } from '../accounts/account.repository.js';
import { AccountService } from '../accounts/account.service.js';
import { Settings } from '../config/settings.js';
import { DatabaseService } from '../database/database.service.js';
import { ApiError, createUnauthorizedError } from '../errors/api.error.js';
import { summarizeError } from '../errors/error-cause.js';
import { createPublishStatement } from '../events/account-event.js';
import { mergeBatch, type StoredRecord } from './record-merge.js';
import { validateBatch } from './record-validation.js';
import { RecordRepository } from './record.repository.js';
import {
  MAX_BATCH_RECORD_COUNT,
  type PullQuery,
  type PullReply,
  type PushReply,
  type SyncRecord,
} from './sync.schema.js';

/** Small enough for a slow connection within the app's timeout, and above the largest record. */
export const MAX_PAGE_BYTE_COUNT = 1024 * 1024;

function convertToSyncRecord({ id, type, updatedAtMs, isDeleted, data }: StoredRecord): SyncRecord {
  return {
    id,
    type,
    updatedAt: new Date(updatedAtMs).toISOString(),
    data: isDeleted ? null : data,
  };
}

@Injectable()
export class SyncService {
  private readonly logger = new Logger(SyncService.name);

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

    const { rejected, superseded, cursor } = await this.accountService.runWithAccountLock(
      accountId,
      async (transaction, account) => {
        const storedRecords = await this.recordRepository.findRecords(transaction, accountId, ids);
        const result = mergeBatch(valid, storedRecords);
        this.assertWithinLimit(account, result.byteCountDelta);
        const cursor =
          result.writes.length > 0
            ? await this.recordRepository.storeWrites(transaction, account, result)
            : null;
        return { ...result, cursor };
      },
    );
    if (cursor !== null) await this.publishChange(accountId, cursor);
    return {
      rejected: [...invalid, ...rejected].sort((left, right) => left.index - right.index),
      superseded: superseded.map(convertToSyncRecord),
    };
  }

  async pullRecords(accountId: string, query: PullQuery): Promise<PullReply> {
    const { since } = query;
    const epoch = await this.resolveEpoch(accountId, query);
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
      epoch,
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

  /**
   * Outside the push's transaction: one that notifies holds a server-wide lock while its commit is
   * flushed, which would limit all accounts together to one push for each disk flush.
   */
  private async publishChange(accountId: string, cursor: number): Promise<void> {
    const statement = createPublishStatement({ type: 'recordsChanged', accountId, cursor });
    try {
      await this.database.executor.execute(statement);
    } catch (error) {
      // The push is committed, and other devices get it at their next pull.
      this.logger.warn({ msg: 'A change event was not published.', cause: summarizeError(error) });
    }
  }

  /** A cursor that this epoch never issued proves a restore that `db:restored` did not follow. */
  private async resolveEpoch(accountId: string, { since, epoch }: PullQuery): Promise<string> {
    const { executor } = this.database;
    const account = await this.accountRepository.findAccount(executor, accountId);
    if (!account) throw createUnauthorizedError();
    if (epoch !== account.epoch || since <= account.lastSequence) return account.epoch;

    const newEpoch = randomUUID();
    await this.accountRepository.updateAccount(executor, accountId, { epoch: newEpoch });
    return newEpoch;
  }

  /** A push that adds no bytes, such as a delete, is allowed above the limit. */
  private assertWithinLimit(account: Account, byteCountDelta: number): void {
    const limit = this.settings.storageLimits.recordByteCount;
    if (byteCountDelta > 0 && account.recordByteCount + byteCountDelta > limit) {
      throw new ApiError(
        'storage_limit_exceeded',
        `An account holds at most ${limit} bytes of records.`,
      );
    }
  }
}
