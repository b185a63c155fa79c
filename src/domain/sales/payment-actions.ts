import { BigNumber } from 'bignumber.js';

import type { RecordData, Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { changeSale } from './change-sale';
import { AmountError, getExcess, normalizeAmount, ZERO } from './money';
import type { Sale } from './sale-queries';

// Each limit admits the amount that is already stored. A sale that offline devices overpaid or
// over-refunded can therefore be corrected one entry at a time, and never made worse.

export function getMaxPayment(sale: Sale, payment?: Row<'payment'>): BigNumber {
  return sale.balance.plus(payment?.amount ?? 0);
}

/** The least that keeps the refunds covered. */
function getMinPayment(sale: Sale, payment?: Row<'payment'>): BigNumber {
  return payment ? getExcess(new BigNumber(payment.amount), sale.refundable) : ZERO;
}

/** Adds a payment, which confirms a draft, or replaces the one with `paymentId`. */
export function savePayment(
  writer: RecordWriter,
  input: Omit<RecordData<'payment'>, 'currency'>,
  paymentId = createId(),
): Promise<void> {
  return changeSale(writer, input.saleId, async (sale) => {
    const { state, currency } = sale;
    const payment = sale.payments.find(({ id }) => id === paymentId);
    const amount = normalizeAmount(input.amount, currency);
    const maximum = getMaxPayment(sale, payment);
    const minimum = getMinPayment(sale, payment);

    if (state === 'cancelled' && !payment) throw new RuleError('sales.errors.cancelled');
    if (ZERO.eq(amount)) throw new AmountError('sales.errors.above', ZERO, currency, 'amount');
    if (maximum.lt(amount)) {
      throw new AmountError('sales.errors.aboveBalance', maximum, currency, 'amount');
    }
    if (minimum.gt(amount)) {
      throw new AmountError('sales.errors.belowRefunds', minimum, currency, 'amount');
    }
    await writer.save('payment', [{ ...input, id: paymentId, amount, currency }]);
    if (state === 'draft') await writer.update('sale', [sale.id], { state: 'confirmed' });
  });
}

/** Sets only `changes`, so an edit keeps what sync changed meanwhile. */
export async function updatePayment(
  writer: RecordWriter,
  paymentId: string,
  changes: Partial<RecordData<'payment'>>,
): Promise<void> {
  const payment = await requireRow(writer.database, 'payment', paymentId);
  if (Object.keys(changes).length === 0) return;
  await savePayment(writer, { ...payment, ...changes }, paymentId);
}

export function deletePayment(
  writer: RecordWriter,
  saleId: string,
  paymentId: string,
): Promise<void> {
  return changeSale(writer, saleId, async (sale) => {
    const payment = sale.payments.find(({ id }) => id === paymentId);
    if (getMinPayment(sale, payment).gt(0)) {
      throw new AmountError('sales.errors.paymentRefunded', sale.refunded, sale.currency);
    }
    await writer.remove('payment', [paymentId]);
  });
}
