import type { BigNumber } from 'bignumber.js';

import type { Sale, SaleLine } from './sale-queries';

/** A rule that no single device breaks, but that the changes of two devices can break together. */
export type SaleConflict =
  | { type: 'overpaid' | 'overRefunded' | 'paidDraft' | 'paidCancelled'; amount: BigNumber }
  | { type: 'soldTwice' | 'reservedButSold' | 'stillActive'; line: SaleLine }
  | { type: 'otherCurrency'; paymentCurrency: string };

/** The currency of a payment that was entered while another device changed the sale's. */
export function findOtherCurrency(sale: Sale): string | null {
  return (
    sale.payments.find(({ currency }) => currency && currency !== sale.currency)?.currency ?? null
  );
}

export function findSaleConflicts(sale: Sale): SaleConflict[] {
  const { state, total, paid, refunded, refundable } = sale;
  const conflicts: SaleConflict[] = [];
  const paymentCurrency = findOtherCurrency(sale);
  if (paymentCurrency) conflicts.push({ type: 'otherCurrency', paymentCurrency });
  if (paid.gt(total)) conflicts.push({ type: 'overpaid', amount: paid.minus(total) });
  if (refunded.gt(paid)) conflicts.push({ type: 'overRefunded', amount: refunded.minus(paid) });
  if (state !== 'confirmed' && refundable.gt(0)) {
    conflicts.push({ type: state === 'draft' ? 'paidDraft' : 'paidCancelled', amount: refundable });
  }
  if (state === 'cancelled') return conflicts;

  for (const line of sale.lines.filter(({ isReturned }) => !isReturned)) {
    if (line.otherSaleId) {
      conflicts.push({ type: state === 'draft' ? 'reservedButSold' : 'soldTwice', line });
    } else if (state === 'confirmed' && line.animal?.status === 'active') {
      conflicts.push({ type: 'stillActive', line });
    }
  }
  return conflicts;
}
