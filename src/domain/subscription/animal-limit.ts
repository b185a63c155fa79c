import type { Action } from '@/database/record-store';
import type { Database } from '@/database/tables';

export const FREE_ANIMAL_LIMIT = 10;

export class AnimalLimitError extends Error {
  constructor(
    /** How many animals the action would have left active. */
    readonly activeCount: number,
  ) {
    super(`activeCount ${activeCount} exceeds the free limit of ${FREE_ANIMAL_LIMIT}`);
  }
}

export async function countActiveAnimals(database: Database): Promise<number> {
  const { activeCount } = await database
    .selectFrom('animal')
    .select(({ fn }) => fn.countAll<number>().as('activeCount'))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return activeCount;
}

/**
 * Rolls `action` back with `AnimalLimitError` if it raises the active count above the free limit.
 * An action that does not raise the count passes, also in a collection that is over the limit.
 */
export function applyAnimalLimit<Result>(action: Action<Result>): Action<Result> {
  return async (writer) => {
    const previousCount = await countActiveAnimals(writer.database);
    const result = await action(writer);
    const activeCount = await countActiveAnimals(writer.database);
    if (activeCount > Math.max(previousCount, FREE_ANIMAL_LIMIT)) {
      throw new AnimalLimitError(activeCount);
    }
    return result;
  };
}
