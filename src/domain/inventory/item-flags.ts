import { countDaysBetween, type CalendarDate } from '@/utils/calendar-date';

import type { StockItem } from './inventory-queries';

const EXPIRY_WARNING_DAYS = 14;

/** The most urgent first. */
export const ITEM_FLAGS = ['expired', 'expiringSoon', 'low'] as const;
export type ItemFlag = (typeof ITEM_FLAGS)[number];

type FlagInput = Pick<StockItem, 'expiresOn' | 'lowThreshold' | 'quantity'>;

/** The most urgent first. An item is still good on its expiry day. */
export function getItemFlags(item: FlagInput, today: CalendarDate): ItemFlag[] {
  const flags: ItemFlag[] = [];
  if (item.expiresOn !== null) {
    const remainingDays = countDaysBetween(today, item.expiresOn);
    if (remainingDays < 0) flags.push('expired');
    else if (remainingDays <= EXPIRY_WARNING_DAYS) flags.push('expiringSoon');
  }
  if (item.lowThreshold !== null && item.quantity <= item.lowThreshold) flags.push('low');
  return flags;
}

/** The items that have a flag, the most urgent first. */
export function getFlaggedItems(items: StockItem[], today: CalendarDate): StockItem[] {
  return ITEM_FLAGS.flatMap((flag) =>
    items.filter((item) => getItemFlags(item, today)[0] === flag),
  );
}
