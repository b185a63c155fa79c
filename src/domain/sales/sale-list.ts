import { sql } from 'kysely';

import type { Page } from '@/database/page';
import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';
import { createSearchMatcher } from '@/utils/text';

import type { SaleStatus } from './sale-figures';
import { ALL_TIME, type SalePeriod } from './sale-period';
import { loadSales, type Sale } from './sale-queries';
import { AMOUNT_COLUMNS, filterByPeriod, parseAmountColumns, type AmountColumns } from './sale-sql';

const PAGE_SIZE = 30;
/** How many sales one statement reads while a search or a status is looking for matches. */
const SCAN_SIZE = 500;

export interface SaleFilter extends SalePeriod {
  /** Matches the buyer, the items, and the animals' names, IDs, morphs and species. */
  query: string;
  status: SaleStatus | null;
}

export const EMPTY_SALE_FILTER: SaleFilter = { ...ALL_TIME, query: '', status: null };

export interface SaleCursor {
  soldOn: CalendarDate;
  id: string;
}

interface Candidate extends SaleCursor, AmountColumns {
  buyerLabel: string;
  itemText: string | null;
}

async function loadCandidates(
  database: Database,
  cursor: SaleCursor | null,
  period: SalePeriod,
  limit: number,
): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    select id, soldOn, buyerLabel, ${AMOUNT_COLUMNS},
      (select group_concat(concat_ws(' ', description, name, referenceCode, morph, speciesName), ' ')
        from saleLine left join animal on animal.id = saleLine.animalId
        where saleId = sale.id) as itemText
    from sale where ${filterByPeriod(period)}
      ${cursor ? sql`and (soldOn, id) < (${cursor.soldOn}, ${cursor.id})` : sql``}
    order by soldOn desc, id desc limit ${limit}`.execute(database);
  return rows;
}

/** Newest first. SQLite can neither ignore accents nor derive a status, so matching runs here. */
export async function loadSalePage(
  database: Database,
  cursor: SaleCursor | null,
  filter: SaleFilter,
): Promise<Page<Sale, SaleCursor>> {
  const { query, status } = filter;
  const matchesQuery = createSearchMatcher(query);
  const isMatch = (candidate: Candidate): boolean =>
    matchesQuery(candidate.buyerLabel, candidate.itemText) &&
    (status === null || parseAmountColumns(candidate).status === status);
  const limit = query === '' && status === null ? PAGE_SIZE : SCAN_SIZE;

  const matches: Candidate[] = [];
  let scanCursor = cursor;
  do {
    const candidates = await loadCandidates(database, scanCursor, filter, limit);
    matches.push(...candidates.filter(isMatch));
    scanCursor = candidates[limit - 1] ?? null;
  } while (scanCursor && matches.length < PAGE_SIZE);

  const saleIds = matches.slice(0, PAGE_SIZE).map(({ id }) => id);
  const last = matches[PAGE_SIZE - 1];
  return {
    items: await loadSales(database, saleIds),
    nextCursor: last ? { soldOn: last.soldOn, id: last.id } : null,
  };
}

export async function countSales(database: Database): Promise<number> {
  const query = database.selectFrom('sale').select(({ fn }) => fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}
