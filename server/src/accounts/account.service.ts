import { Injectable, Logger } from '@nestjs/common';
import type { Executor } from '../database/connection.js';
import { DatabaseService } from '../database/database.service.js';
import { createUnauthorizedError } from '../errors/api.error.js';
import { summarizeError } from '../errors/error-cause.js';
import { createPublishStatement } from '../events/account-event.js';
import { MediaStorage } from '../media/media-storage.js';
import { type Account, AccountRepository } from './account.repository.js';

@Injectable()
export class AccountService {
  private readonly logger = new Logger(AccountService.name);

  constructor(
    private readonly database: DatabaseService,
    private readonly accountRepository: AccountRepository,
    private readonly mediaStorage: MediaStorage,
  ) {}

  /**
   * Runs `callback` in a transaction that holds the lock on the account row. Every write to an
   * account's records and media does, so writes commit in the order of their sequences.
   */
  runWithAccountLock<Result>(
    accountId: string,
    callback: (transaction: Executor, account: Account) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runTransaction(async (transaction) => {
      const account = await this.accountRepository.lockAccount(transaction, accountId);
      if (!account) throw createUnauthorizedError();
      return callback(transaction, account);
    });
  }

  listAccountIds(): Promise<string[]> {
    return this.accountRepository.listAccountIds(this.database.executor);
  }

  async deleteAccount(accountId: string): Promise<void> {
    await this.runWithAccountLock(accountId, async (transaction) => {
      await this.accountRepository.deleteAccount(transaction, accountId);
      await transaction.execute(createPublishStatement({ type: 'accountDeleted', accountId }));
    });
    await this.deleteMediaFiles(accountId);
  }

  async retryMediaDeletions(): Promise<void> {
    const accountIds = await this.accountRepository.listPendingMediaDeletions(
      this.database.executor,
    );
    for (const accountId of accountIds) await this.deleteMediaFiles(accountId);
  }

  private async deleteMediaFiles(accountId: string): Promise<void> {
    try {
      await this.mediaStorage.deleteAccountFiles(accountId);
      await this.accountRepository.completeMediaDeletion(this.database.executor, accountId);
    } catch (error) {
      this.logger.error({
        msg: 'The media of a deleted account remains. The daily maintenance retries.',
        cause: summarizeError(error),
      });
    }
  }
}
