import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { joinCaption } from '@/utils/text';

import { getEnclosureLabel } from '../enclosures/enclosure-label';
import { loadStockLevels } from '../inventory/stock-level';
import type { SaleFigures } from '../sales/sale-figures';
import { AMOUNT_COLUMNS, parseAmountColumns, type AmountColumns } from '../sales/sale-sql';

/** Resolves to `undefined` for a `null` id and for a deleted record. */
type Lookup<Value> = (id: string | null) => Value | undefined;

interface SaleRow extends AmountColumns {
  id: string;
  buyerLabel: string;
  currency: string;
}

/** What a CSV row shows about the records that it refers to. */
export interface CsvReferences {
  getAnimalName: Lookup<string>;
  getEnclosure: Lookup<{ name: string; rackName: string | null }>;
  getEnclosureName: Lookup<string>;
  getItemName: Lookup<string>;
  getStockQuantity(itemId: string): number;
  getPlanName: Lookup<string>;
  getClutchName: Lookup<string>;
  getSale: Lookup<SaleRow & SaleFigures>;
}

function createLookup<Item extends { id: string }, Value>(
  items: Item[],
  getValue: (item: Item) => Value,
): Lookup<Value> {
  const values = new Map<string | null, Value>(items.map((item) => [item.id, getValue(item)]));
  return (id) => values.get(id);
}

export async function loadCsvReferences(database: Database): Promise<CsvReferences> {
  const [animals, enclosures, items, plans, clutches, sales] = await Promise.all([
    database.selectFrom('animal').select(['id', 'name']).execute(),
    database.selectFrom('enclosure').select(['id', 'name', 'rackName']).execute(),
    database.selectFrom('inventoryItem').select(['id', 'name']).execute(),
    database.selectFrom('breedingPlan').select(['id', 'femaleId', 'maleId', 'season']).execute(),
    database.selectFrom('clutch').select(['id', 'damId', 'layDate']).execute(),
    sql<SaleRow>`select id, buyerLabel, currency, ${AMOUNT_COLUMNS} from sale`.execute(database),
  ]);
  const itemIds = items.map((item) => item.id);
  const stockLevels = await loadStockLevels(database, itemIds);
  const getAnimalName = createLookup(animals, (animal) => animal.name);

  return {
    getAnimalName,
    getEnclosure: createLookup(enclosures, (enclosure) => enclosure),
    getEnclosureName: createLookup(enclosures, getEnclosureLabel),
    getItemName: createLookup(items, (item) => item.name),
    getStockQuantity: (itemId) => stockLevels.get(itemId)?.quantity ?? 0,
    getPlanName: createLookup(plans, ({ femaleId, maleId, season }) =>
      joinCaption(getAnimalName(femaleId), getAnimalName(maleId), season),
    ),
    getClutchName: createLookup(clutches, ({ damId, layDate }) =>
      joinCaption(getAnimalName(damId), layDate),
    ),
    getSale: createLookup(sales.rows, (sale) => ({ ...sale, ...parseAmountColumns(sale) })),
  };
}
