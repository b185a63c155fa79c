import { BigNumber } from 'bignumber.js';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '@/database/tables';

import { getExcess, sumAmounts, ZERO, type Amount } from './money';
import type { SalePeriod } from './sale-period';
import { AMOUNT_COLUMNS, filterByPeriod, splitAmounts, type AmountColumns } from './sale-sql';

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

/** The sales of one currency and state that are all underpaid, all settled or all overpaid. */
interface SaleGroup extends AmountColumns {
  currency: string;
  saleCount: number;
  /** The sign of each sale's total minus its payments. */
  balanceSign: -1 | 0 | 1;
}

/** A stored amount as an exact integer of ten-thousandths, the finest unit of `moneySchema`. */
function toSmallestUnits(columnName: string): RawBuilder<number> {
  const amount = sql.ref(columnName);
  const fraction = sql`substr(${amount}, instr(${amount} || '.', '.'))`;
  return sql`cast(${amount} as integer) * 10000 + cast(round(${fraction} * 10000) as integer)`;
}

async function loadSaleGroups(database: Database, period: SalePeriod): Promise<SaleGroup[]> {
  const { rows } = await sql<SaleGroup>`
    with amounts as materialized (
      select id, currency, ${AMOUNT_COLUMNS} from sale where ${filterByPeriod(period)})
    select currency, state, count(*) as saleCount, group_concat(prices) as prices,
      group_concat(payments) as payments, group_concat(refunds) as refunds,
      case when prices = payments then 0 else sign(
        (select coalesce(sum(${toSmallestUnits('price')}), 0) from saleLine
          where saleId = amounts.id)
        - (select coalesce(sum(${toSmallestUnits('amount')}), 0) from payment
          where saleId = amounts.id)) end as balanceSign
    from amounts where state = 'confirmed' or payments is not null
    group by currency, state, balanceSign`.execute(database);
  return rows;
}

/** Parsing an amount is the main cost, so each distinct one is parsed once. */
function sumColumn(column: string | null): BigNumber {
  const countsByAmount = new Map<string, number>();
  for (const amount of splitAmounts(column)) {
    countsByAmount.set(amount, (countsByAmount.get(amount) ?? 0) + 1);
  }
  const subtotals: Amount[] = [];
  countsByAmount.forEach((count, amount) => {
    subtotals.push(count === 1 ? amount : new BigNumber(amount).times(count));
  });
  return sumAmounts(subtotals);
}

/** The totals of the sales dated in `period`, for each currency, the most used first. */
export async function loadSaleTotals(
  database: Database,
  period: SalePeriod,
): Promise<CurrencyTotals[]> {
  const totalsByCurrency = new Map<string, CurrencyTotals>();
  // Within a group no overpayment can offset a balance, so the group is summed like one sale.
  for (const group of await loadSaleGroups(database, period)) {
    const { currency } = group;
    const total = sumColumn(group.prices);
    const paid = group.balanceSign === 0 ? total : sumColumn(group.payments);
    const totals = totalsByCurrency.get(currency) ?? { ...EMPTY_TOTALS, currency };
    totalsByCurrency.set(currency, totals);

    totals.received = totals.received.plus(paid);
    totals.refunded = totals.refunded.plus(sumColumn(group.refunds));
    if (group.state !== 'confirmed') continue;
    totals.saleCount += group.saleCount;
    totals.sold = totals.sold.plus(total);
    totals.outstanding = totals.outstanding.plus(getExcess(total, paid));
  }
  return [...totalsByCurrency.values()].sort((left, right) => right.saleCount - left.saleCount);
}
