import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Executor } from '../database/connection.js';
import { DatabaseService } from '../database/database.service.js';
import { createPublishStatement } from '../events/account-event.js';
import { RateLimitService } from '../rate-limits/rate-limit.service.js';
import { DAY_MS } from '../utils/duration.js';
import { hashText } from '../utils/hash.js';
import type { Identity } from './auth.decorators.js';
import type { Session } from './auth.schema.js';
import { SessionRepository } from './session.repository.js';

const TOKEN_LIFETIME_MS = 90 * DAY_MS;

/**
 * A session is one signed-in device. A refresh adds a token to it, and the first use of a token
 * revokes the others, so a lost refresh reply signs nobody out.
 */
@Injectable()
export class SessionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly sessionRepository: SessionRepository,
    private readonly rateLimitService: RateLimitService,
  ) {}

  async createSession(transaction: Executor, accountId: string): Promise<Session> {
    const sessionId = await this.sessionRepository.insertSession(transaction, accountId);
    return this.issueToken(transaction, { accountId, sessionId });
  }

  async authenticateToken(token: unknown): Promise<Identity | undefined> {
    if (typeof token !== 'string') return undefined;
    const { executor } = this.database;
    const tokenHash = hashText(token);
    const storedToken = await this.sessionRepository.findLiveToken(executor, tokenHash, new Date());
    if (!storedToken) return undefined;
    if (!storedToken.isUsed) await this.sessionRepository.activateToken(executor, tokenHash);
    return { accountId: storedToken.accountId, sessionId: storedToken.sessionId };
  }

  async refreshSession(identity: Identity): Promise<Session> {
    await this.rateLimitService.countRequest('refreshPerSession', identity.sessionId);
    return this.issueToken(this.database.executor, identity);
  }

  revokeSession({ sessionId }: Identity): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await this.sessionRepository.deleteSession(transaction, sessionId);
      await transaction.execute(createPublishStatement({ type: 'sessionRevoked', sessionId }));
    });
  }

  /** Maps each of `sessionIds` that is still valid to the latest cursor of its account. */
  async getLiveSessionCursors(sessionIds: string[]): Promise<Map<string, number>> {
    const sessions = await this.sessionRepository.findLiveSessions(
      this.database.executor,
      sessionIds,
      new Date(),
    );
    return new Map(sessions.map(({ sessionId, cursor }) => [sessionId, cursor]));
  }

  deleteExpiredSessions(now: Date): Promise<void> {
    return this.sessionRepository.deleteExpiredSessions(this.database.executor, now);
  }

  private async issueToken(
    executor: Executor,
    { accountId, sessionId }: Identity,
  ): Promise<Session> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS);
    await this.sessionRepository.insertToken(executor, {
      tokenHash: hashText(token),
      sessionId,
      expiresAt,
    });
    return { accountId, token, expiresAt: expiresAt.toISOString() };
  }
}
