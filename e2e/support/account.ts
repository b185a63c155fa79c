import { randomUUID } from 'node:crypto';

import type { PullReply, PushReply, Session } from '@/api/generated';
import {
  getFieldNames,
  type RecordFields,
  type RecordType,
  type Row,
} from '@/database/record-types';
import { buildAnimal, type AnimalInput } from '@/domain/animals/animal-actions';
import { createId } from '@/utils/id';

import { API_URL } from '../environment';

export const TEST_LOGIN_CODE = '000000';
const PUSH_BATCH_SIZE = 1000;

export type AccountKind = 'empty' | 'demo';

type SeedFields<Type extends RecordType> = RecordFields<Type> & { id?: string };

async function callApi(
  path: string,
  body?: object,
  token = '',
  method = body ? 'POST' : 'GET',
): Promise<Response> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
  return response;
}

export async function createSession(email: string): Promise<Session> {
  await callApi('/auth/code', { email });
  return (await callApi('/auth/verify', { email, code: TEST_LOGIN_CODE })).json();
}

/** An account on the real server, read and written as another device would. */
export class TestAccount {
  private constructor(
    readonly email: string,
    private readonly token: string,
  ) {}

  static create(kind: AccountKind): Promise<TestAccount> {
    const prefix = kind === 'demo' ? 'demo' : 'keeper';
    return TestAccount.signIn(`${prefix}+${randomUUID().slice(-8)}@scutebook.test`);
  }

  static async signIn(email: string): Promise<TestAccount> {
    return new TestAccount(email, (await createSession(email)).token);
  }

  async deleteAccount(): Promise<void> {
    await callApi('/account', undefined, this.token, 'DELETE');
  }

  /** Pushes records and returns their ids. An omitted nullable field becomes `null`. */
  async addRecords<Type extends RecordType>(
    type: Type,
    fieldSets: SeedFields<Type>[],
  ): Promise<string[]> {
    const nullFields = Object.fromEntries(getFieldNames(type).map((name) => [name, null]));
    const records = fieldSets.map(({ id = createId(), ...fields }) => ({
      id,
      type,
      updatedAt: new Date().toISOString(),
      data: { ...nullFields, ...fields },
    }));
    for (let start = 0; start < records.length; start += PUSH_BATCH_SIZE) {
      const body = { records: records.slice(start, start + PUSH_BATCH_SIZE) };
      const { rejected }: PushReply = await (await callApi('/sync/push', body, this.token)).json();
      if (rejected.length > 0) throw new Error(`Rejected ${type}: ${JSON.stringify(rejected)}`);
    }
    return records.map((record) => record.id);
  }

  async addRecord<Type extends RecordType>(type: Type, fields: SeedFields<Type>): Promise<string> {
    const id = fields.id ?? createId();
    await this.addRecords(type, [{ ...fields, id }]);
    return id;
  }

  addAnimal(fields: Partial<AnimalInput> = {}): Promise<string> {
    const animal = buildAnimal(createId(), { name: 'Juniper', ...fields }, new Date());
    return this.addRecord('animal', animal);
  }

  /** The server's records of `type`, without the deleted ones. */
  async loadRecords<Type extends RecordType>(type: Type): Promise<Row<Type>[]> {
    const records: PullReply['records'] = [];
    for (let cursor = 0, hasMore = true; hasMore;) {
      const response = await callApi(`/sync/pull?since=${cursor}`, undefined, this.token);
      const reply: PullReply = await response.json();
      records.push(...reply.records);
      ({ cursor, hasMore } = reply);
    }
    return records
      .filter((record) => record.type === type && record.data)
      .map(({ id, updatedAt, data }) => ({ ...data, id, updatedAt }) as Row<Type>);
  }
}
