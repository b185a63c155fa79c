import { sql, type RawBuilder } from 'kysely';

import { getSaleFigures, type SaleFigures, type SaleState } from './sale-figures';
import type { SalePeriod } from './sale-period';

export function filterByPeriod({ firstDay, lastDay }: SalePeriod): RawBuilder<boolean> {
  const lowerBound = firstDay ? sql`sale.soldOn >= ${firstDay}` : sql`true`;
  return lastDay ? sql`${lowerBound} and sale.soldOn <= ${lastDay}` : sql`${lowerBound}`;
}

/** A `sale` row's amounts as comma-separated text. SQLite would add them as floating point. */
export const AMOUNT_COLUMNS = sql`sale.state,
  (select group_concat(price) from saleLine where saleId = sale.id) as prices,
  (select group_concat(amount) from payment where saleId = sale.id) as payments,
  (select group_concat(amount) from refund where saleId = sale.id) as refunds`;

export interface AmountColumns {
  state: SaleState;
  prices: string | null;
  payments: string | null;
  refunds: string | null;
}

export function splitAmounts(column: string | null): string[] {
  return column?.split(',') ?? [];
}

export function parseAmountColumns(row: AmountColumns): SaleFigures {
  return getSaleFigures({
    state: row.state,
    prices: splitAmounts(row.prices),
    payments: splitAmounts(row.payments),
    refunds: splitAmounts(row.refunds),
  });
}
