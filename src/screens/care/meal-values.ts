import { z } from 'zod';

import { createNumberSchema, createTextSchema } from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import type { Meal } from '@/domain/care/meals';
import type { Formatters } from '@/i18n/formatters';

/** A meal in a form, where the quantity is typed text. */
export type MealValues = Omit<Meal, 'quantity'> & { quantity: string };

const fields = recordSchemas.feeding.shape;

export function createMealSchema(formatters: Formatters): z.ZodType<Meal, MealValues> {
  return z.object({
    foodLabel: createTextSchema(fields.foodLabel),
    quantity: createNumberSchema(fields.quantity, formatters),
    inventoryItemId: fields.inventoryItemId,
  });
}

export function toMealValues(meal: Meal, { formatNumberInput }: Formatters): MealValues {
  const { foodLabel, quantity, inventoryItemId } = meal;
  return { foodLabel, quantity: formatNumberInput(quantity), inventoryItemId };
}
