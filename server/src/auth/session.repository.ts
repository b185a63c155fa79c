import { Injectable } from '@nestjs/common';
import { and, eq, exists, gt, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/connection.js';
import { getFirstRow } from '../database/first-row.js';
import { accounts, sessions, sessionTokens } from '../database/tables.js';

type LiveToken = { accountId: string; sessionId: string; isUsed: boolean };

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

  /** Runs for every request, and building it with the query builder costs more than running it. */
  async findLiveToken(
    executor: Executor,
    tokenHash: string,
    now: Date,
  ): Promise<LiveToken | undefined> {
    const { rows } = await executor.execute<LiveToken>(sql`
      select account_id as "accountId", session_id as "sessionId", is_used as "isUsed"
      from session_tokens join sessions on sessions.id = session_id
      where token_hash = ${tokenHash} and expires_at > ${now}
    `);
    return rows[0];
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
