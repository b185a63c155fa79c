import { t } from 'i18next';

import type { Formatters } from './formatters';

/** "+45 g", "−12 g" or "No change". */
export function describeWeightChange(
  previousGrams: number,
  grams: number,
  { formatWeight }: Formatters,
): string {
  if (grams === previousGrams) return t('detail.weight.unchanged');
  const weight = formatWeight(Math.abs(grams - previousGrams));
  return t(grams > previousGrams ? 'detail.weight.gain' : 'detail.weight.loss', { weight });
}
