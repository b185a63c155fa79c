import { Injectable } from '@nestjs/common';
import { eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { signInCodes } from '../database/tables.js';

export type SignInCode = typeof signInCodes.$inferSelect;

@Injectable()
export class SignInCodeRepository {
  async replaceCode(executor: Executor, code: SignInCode): Promise<void> {
    await executor
      .insert(signInCodes)
      .values(code)
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: code });
  }

  /** Locks the row, so that concurrent tries are counted and checked one at a time. */
  async countTry(transaction: Executor, emailHash: string): Promise<SignInCode | undefined> {
    const [code] = await transaction
      .update(signInCodes)
      .set({ tryCount: sql`${signInCodes.tryCount} + 1` })
      .where(eq(signInCodes.emailHash, emailHash))
      .returning();
    return code;
  }

  async deleteCode(executor: Executor, emailHash: string): Promise<void> {
    await executor.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
  }

  async deleteExpiredCodes(executor: Executor, now: Date): Promise<void> {
    await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  }
}
