import { t } from 'i18next';

import { getAnimalAge, type AgeFields } from '@/domain/animals/animal-age';

import type { Formatters } from './formatters';

/** "4 yr 2 mo", "About 4 yr" or "12 days", or "" without a hatch date. */
export function describeAge(animal: AgeFields, { today }: Formatters): string {
  const age = getAnimalAge(animal, today);
  if (!age) return '';
  if (age.unit === 'days') return t('detail.age.dayCount', { count: age.dayCount });

  const years = t('detail.age.years', { value: age.yearCount });
  if (age.unit === 'years') {
    return age.yearCount > 0 ? t('detail.age.about', { age: years }) : t('detail.age.underYear');
  }
  const months = t('detail.age.months', { value: age.monthCount });
  if (age.yearCount === 0) return age.monthCount > 0 ? months : t('detail.age.underMonth');
  return age.monthCount > 0 ? `${years} ${months}` : years;
}

/** "5 Jun 2022", "Jun 2022" or "2022", as exact as the keeper knows it, or "" without a date. */
export function describeHatchDate(animal: AgeFields, formatters: Formatters): string {
  const { hatchDate, hatchDatePrecision } = animal;
  const { formatDateParts, formatFullDate } = formatters;
  if (!hatchDate) return '';
  if (hatchDatePrecision === 'year') return formatDateParts(hatchDate, { year: 'numeric' });
  if (hatchDatePrecision === 'month') {
    return formatDateParts(hatchDate, { month: 'short', year: 'numeric' });
  }
  return formatFullDate(hatchDate);
}
