import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { recordSchemas, type RecordData } from '@/database/record-types';
import { deleteFeeding, logFeedings, updateFeeding } from '@/domain/care/feeding-actions';
import { getFoodKey, loadLastMeal, UNSPECIFIED_MEAL, type Meal } from '@/domain/care/meals';
import type { StockOptions } from '@/domain/inventory/feeding-stock';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';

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

  const model = useCareForm({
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

  // An animal chosen in the form brings its last meal, unless the keeper has entered one.
  const { control, getValues, setValue } = model.form;
  const animalId = useWatch({ control, name: 'animalId' });
  const { data: lastMeal } = useSnapshotQuery(loadLastMeal, animalId);
  const presetMeal = useRef(initialMeal);
  const applyLastMeal = useEffectEvent((meal: Meal | null) => {
    const { foodLabel, quantity } = getValues('meal');
    const preset = presetMeal.current;
    if (subject.animalId || foodLabel !== preset.foodLabel || quantity !== preset.quantity) return;
    presetMeal.current = toMealValues(getInitialMeal(meal, params), formatters);
    setValue('meal', presetMeal.current);
  });
  useEffect(() => {
    if (lastMeal !== undefined) applyLastMeal(lastMeal);
  }, [lastMeal]);

  return model;
}
