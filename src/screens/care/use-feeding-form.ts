import { z } from 'zod';

import { recordSchemas, type RecordData } from '@/database/record-types';
import { deleteFeeding, logFeedings, updateFeeding } from '@/domain/care/feeding-actions';
import { getFoodKey, UNSPECIFIED_MEAL, type Meal } from '@/domain/care/meals';
import type { StockOptions } from '@/domain/inventory/feeding-stock';
import { useFormatters } from '@/hooks/use-formatters';

import type { CareFormProps } from './care-form-route';
import {
  careFieldSchemas,
  noteTextSchema,
  toCareValues,
  type CareValues,
} from './care-form-values';
import type { CareParams } from './care-params';
import { createMealSchema, toMealValues, type MealValues } from './meal-values';
import { useCareForm, type CareForm } from './use-care-form';

interface FeedingValues extends CareValues {
  meal: MealValues;
  accepted: RecordData<'feeding'>['accepted'];
  isRefusalCounted: boolean;
  note: string;
}

export type FeedingFormModel = CareForm<FeedingValues, RecordData<'feeding'> & StockOptions>;

/** The last meal, with what a link specifies in place of its food and quantity. */
function getInitialMeal(lastMeal: Meal | null, { food, quantity }: CareParams): Meal {
  const isSameFood = lastMeal && (!food || getFoodKey(food) === getFoodKey(lastMeal.foodLabel));
  const meal = isSameFood ? lastMeal : { ...UNSPECIFIED_MEAL, foodLabel: food ?? '' };
  return { ...meal, quantity: quantity ?? meal.quantity };
}

export function useFeedingForm({ subject, params }: CareFormProps<'feeding'>): FeedingFormModel {
  const formatters = useFormatters();
  const { record } = subject;
  const initialMeal = toMealValues(record ?? getInitialMeal(subject.lastMeal, params), formatters);
  const wasFoodReturned =
    record?.accepted === 'refused' && record.inventoryItemId !== null && !subject.stockAdjustment;

  return useCareForm({
    kind: 'feeding',
    subject,
    schema: z
      .object({
        ...careFieldSchemas,
        meal: createMealSchema(formatters),
        accepted: recordSchemas.feeding.shape.accepted,
        isRefusalCounted: z.boolean(),
        note: noteTextSchema,
      })
      .transform(({ meal, isRefusalCounted, ...fields }) => ({
        ...fields,
        ...meal,
        isFoodReturned: !isRefusalCounted,
      })),
    defaultValues: {
      ...toCareValues(subject),
      meal: initialMeal,
      accepted: record?.accepted ?? params.accepted ?? 'eaten',
      isRefusalCounted: !wasFoodReturned,
      note: record?.note ?? '',
    },
    create: (writer, fields) => logFeedings(writer, [fields]),
    update: updateFeeding,
    remove: deleteFeeding,
  });
}
