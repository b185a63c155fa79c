import { t } from 'i18next';

import { sumMeals, type Meal } from '@/domain/care/meals';

import type { Formatters } from './formatters';

type Portion = Pick<Meal, 'foodLabel' | 'quantity'>;
type NumberFormatter = Pick<Formatters, 'formatNumber'>;

const MAX_LISTED_FOOD_COUNT = 3;

/**
 * The words that follow a quantity: "small rats" for 9 of "Small rat". A food label is free text,
 * so only a label made of known words is inflected. Any other stays as typed: "× Pangea mix".
 */
export function describeFood({ foodLabel, quantity }: Portion): string {
  const words = foodLabel.trim().toLowerCase().split(/\s+/);
  const lastWord = words.pop();
  const modifiers = t('care.food.modifiers', { returnObjects: true });
  const noun = Object.entries(t('care.food.plurals', { returnObjects: true })).find((forms) =>
    forms.some((form) => form === lastWord),
  );

  if (!noun || !words.every((word) => modifiers.includes(word))) {
    return t('care.food.verbatim', { food: foodLabel });
  }
  const [singular, plural] = noun;
  return [...words, quantity === 1 ? singular : plural].join(' ');
}

/** "1 small rat", "2 × Pangea mix", or "" when the food was not recorded. */
export function describeMeal(meal: Portion, { formatNumber }: NumberFormatter): string {
  if (meal.foodLabel === '') return '';
  return `${formatNumber(meal.quantity)} ${describeFood(meal)}`;
}

/** Nobody thaws crickets, so a list that names live food is one to prepare. */
export function getPreparationVerb(totals: readonly Portion[]): 'thaw' | 'prepare' {
  const liveWords = t('care.food.liveWords', { returnObjects: true });
  const isLive = ({ foodLabel }: Portion): boolean =>
    liveWords.some((word) => foodLabel.toLowerCase().includes(word));
  return totals.some(isLive) ? 'prepare' : 'thaw';
}

/** "Thaw 9 small rats, 3 adult mice", or "" when no meal names its food. */
export function describeThawList(meals: readonly Meal[], formatters: NumberFormatter): string {
  const totals = sumMeals(meals);
  if (totals.length === 0) return '';
  const foods = totals
    .slice(0, MAX_LISTED_FOOD_COUNT)
    .map((total) => describeMeal(total, formatters))
    .join(', ');
  const count = totals.length - MAX_LISTED_FOOD_COUNT;
  return t(`care.food.${getPreparationVerb(totals)}`, {
    foods: count > 0 ? t('care.food.more', { foods, count }) : foods,
  });
}
