import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { getFirstRow } from '../database/first-row.js';
import { accounts, pendingMediaDeletions, records } from '../database/tables.js';

export type Account = typeof accounts.$inferSelect;

@Injectable()
export class AccountRepository {
  async findOrCreateAccount(executor: Executor, email: string): Promise<string> {
    const rows = await executor
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning();
    return getFirstRow(rows).id;
  }

  async findAccount(executor: Executor, accountId: string): Promise<Account | undefined> {
    const [account] = await executor.select().from(accounts).where(eq(accounts.id, accountId));
    return account;
  }

  async lockAccount(transaction: Executor, accountId: string): Promise<Account | undefined> {
    const [account] = await transaction
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    return account;
  }

  async listAccountIds(executor: Executor): Promise<string[]> {
    const rows = await executor.select({ id: accounts.id }).from(accounts);
    return rows.map((row) => row.id);
  }

  async updateAccount(
    executor: Executor,
    accountId: string,
    changes: Partial<Account>,
  ): Promise<void> {
    await executor.update(accounts).set(changes).where(eq(accounts.id, accountId));
  }

  async renewEpochs(executor: Executor): Promise<void> {
    await executor.update(accounts).set({ epoch: sql`gen_random_uuid()` });
  }

  /** Sessions and media rows follow by cascade. */
  async deleteAccount(transaction: Executor, accountId: string): Promise<void> {
    await transaction.delete(records).where(eq(records.accountId, accountId));
    await transaction.delete(accounts).where(eq(accounts.id, accountId));
    await transaction.insert(pendingMediaDeletions).values({ accountId });
  }

  async listPendingMediaDeletions(executor: Executor): Promise<string[]> {
    const rows = await executor.select().from(pendingMediaDeletions);
    return rows.map((row) => row.accountId);
  }

  async completeMediaDeletion(executor: Executor, accountId: string): Promise<void> {
    await executor
      .delete(pendingMediaDeletions)
      .where(eq(pendingMediaDeletions.accountId, accountId));
  }
}
