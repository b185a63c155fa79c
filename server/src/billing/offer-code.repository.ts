import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { offerCodes } from '../database/tables.js';

export type OfferCode = typeof offerCodes.$inferSelect;

@Injectable()
export class OfferCodeRepository {
  async insertCodes(executor: Executor, codeHashes: string[], durationDays: number): Promise<void> {
    await executor
      .insert(offerCodes)
      .values(codeHashes.map((codeHash) => ({ codeHash, durationDays })));
  }

  async lockCode(transaction: Executor, codeHash: string): Promise<OfferCode | undefined> {
    const [code] = await transaction
      .select()
      .from(offerCodes)
      .where(eq(offerCodes.codeHash, codeHash))
      .for('update');
    return code;
  }

  async markRedeemed(transaction: Executor, codeHash: string, accountId: string): Promise<void> {
    await transaction
      .update(offerCodes)
      .set({ isRedeemed: true, redeemedBy: accountId })
      .where(eq(offerCodes.codeHash, codeHash));
  }
}
