import type { BigNumber } from 'bignumber.js';
import { sql } from 'kysely';

import type { Database } from '@/database/tables';

import { ZERO } from './money';
import type { SalePeriod } from './sale-period';
import { AMOUNT_COLUMNS, filterByPeriod, parseAmountColumns, type AmountColumns } from './sale-sql';

/** `saleCount`, `sold` and `outstanding` cover confirmed sales. The others cover all money. */
export interface CurrencyTotals {
  currency: string;
  saleCount: number;
  sold: BigNumber;
  received: BigNumber;
  refunded: BigNumber;
  outstanding: BigNumber;
}

const EMPTY_TOTALS = {
  saleCount: 0,
  sold: ZERO,
  received: ZERO,
  refunded: ZERO,
  outstanding: ZERO,
};

/** The totals of the sales dated in `period`, for each currency, the most used first. */
export async function loadSaleTotals(
  database: Database,
  period: SalePeriod,
): Promise<CurrencyTotals[]> {
  // Prices repeat, so sales with equal amounts are computed once and multiplied.
  const { rows } = await sql<AmountColumns & { currency: string; saleCount: number }>`
    with amounts as materialized (
      select currency, ${AMOUNT_COLUMNS} from sale where ${filterByPeriod(period)})
    select *, count(*) as saleCount from amounts
    where state = 'confirmed' or payments is not null
    group by prices, payments, refunds, state, currency`.execute(database);

  const totalsByCurrency = new Map<string, CurrencyTotals>();
  for (const row of rows) {
    const { currency, saleCount } = row;
    const { total, paid, refunded, balance } = parseAmountColumns(row);
    const totals = totalsByCurrency.get(currency) ?? { ...EMPTY_TOTALS, currency };
    totalsByCurrency.set(currency, totals);

    totals.received = addMultiple(totals.received, paid, saleCount);
    totals.refunded = addMultiple(totals.refunded, refunded, saleCount);
    if (row.state !== 'confirmed') continue;
    totals.saleCount += saleCount;
    totals.sold = addMultiple(totals.sold, total, saleCount);
    totals.outstanding = addMultiple(totals.outstanding, balance, saleCount);
  }
  return [...totalsByCurrency.values()].sort((left, right) => right.saleCount - left.saleCount);
}

function addMultiple(sum: BigNumber, amount: BigNumber, count: number): BigNumber {
  return amount.isZero() ? sum : sum.plus(amount.times(count));
}
