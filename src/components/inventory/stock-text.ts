import { t } from 'i18next';

import type { StockItem } from '@/domain/inventory/inventory-queries';
import { getItemFlags } from '@/domain/inventory/item-flags';
import type { StockOutlook } from '@/domain/inventory/stock-level';
import type { Formatters } from '@/i18n/formatters';
import { countDaysBetween } from '@/utils/calendar-date';

const QUANTITY_FRACTION_DIGITS = 6;

/** "2.5 kg", or "31" without a unit. */
export function formatQuantity(quantity: number, unit: string, formatters: Formatters): string {
  return t('inventory.quantity', {
    quantity: formatters.formatNumber(quantity, QUANTITY_FRACTION_DIGITS),
    unit,
  }).trim();
}

/** "31 in stock" */
export function describeStock(quantity: number, unit: string, formatters: Formatters): string {
  return t('inventory.inStock', { quantity: formatQuantity(quantity, unit, formatters) });
}

/** "Only 2 in stock" or "None in stock" */
export function describeShortStock(quantity: number, unit: string, formatters: Formatters): string {
  if (quantity === 0) return t('inventory.shortage.none');
  return t('inventory.shortage.only', { quantity: formatQuantity(quantity, unit, formatters) });
}

/** "Expires in 10 days", or `null` without an expiry. */
export function describeExpiry(item: StockItem, formatters: Formatters): string | null {
  if (item.expiresOn === null) return null;
  const { today, formatDate } = formatters;
  const [flag] = getItemFlags(item, today);
  if (flag !== 'expiringSoon') {
    const date = formatDate(item.expiresOn);
    return t(flag === 'expired' ? 'inventory.expiry.past' : 'inventory.expiry.later', { date });
  }
  const count = countDaysBetween(today, item.expiresOn);
  return count === 0 ? t('inventory.expiry.today') : t('inventory.expiry.soon', { count });
}

/** A form's warning about too little stock, or `null`. */
export function describeShortage(
  outlook: StockOutlook | null,
  unit: string,
  formatters: Formatters,
): string | null {
  if (outlook?.type !== 'short') return null;
  const stock = describeShortStock(outlook.availableQuantity, unit, formatters);
  return t('inventory.shortage.warning', { stock });
}

/** Extends the confirmation of a write with the items that it overdrew. */
export function appendShortages(message: string, overdrawnItems: readonly StockItem[]): string {
  if (overdrawnItems.length === 0) return message;
  const names = overdrawnItems.map(({ name }) => name).join(', ');
  return t('inventory.shortage.toast', { message, names });
}
