import { openRecordStore, type Action, type RecordStore } from '@/database/record-store';
import type { RecordFields, RecordType } from '@/database/record-types';
import { createAnimal, type AnimalInput } from '@/domain/animals/animal-actions';
import { createId } from '@/utils/id';

import { openNodeSqlConnection } from './node-sql-connection';

export interface TestStore extends RecordStore {
  /** Sets the clock that actions read, from a local date and time such as `2027-05-09T07:00`. */
  setNow(localTime: string): void;
  getNow(): Date;
  /** Runs an action and returns its result. */
  run<Result>(action: Action<Result>): Promise<Result>;
  /** Stores one record without any domain rule and returns its id. */
  addRecord<Type extends RecordType>(type: Type, fields: RecordFields<Type>): Promise<string>;
  addAnimal(fields?: Partial<AnimalInput>): Promise<string>;
}

/** A store on an in-memory SQLite database, with a clock that the test controls. */
export async function openTestStore(localTime = '2027-05-09T12:00'): Promise<TestStore> {
  let now = new Date(localTime);
  const store = await openRecordStore(openNodeSqlConnection(), () => now);
  const run: TestStore['run'] = async (action) => (await store.write(action)).result;

  return {
    ...store,
    run,
    getNow: () => now,
    setNow: (nextLocalTime) => {
      now = new Date(nextLocalTime);
    },
    addRecord: async (type, fields) => {
      const id = createId();
      await run((writer) => writer.save(type, [{ ...fields, id }]));
      return id;
    },
    addAnimal: (fields) => run((writer) => createAnimal(writer, { name: 'Juniper', ...fields })),
  };
}
