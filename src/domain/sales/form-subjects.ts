import type { SqlBool } from 'kysely';

import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { selectAnimalSummaries, type AnimalSummary } from '../animals/animal-queries';
import { loadSale, type Sale } from './sale-queries';
import { isReserved } from './sold-animals';

const MAX_METHOD_COUNT = 5;

export interface PaymentSubject {
  sale: Sale;
  payment?: Row<'payment'>;
  /** The most recently used first. */
  recentMethods: string[];
}

export interface RefundSubject {
  sale: Sale;
  refund?: Row<'refund'>;
}

/** `null` when the sale, or the payment to edit, does not exist. */
export async function loadPaymentSubject(
  database: Database,
  saleId: string,
  paymentId: string | null,
): Promise<PaymentSubject | null> {
  const sale = await loadSale(database, saleId);
  const payment = sale?.payments.find(({ id }) => id === paymentId);
  if (!sale || (paymentId && !payment)) return null;

  const rows = await database
    .selectFrom('payment')
    .select('method')
    .where('method', '!=', '')
    .groupBy('method')
    .orderBy(({ fn }) => fn.max('at'), 'desc')
    .limit(MAX_METHOD_COUNT)
    .execute();
  return { sale, payment, recentMethods: rows.map(({ method }) => method) };
}

/** `null` when the sale, or the refund to edit, does not exist. */
export async function loadRefundSubject(
  database: Database,
  saleId: string,
  refundId: string | null,
): Promise<RefundSubject | null> {
  const sale = await loadSale(database, saleId);
  const refund = sale?.refunds.find(({ id }) => id === refundId);
  return !sale || (refundId && !refund) ? null : { sale, refund };
}

/** The animal of a form's line, or `null` for goods and for a deleted animal. */
export async function loadLineAnimal(
  database: Database,
  animalId: string | null,
): Promise<(AnimalSummary & { isReserved: SqlBool }) | null> {
  if (animalId === null) return null;
  const animal = await selectAnimalSummaries(database)
    .select(isReserved.as('isReserved'))
    .where('animal.id', '=', animalId)
    .executeTakeFirst();
  return animal ?? null;
}
