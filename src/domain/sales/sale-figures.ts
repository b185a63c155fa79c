import type { BigNumber } from 'bignumber.js';

import type { Row } from '@/database/record-types';

import { getExcess, sumAmounts, ZERO } from './money';

export const SALE_STATUSES = [
  'draft',
  'confirmed',
  'paid',
  'partly_refunded',
  'refunded',
  'cancelled',
] as const;

/** The stored state, with a confirmed sale refined by its payments and refunds. */
export type SaleStatus = (typeof SALE_STATUSES)[number];
export type SaleState = Row<'sale'>['state'];

export interface SaleAmounts {
  state: SaleState;
  prices: readonly string[];
  payments: readonly string[];
  refunds: readonly string[];
}

export interface SaleFigures {
  status: SaleStatus;
  total: BigNumber;
  paid: BigNumber;
  refunded: BigNumber;
  /** The total minus the payments, at least 0, and 0 once cancelled. A refund does not reopen it. */
  balance: BigNumber;
  /** The payments minus the refunds, at least 0. */
  refundable: BigNumber;
}

export function getSaleFigures({ state, prices, payments, refunds }: SaleAmounts): SaleFigures {
  const total = sumAmounts(prices);
  const paid = sumAmounts(payments);
  const refunded = sumAmounts(refunds);
  return {
    status: state === 'confirmed' ? getConfirmedStatus(total, paid, refunded) : state,
    total,
    paid,
    refunded,
    balance: state === 'cancelled' ? ZERO : getExcess(total, paid),
    refundable: getExcess(paid, refunded),
  };
}

function getConfirmedStatus(total: BigNumber, paid: BigNumber, refunded: BigNumber): SaleStatus {
  if (!refunded.isZero()) return refunded.gte(total) ? 'refunded' : 'partly_refunded';
  return paid.gte(total) ? 'paid' : 'confirmed';
}
