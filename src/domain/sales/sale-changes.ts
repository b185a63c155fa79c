import { BigNumber } from 'bignumber.js';

import { pickChangedFields } from '@/utils/changed-fields';

import type { LineInput, SaleChanges, SaleInput } from './sale-actions';
import type { Sale } from './sale-queries';

/** What `input` changes in `sale`. Saving only this keeps what sync changed meanwhile. */
export function getSaleChanges(sale: Sale, { lines, ...fields }: SaleInput): SaleChanges {
  const isUnchanged = ({ lineId, description, price }: LineInput): boolean =>
    sale.lines.some(
      (line) =>
        line.id === lineId && line.name === description && new BigNumber(line.price).eq(price),
    );

  return {
    ...pickChangedFields(sale, fields),
    lines: lines.filter((line) => !isUnchanged(line)),
    removedLineIds: sale.lines
      .map(({ id }) => id)
      .filter((id) => !lines.some(({ lineId }) => lineId === id)),
  };
}

/** What `fields` changes in a payment or a refund. `120` does not change an amount of `120.00`. */
export function getTransactionChanges<Fields extends { amount: string }>(
  transaction: { amount: string },
  fields: Fields,
): Partial<Fields> {
  const isSameAmount = new BigNumber(fields.amount).eq(transaction.amount);
  const amount = isSameAmount ? transaction.amount : fields.amount;
  return pickChangedFields(transaction, { ...fields, amount });
}
