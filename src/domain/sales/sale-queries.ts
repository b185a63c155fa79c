import { loadRows } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import { MissingRecordError } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';

import { loadAnimalSummariesById, type AnimalSummary } from '../animals/animal-queries';
import { getSaleFigures, type SaleFigures } from './sale-figures';
import { loadSoldAnimals } from './sold-animals';

export interface SaleLine extends Row<'saleLine'> {
  /** `null` for goods, and for an animal that another device deleted. */
  animal: AnimalSummary | null;
  /** The animal's current name, or the description. */
  name: string;
  isReturned: boolean;
  /** Another confirmed sale that holds this line's animal. */
  otherSaleId: string | null;
}

export interface Sale extends Row<'sale'>, SaleFigures {
  lines: SaleLine[];
  /** Oldest first. */
  payments: Row<'payment'>[];
  /** Oldest first. */
  refunds: Row<'refund'>[];
}

/** In the order of `saleIds`, leaving out deleted sales. */
export async function loadSales(database: Database, saleIds: readonly string[]): Promise<Sale[]> {
  const saleRows = await loadRows(database, 'sale', saleIds);
  const idList = toSqlList(saleIds);
  const lineRows = await database
    .selectFrom('saleLine')
    .selectAll()
    .where('saleId', 'in', idList)
    .orderBy('id')
    .execute();
  const allPayments = await database
    .selectFrom('payment')
    .selectAll()
    .where('saleId', 'in', idList)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const allRefunds = await database
    .selectFrom('refund')
    .selectAll()
    .where('saleId', 'in', idList)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const animalIds = lineRows.flatMap(({ animalId }) => animalId ?? []);
  const animalsById = await loadAnimalSummariesById(database, animalIds);
  const soldAnimals = await loadSoldAnimals(database, animalIds);

  function buildLine(row: Row<'saleLine'>, refunds: Row<'refund'>[]): SaleLine {
    const { animalId, saleId } = row;
    const animal = (animalId && animalsById.get(animalId)) || null;
    const other = soldAnimals.find((sold) => sold.animalId === animalId && sold.saleId !== saleId);
    return {
      ...row,
      animal,
      name: animal?.name ?? row.description,
      isReturned: animalId !== null && refunds.some((item) => item.returnedAnimalId === animalId),
      otherSaleId: other?.saleId ?? null,
    };
  }

  function buildSale(row: Row<'sale'>): Sale {
    const isInSale = ({ saleId }: { saleId: string }): boolean => saleId === row.id;
    const payments = allPayments.filter(isInSale);
    const refunds = allRefunds.filter(isInSale);
    const lines = lineRows.filter(isInSale).map((line) => buildLine(line, refunds));
    const figures = getSaleFigures({
      state: row.state,
      prices: lines.map(({ price }) => price),
      payments: payments.map(({ amount }) => amount),
      refunds: refunds.map(({ amount }) => amount),
    });
    return { ...row, ...figures, lines, payments, refunds };
  }

  return saleRows
    .map(buildSale)
    .sort((left, right) => saleIds.indexOf(left.id) - saleIds.indexOf(right.id));
}

export async function loadSale(database: Database, saleId: string): Promise<Sale | null> {
  const [sale] = await loadSales(database, [saleId]);
  return sale ?? null;
}

/** For an action, which fails when another device has deleted the sale. */
export async function requireSale(database: Database, saleId: string): Promise<Sale> {
  const sale = await loadSale(database, saleId);
  if (!sale) throw new MissingRecordError('sale', saleId);
  return sale;
}

/** The sales that list an animal, newest first, without the cancelled ones. */
export async function loadAnimalSales(database: Database, animalId: string): Promise<Sale[]> {
  const rows = await database
    .selectFrom('sale')
    .select('id')
    .where('state', '!=', 'cancelled')
    .where('id', 'in', (query) =>
      query.selectFrom('saleLine').select('saleId').where('animalId', '=', animalId),
    )
    .orderBy('soldOn', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return loadSales(
    database,
    rows.map(({ id }) => id),
  );
}

/** The lines whose animal left with this sale and has not come back. */
export function getSoldLines({ state, lines }: Sale): SaleLine[] {
  return state === 'confirmed' ? lines.filter((line) => line.animalId && !line.isReturned) : [];
}

/** Each buyer once, the most recent first. */
export async function loadBuyerLabels(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('sale')
    .select('buyerLabel')
    .where('buyerLabel', '!=', '')
    .groupBy('buyerLabel')
    .orderBy(({ fn }) => fn.max('soldOn'), 'desc')
    .execute();
  return rows.map(({ buyerLabel }) => buyerLabel);
}
