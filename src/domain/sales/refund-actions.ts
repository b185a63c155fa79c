import type { BigNumber } from 'bignumber.js';

import type { RecordData, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { changeSale } from './change-sale';
import { AmountError, normalizeAmount, ZERO, type Amount } from './money';
import { getSoldLines, type Sale, type SaleLine } from './sale-queries';

export function getMaxRefund(sale: Sale, refund?: Row<'refund'>): BigNumber {
  return sale.refundable.plus(refund?.amount ?? 0);
}

/** The lines whose animal a new refund, or the stored `refund`, can bring back. */
export function getReturnableLines(sale: Sale, refund?: Row<'refund'>): SaleLine[] {
  const returnedLines = sale.lines.filter(
    ({ animalId }) => animalId !== null && animalId === refund?.returnedAnimalId,
  );
  return [...returnedLines, ...getSoldLines(sale)];
}

/** The returned animal's price, if it is below `maximum`, and then `maximum`. */
export function listRefundSuggestions(
  { lines }: Sale,
  maximum: BigNumber,
  returnedAnimalId: string | null,
): Amount[] {
  const line = lines.find(({ animalId }) => animalId !== null && animalId === returnedAnimalId);
  const amounts = line && maximum.gt(line.price) ? [line.price, maximum] : [maximum];
  return amounts.filter((amount) => ZERO.lt(amount));
}

export function canRefund(sale: Sale): boolean {
  return sale.refundable.gt(0) || getSoldLines(sale).length > 0;
}

/** Adds a refund, or replaces the one with `refundId`. A return without money has an amount of 0. */
export function saveRefund(
  writer: RecordWriter,
  input: RecordData<'refund'>,
  refundId = createId(),
): Promise<void> {
  return changeSale(writer, input.saleId, async (sale) => {
    const { returnedAnimalId } = input;
    const refund = sale.refunds.find(({ id }) => id === refundId);
    const amount = normalizeAmount(input.amount, sale.currency);
    const maximum = getMaxRefund(sale, refund);
    const returnableIds = getReturnableLines(sale, refund).map(({ animalId }) => animalId);

    if (maximum.lt(amount)) {
      throw new AmountError('sales.errors.aboveRefundable', maximum, sale.currency, 'amount');
    }
    if (!returnedAnimalId && ZERO.eq(amount)) {
      throw new RuleError('sales.errors.emptyRefund', {}, 'amount');
    }
    if (returnedAnimalId && !returnableIds.includes(returnedAnimalId)) {
      throw new RuleError('sales.errors.notReturnable', {}, 'returnedAnimalId');
    }
    await writer.save('refund', [{ ...input, id: refundId, amount }]);
  });
}

/** Sets only `changes`, so an edit keeps what sync changed meanwhile. */
export async function updateRefund(
  writer: RecordWriter,
  refundId: string,
  changes: Partial<RecordData<'refund'>>,
): Promise<void> {
  const refund = await requireRow(writer.database, 'refund', refundId);
  if (Object.keys(changes).length === 0) return;
  await saveRefund(writer, { ...refund, ...changes }, refundId);
}

/** An animal that the refund returned is sold again. */
export function deleteRefund(
  writer: RecordWriter,
  saleId: string,
  refundId: string,
): Promise<void> {
  return changeSale(writer, saleId, () => writer.remove('refund', [refundId]));
}
