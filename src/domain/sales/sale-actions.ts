import { getIds } from '@/database/bulk-rows';
import type { RecordData, RecordInput, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { createId } from '@/utils/id';

import { loadDocuments } from '../documents/documents';
import { RuleError } from '../rule-error';
import { changeSale } from './change-sale';
import { AmountError, MAX_AMOUNT, normalizeAmount } from './money';
import { requireSale, type Sale } from './sale-queries';

const MAX_LINE_COUNT = 200;

export interface LineInput extends Omit<RecordData<'saleLine'>, 'saleId'> {
  /** Set for a line that is already stored. */
  lineId?: string | null;
}

export interface SaleInput extends Omit<RecordData<'sale'>, 'state'> {
  lines: LineInput[];
}

export interface SaleChanges extends Partial<SaleInput> {
  /** Explicit, so that an edit keeps a line that sync added while the form was open. */
  removedLineIds?: string[];
}

/** Creates a draft, which reserves its animals. */
export async function createSale(writer: RecordWriter, input: SaleInput): Promise<string> {
  const { lines, ...fields } = input;
  const id = createId();
  await writer.save('sale', [{ ...fields, id, state: 'draft' }]);
  await updateSale(writer, id, { lines });
  return id;
}

/** Writes only the records that differ, so it overrides as little as possible of another device. */
export function updateSale(
  writer: RecordWriter,
  saleId: string,
  { lines = [], removedLineIds = [], ...changes }: SaleChanges,
): Promise<void> {
  return changeSale(writer, saleId, async (sale) => {
    const { soldOn, buyerLabel, currency } = { ...sale, ...changes };
    if (
      currency !== sale.currency &&
      sale.payments.some((payment) => payment.currency !== currency)
    ) {
      throw new RuleError('sales.errors.currencyLocked', { currency: sale.currency }, 'currency');
    }
    if (soldOn !== sale.soldOn || buyerLabel !== sale.buyerLabel || currency !== sale.currency) {
      await writer.update('sale', [saleId], changes);
    }

    const records = lines.map(({ lineId, animalId, description, price }) => {
      const id = lineId ?? createId();
      return { id, saleId, animalId, description, price: normalizeAmount(price, currency) };
    });
    const changedRecords = records.filter((record) => !isStored(record, sale.lines));
    await writer.remove('saleLine', removedLineIds);
    await writer.save('saleLine', changedRecords);
    assertValidLines(await requireSale(writer.database, saleId), sale);
  });
}

function isStored(record: RecordInput<'saleLine'>, rows: Row<'saleLine'>[]): boolean {
  const fieldNames = ['id', 'animalId', 'description', 'price'] as const;
  return rows.some((row) => fieldNames.every((name) => row[name] === record[name]));
}

function assertValidLines({ lines, total, paid, currency }: Sale, previousSale: Sale): void {
  if (lines.length === 0) throw new RuleError('sales.errors.noLines');
  if (lines.length > MAX_LINE_COUNT) {
    throw new RuleError('sales.errors.tooManyLines', { maximum: MAX_LINE_COUNT });
  }
  if (total.gt(MAX_AMOUNT)) throw new AmountError('sales.errors.totalAbove', MAX_AMOUNT, currency);
  // A sale that offline devices overpaid stays editable, as long as its total does not fall.
  if (total.lt(paid) && total.lt(previousSale.total)) {
    throw new AmountError('sales.errors.totalBelowPaid', paid, currency);
  }

  const animalIds = new Set<string>();
  for (const { animalId, name, price } of lines) {
    normalizeAmount(price, currency);
    if (!animalId) continue;
    if (animalIds.has(animalId)) throw new RuleError('sales.errors.listedTwice', { name });
    animalIds.add(animalId);
  }
  const returnedLine = previousSale.lines.find(
    ({ animalId, isReturned }) => isReturned && animalId && !animalIds.has(animalId),
  );
  if (returnedLine) throw new RuleError('sales.errors.removeReturned', { name: returnedLine.name });
}

/** Sets the sale's animals to sold. It also reopens a cancelled sale. */
export function confirmSale(writer: RecordWriter, saleId: string): Promise<void> {
  return changeSale(writer, saleId, () => writer.update('sale', [saleId], { state: 'confirmed' }));
}

export function canCancelSale({ state, refundable }: Sale): boolean {
  return state !== 'cancelled' && refundable.isZero();
}

export function cancelSale(writer: RecordWriter, saleId: string): Promise<void> {
  return changeSale(writer, saleId, async ({ refundable, currency }) => {
    if (refundable.gt(0)) throw new AmountError('sales.errors.refundFirst', refundable, currency);
    await writer.update('sale', [saleId], { state: 'cancelled' });
  });
}

/** Also deletes its lines, payments, refunds and documents, and makes its animals active. */
export function deleteSale(writer: RecordWriter, saleId: string): Promise<void> {
  return changeSale(writer, saleId, async ({ lines, payments, refunds }) => {
    await writer.remove('document', getIds(await loadDocuments(writer.database, { saleId })));
    await writer.remove('refund', getIds(refunds));
    await writer.remove('payment', getIds(payments));
    await writer.remove('saleLine', getIds(lines));
    await writer.remove('sale', [saleId]);
  });
}
