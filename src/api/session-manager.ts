import { z } from 'zod';

import { createApiClient, type ApiClient } from './api-client';
import { createChangeFeed, type ChangeFeed, type ChangeFeedListener } from './change-feed';
import { refreshSession, requestCode, signOut, verifyCode } from './generated/sdk.gen';

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

const storedSessionSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  token: z.string(),
  refreshedAtMs: z.number(),
});

type StoredSession = z.infer<typeof storedSessionSchema>;

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedIn'; accountId: string; email: string }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null };

/** The subset of expo-secure-store that the session needs. */
export interface SecureStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

interface SessionManagerOptions {
  baseUrl: string;
  storage: SecureStorage;
  onChange(state: SessionState): void;
  getNowMs?: () => number;
}

const STORAGE_KEY = 'session';

/** Owns the token. Nothing else stores it, and it never enters React state. */
export class SessionManager {
  private session: StoredSession | null = null;
  private isRefreshing = false;
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private readonly publicClient: ApiClient;

  constructor(private readonly options: SessionManagerOptions) {
    this.publicClient = createApiClient(options.baseUrl);
  }

  /** Reads the stored session without any request. An unreadable one means signing in again. */
  restore(): Promise<void> {
    return this.serialize(async () => {
      try {
        const json = await this.options.storage.getItemAsync(STORAGE_KEY);
        this.session = json === null ? null : storedSessionSchema.parse(JSON.parse(json));
      } catch {
        this.session = null;
      }
      this.publishState();
    });
  }

  async requestCode(email: string): Promise<void> {
    await requestCode({ client: this.publicClient, body: { email } });
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const { data } = await verifyCode({ client: this.publicClient, body: { email, code } });
    await this.serialize(async () => {
      await this.storeSession(data.accountId, email, data.token);
      this.publishState();
    });
  }

  /** `undefined` unless `accountId` is signed in, so its records cannot reach another account. */
  getToken(accountId: string): string | undefined {
    return this.session?.accountId === accountId ? this.session.token : undefined;
  }

  createClient(accountId: string): ApiClient {
    return createApiClient(this.options.baseUrl, {
      getToken: () => this.getToken(accountId),
      onUnauthorized: (token) => void this.expireToken(token),
    });
  }

  createChangeFeed(accountId: string, listener: ChangeFeedListener): ChangeFeed {
    return createChangeFeed(this.options.baseUrl, () => this.getToken(accountId), listener);
  }

  /** Rotates the token at most daily. After a failure the current token is still valid. */
  async refreshIfDue(): Promise<void> {
    const { session } = this;
    if (!session || this.isRefreshing) return;
    if (Math.abs(this.getNowMs() - session.refreshedAtMs) < REFRESH_INTERVAL_MS) return;

    this.isRefreshing = true;
    try {
      const { data } = await refreshSession({ client: this.createClient(session.accountId) });
      await this.serialize(async () => {
        if (this.session !== session) return;
        await this.storeSession(session.accountId, session.email, data.token);
      });
    } catch {
      // The next foreground tries again.
    } finally {
      this.isRefreshing = false;
    }
  }

  /** Works offline: the token is erased here, and revoked on the server if that is reachable. */
  signOut(): Promise<void> {
    return this.serialize(async () => {
      const token = this.session?.token;
      await this.options.storage.deleteItemAsync(STORAGE_KEY);
      this.session = null;
      this.publishState();
      if (token) signOut({ client: this.publicClient, auth: token }).catch(() => {});
    });
  }

  private expireToken(token: string): Promise<void> {
    return this.serialize(async () => {
      if (this.session?.token !== token) return;
      const { email } = this.session;
      this.session = null;
      this.publishState(email);
      // A refused token that stays in storage is only refused again at the next launch.
      await this.options.storage.deleteItemAsync(STORAGE_KEY).catch(() => {});
    });
  }

  /** Stores before use: the first request with a new token revokes its predecessor. */
  private async storeSession(accountId: string, email: string, token: string): Promise<void> {
    const session = { accountId, email, token, refreshedAtMs: this.getNowMs() };
    await this.options.storage.setItemAsync(STORAGE_KEY, JSON.stringify(session));
    this.session = session;
  }

  /** Runs updates one at a time, so that a slow refresh cannot restore a signed-out session. */
  private serialize(update: () => Promise<void>): Promise<void> {
    const result = this.lastUpdate.then(update);
    this.lastUpdate = result.catch(() => {});
    return result;
  }

  private publishState(expiredEmail: string | null = null): void {
    const { session } = this;
    this.options.onChange(
      session
        ? { status: 'signedIn', accountId: session.accountId, email: session.email }
        : { status: 'signedOut', expiredEmail },
    );
  }

  private getNowMs(): number {
    return (this.options.getNowMs ?? Date.now)();
  }
}
