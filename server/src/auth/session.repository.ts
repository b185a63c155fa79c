import { Injectable } from '@nestjs/common';
import { and, eq, exists, gt, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { getFirstRow } from '../database/first-row.js';
import { accounts, sessions, sessionTokens } from '../database/tables.js';
import type { Identity } from './auth.decorators.js';

function hasLiveToken(executor: Executor, now: Date): SQL {
  return exists(
    executor
      .select()
      .from(sessionTokens)
      .where(and(eq(sessionTokens.sessionId, sessions.id), gt(sessionTokens.expiresAt, now))),
  );
}

@Injectable()
export class SessionRepository {
  async insertSession(executor: Executor, accountId: string): Promise<string> {
    return getFirstRow(await executor.insert(sessions).values({ accountId }).returning()).id;
  }

  async insertToken(executor: Executor, token: typeof sessionTokens.$inferInsert): Promise<void> {
    await executor.insert(sessionTokens).values(token);
  }

  async findLiveToken(
    executor: Executor,
    tokenHash: string,
    now: Date,
  ): Promise<(Identity & { isUsed: boolean }) | undefined> {
    const [token] = await executor
      .select({
        accountId: sessions.accountId,
        sessionId: sessions.id,
        isUsed: sessionTokens.isUsed,
      })
      .from(sessionTokens)
      .innerJoin(sessions, eq(sessions.id, sessionTokens.sessionId))
      .where(and(eq(sessionTokens.tokenHash, tokenHash), gt(sessionTokens.expiresAt, now)));
    return token;
  }

  /** Marks the token as used and, only the first time, deletes the other tokens of its session. */
  async activateToken(executor: Executor, tokenHash: string): Promise<void> {
    await executor.execute(sql`
      with activated as (
        update session_tokens set is_used = true
        where token_hash = ${tokenHash} and not is_used
        returning session_id
      )
      delete from session_tokens
      where session_id = (select session_id from activated) and token_hash <> ${tokenHash}
    `);
  }

  findLiveSessions(
    executor: Executor,
    sessionIds: string[],
    now: Date,
  ): Promise<{ sessionId: string; cursor: number }[]> {
    return executor
      .select({ sessionId: sessions.id, cursor: accounts.lastSequence })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .where(and(sql`${sessions.id} = any(${sql.param(sessionIds)})`, hasLiveToken(executor, now)));
  }

  async deleteSession(executor: Executor, sessionId: string): Promise<void> {
    await executor.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async deleteExpiredSessions(executor: Executor, now: Date): Promise<void> {
    await executor.delete(sessions).where(not(hasLiveToken(executor, now)));
  }
}
