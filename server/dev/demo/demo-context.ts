import { base, en, Faker } from '@faker-js/faker';
import { format, min, set, subDays } from 'date-fns';
import { v5 as uuidV5 } from 'uuid';
import type { z } from 'zod';
import type { recordDataSchemas, RecordType } from '../../src/records/record-data.schema.js';
import type { SyncRecord } from '../../src/sync/sync.schema.js';
import type { Taxon } from '../../src/taxa/taxa.schema.js';

const ID_NAMESPACE = '6f1b7c1e-52a4-4d0b-9c53-0e8f3b7a41d2';
const RANDOM_SEED = 1;

export type RecordData<Type extends RecordType> = z.input<(typeof recordDataSchemas)[Type]>;

export interface DemoServices {
  findTaxon(taxonId: string): Taxon | undefined;
  /** Stores a file as the asset `id` of the account. */
  storeAsset(id: string, content: Buffer): Promise<unknown>;
  photoDirectory?: string;
}

/** The same in every copy of the demo, so one area can refer to another's record by its key. */
export function getDemoId(type: RecordType | 'asset', key: string): string {
  return uuidV5(`${type}:${key}`, ID_NAMESPACE);
}

/** What an area of the demo uses to add its records. Days are local to the server. */
export class DemoContext {
  readonly records: SyncRecord[] = [];
  readonly random = new Faker({ locale: [en, base], seed: RANDOM_SEED });

  constructor(
    readonly now: Date,
    readonly services: DemoServices,
  ) {}

  /** Returns the id of the record. `key` must be unique within `type`. */
  addRecord<Type extends RecordType>(type: Type, key: string, data: RecordData<Type>): string {
    const id = getDemoId(type, key);
    this.records.push({ id, type, updatedAt: this.now.toISOString(), data });
    return id;
  }

  /** A calendar date. A negative `daysAgo` is in the future. */
  getDate(daysAgo: number): string {
    return format(subDays(this.now, daysAgo), 'yyyy-MM-dd');
  }

  /** An instant on that day, never later than now. */
  getInstant(daysAgo: number, hours = 12, minutes = 0): string {
    const instant = set(subDays(this.now, daysAgo), {
      hours,
      minutes,
      seconds: 0,
      milliseconds: 0,
    });
    return min([instant, this.now]).toISOString();
  }
}
