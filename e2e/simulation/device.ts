import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/api/api-client';
import { signOut } from '@/api/generated/sdk.gen';
import { SessionManager, type SessionState } from '@/api/session-manager';
import { createSyncApi, type SyncApi } from '@/api/sync-api';
import { openRecordStore, type RecordStore } from '@/database/record-store';
import type { SqlConnection } from '@/database/sql-connection';
import { syncRecords } from '@/sync/sync-records';

import { API_URL } from '../environment';
import { TEST_LOGIN_CODE } from '../support/account';
import { CrashingConnection } from './crashing-connection';

export type ConnectionWrapper = (connection: SqlConnection) => SqlConnection;

/** The app's own session, API client, store and sync code, without its screens and timers. */
export class Device {
  readonly connection = new CrashingConnection();
  /** Device time minus true time. */
  clockErrorMs = 0;
  store!: RecordStore;
  api!: SyncApi;
  private session!: SessionManager;
  private sessionState: SessionState = { status: 'loading' };
  private readonly secrets = new Map<string, string>();

  constructor(
    readonly name: string,
    private readonly email: string,
    private readonly wrapConnection: ConnectionWrapper = (connection) => connection,
  ) {}

  readonly getNow = (): Date => new Date(Date.now() + this.clockErrorMs);

  /** Starts the app with nothing but what it has stored. */
  async launch(): Promise<void> {
    this.connection.recover();
    this.session = new SessionManager({
      baseUrl: API_URL,
      storage: {
        getItemAsync: async (key) => this.secrets.get(key) ?? null,
        setItemAsync: async (key, value) => void this.secrets.set(key, value),
        deleteItemAsync: async (key) => void this.secrets.delete(key),
      },
      onChange: (state) => (this.sessionState = state),
    });
    await this.session.restore();
    this.api = createSyncApi(this.session.createClient(await this.ensureSignedIn()));
    this.store = await openRecordStore(this.wrapConnection(this.connection), this.getNow);
  }

  /** Returns the account's id. */
  async ensureSignedIn(): Promise<string> {
    while (this.sessionState.status !== 'signedIn') {
      await this.session.requestCode(this.email);
      await this.session.verifyCode(this.email, TEST_LOGIN_CODE);
    }
    return this.sessionState.accountId;
  }

  /** On the server only: the app learns it from the next 401. */
  async revokeToken(): Promise<void> {
    const token = this.session.getToken(await this.ensureSignedIn());
    await signOut({ client: createApiClient(API_URL), auth: token });
  }

  async sync(api = this.api): Promise<void> {
    await this.ensureSignedIn();
    await syncRecords({ store: this.store, api, getNow: this.getNow });
  }
}

/** Three devices of a new account. */
export function createDevices(wrapConnection?: ConnectionWrapper): [Device, Device, Device] {
  const email = `keeper+${randomUUID()}@scutebook.test`;
  const createDevice = (name: string): Device => new Device(name, email, wrapConnection);
  return [createDevice('phone'), createDevice('tablet'), createDevice('spare')];
}

export async function syncDevices(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}
