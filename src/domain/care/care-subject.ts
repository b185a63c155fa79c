import { loadRow } from '@/database/bulk-rows';
import type { Database, Tables } from '@/database/tables';

import { getEnclosureLabel } from '../enclosures/enclosure-label';
import { loadFeedingAdjustment } from '../inventory/feeding-stock';
import type { CareOwner, CareType } from './care-records';
import { loadLastMeal, type Meal } from './meals';

/** What a care form is about. One id is set, or neither until the keeper chooses. */
export interface CareSubject<Type extends CareType> extends Required<CareOwner> {
  /** The record being edited. */
  record: Tables[Type] | null;
  ownerName: string | null;
  lastMeal: Meal | null;
  /** What the feeding being edited took from stock. */
  stockAdjustment: Tables['stockAdjustment'] | null;
}

/** The name of a record's animal, or else of its enclosure. `null` when that was deleted. */
async function loadOwnerName(database: Database, owner: CareOwner): Promise<string | null> {
  if (owner.animalId) return (await loadRow(database, 'animal', owner.animalId))?.name ?? null;
  if (!owner.enclosureId) return null;
  const enclosure = await loadRow(database, 'enclosure', owner.enclosureId);
  return enclosure && getEnclosureLabel(enclosure);
}

/** A keeper with one active animal is not asked which. */
async function findOnlyAnimalId(database: Database): Promise<string | null> {
  const [first, second] = await database
    .selectFrom('animal')
    .select('id')
    .where('status', '=', 'active')
    .limit(2)
    .execute();
  return first && !second ? first.id : null;
}

/** `null` when `target` names a record, an animal or an enclosure that does not exist. */
export async function loadCareSubject<Type extends CareType>(
  database: Database,
  type: Type,
  target: CareOwner & { id?: string },
): Promise<CareSubject<Type> | null> {
  const record = target.id ? await loadRow(database, type, target.id) : null;
  if (target.id && !record) return null;

  const owner: CareOwner = record ?? target;
  const isNote = type === 'note';
  const enclosureId = isNote && !owner.animalId ? (owner.enclosureId ?? null) : null;
  const animalId = owner.animalId ?? (isNote ? null : await findOnlyAnimalId(database));
  const ownerName = await loadOwnerName(database, { animalId, enclosureId });
  if ((animalId ?? enclosureId) && ownerName === null) return null;

  const lastMeal = type === 'feeding' ? await loadLastMeal(database, animalId) : null;
  const stockAdjustment =
    type === 'feeding' && record ? await loadFeedingAdjustment(database, record.id) : null;
  return { record, animalId, enclosureId, ownerName, lastMeal, stockAdjustment };
}
