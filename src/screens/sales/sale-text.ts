import type { Href } from 'expo-router';
import { t } from 'i18next';

import type { Row } from '@/database/record-types';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { RuleError } from '@/domain/rule-error';
import { AmountError, toDecimalString, ZERO, type Amount } from '@/domain/sales/money';
import type { Sale } from '@/domain/sales/sale-queries';
import type { Formatters } from '@/i18n/formatters';
import { toCalendarDate, type CalendarDate } from '@/utils/calendar-date';
import { joinCaption } from '@/utils/text';

export function describeBuyer({ buyerLabel }: Pick<Sale, 'buyerLabel'>): string {
  return buyerLabel || t('sales.unnamedBuyer');
}

/** "Female · Pastel het Clown · BP-03" */
export function describeSoldAnimal(animal: AnimalSummary): string {
  const { name, sex, morph, speciesName, referenceCode } = animal;
  return joinCaption(
    sex !== 'unknown' && t(`animals.sex.${sex}`),
    morph || speciesName,
    referenceCode !== name && referenceCode,
  );
}

/** The text of an amount field. */
export function formatAmountInput(
  amount: Amount,
  currency: string,
  formatters: Formatters,
): string {
  return formatters.formatNumberInput(toDecimalString(amount, currency));
}

/** The same refusal with its amount in the device's locale. Any other error stays as it is. */
export function localizeAmountError(error: unknown, { formatMoney }: Formatters): unknown {
  if (!(error instanceof AmountError)) return error;
  const { messageKey, amount, currency, fieldName } = error;
  return new RuleError(messageKey, { amount: formatMoney(amount, currency), currency }, fieldName);
}

export interface TransactionText {
  id: string;
  type: 'payment' | 'refund';
  title: string;
  day: CalendarDate;
  /** The method of a payment, or the reason for a refund. */
  remark: string;
  /** Negative for a refund. */
  amount: string;
  href: Href;
}

/** A sale's payments and refunds, oldest first. */
export function describeTransactions(sale: Sale, { formatMoney }: Formatters): TransactionText[] {
  function describePayment({ id, at, amount, method }: Row<'payment'>): TransactionText {
    const isDeposit = id === sale.payments[0]?.id && sale.total.gt(amount);
    return {
      id,
      type: 'payment',
      title: t(isDeposit ? 'sales.payment.deposit' : 'sales.payment.title'),
      day: toCalendarDate(at),
      remark: method,
      amount: formatMoney(amount, sale.currency),
      href: { pathname: '/sales/[id]/payment', params: { id: sale.id, paymentId: id } },
    };
  }

  function describeRefund(refund: Row<'refund'>): TransactionText {
    const { id, at, amount, reason, returnedAnimalId } = refund;
    const line = sale.lines.find(({ animalId }) => animalId && animalId === returnedAnimalId);
    return {
      id,
      type: 'refund',
      title: line ? t('sales.refund.return', { name: line.name }) : t('sales.refund.title'),
      day: toCalendarDate(at),
      remark: reason,
      amount: formatMoney(ZERO.minus(amount), sale.currency),
      href: { pathname: '/sales/[id]/refund', params: { id: sale.id, refundId: id } },
    };
  }

  return [...sale.payments, ...sale.refunds]
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at))
    .map((row) => ('method' in row ? describePayment(row) : describeRefund(row)));
}
