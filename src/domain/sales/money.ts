import { BigNumber } from 'bignumber.js';
import { data as currencies } from 'currency-codes';

import { RuleError } from '../rule-error';

/** A computed amount, or a stored decimal string. Never a floating-point number. */
export type Amount = BigNumber | string;

export const ZERO = new BigNumber(0);

/** The most that `moneySchema` stores, in whole units. */
export const MAX_AMOUNT = '999999999999';

const DIGITS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));
const DEFAULT_DIGIT_COUNT = 2;

/** The decimals that ISO 4217 gives a currency: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  return DIGITS_BY_CURRENCY.get(currency) ?? DEFAULT_DIGIT_COUNT;
}

export function sumAmounts(amounts: readonly Amount[]): BigNumber {
  return amounts.reduce<BigNumber>((sum, amount) => sum.plus(amount), ZERO);
}

/** The difference, or 0 when `subtrahend` is the larger. */
export function getExcess(minuend: BigNumber, subtrahend: Amount): BigNumber {
  return minuend.gt(subtrahend) ? minuend.minus(subtrahend) : ZERO;
}

/** Pads `amount` to the currency's decimals. It never rounds. */
export function toDecimalString(amount: Amount, currency: string): string {
  const value = new BigNumber(amount);
  return value.toFixed(Math.max(getCurrencyDigits(currency), value.decimalPlaces() ?? 0));
}

/** A refusal that names the allowed amount. Screens format it in the device's locale. */
export class AmountError extends RuleError {
  constructor(
    messageKey: RuleError['messageKey'],
    readonly amount: Amount,
    readonly currency: string,
    fieldName?: string,
  ) {
    super(messageKey, { amount: toDecimalString(amount, currency), currency }, fieldName);
  }
}

/** Why `amount` cannot be stored in `currency`, or `null`. */
export function findAmountError(amount: string, currency: string): AmountError | null {
  const value = new BigNumber(amount);
  const digitCount = getCurrencyDigits(currency);
  if (value.lt(0)) return new AmountError('sales.errors.atLeast', ZERO, currency);
  if (value.gt(MAX_AMOUNT)) return new AmountError('sales.errors.atMost', MAX_AMOUNT, currency);
  if ((value.decimalPlaces() ?? 0) <= digitCount) return null;

  const example = value.decimalPlaces(digitCount, BigNumber.ROUND_DOWN);
  const messageKey = digitCount === 0 ? 'sales.errors.noDecimals' : 'sales.errors.tooManyDecimals';
  return new AmountError(messageKey, example, currency);
}

/** The stored form of `amount`. Throws `AmountError` instead of rounding it. */
export function normalizeAmount(amount: string, currency: string): string {
  const error = findAmountError(amount, currency);
  if (error) throw error;
  return toDecimalString(amount, currency);
}
