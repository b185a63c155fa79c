import type { ReactNode } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/chip';
import { FieldRow, type FieldProps } from '@/components/form/field-row';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { StockItemField } from '@/components/inventory/stock-item-field';
import { RowGroup } from '@/components/row-group';
import { TextInput } from '@/components/text-input';
import { getFoodKey, loadUsualMeals } from '@/domain/care/meals';
import { loadStockItems } from '@/domain/inventory/inventory-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import { toMealValues, type MealValues } from './meal-values';
import { QuantityStepper } from './quantity-stepper';

type MealErrors = FieldError & Partial<Record<keyof MealValues, FieldError>>;

interface MealFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values, MealValues>,
  'control' | 'name'
> {
  /** The animal whose usual foods are suggested. */
  animalId: string | null;
}

/** The food, with the usual ones a tap away, its quantity and its stock item. */
export function MealField<Values extends FieldValues>(props: MealFieldProps<Values>): ReactNode {
  const { control, name, animalId } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { textAlign } = useFieldAlignment();
  const { field, fieldState } = useController({ control, name });
  const { data: usualMeals = [] } = useRecordQuery(loadUsualMeals, animalId);
  const { data: stockItems = [] } = useRecordQuery(loadStockItems);
  const meal: MealValues = field.value;
  const errors: MealErrors | undefined = fieldState.error;

  function changeFood(foodLabel: string): void {
    // Another food must not take stock from the previous food's item.
    const key = getFoodKey(foodLabel);
    const source = [meal, ...usualMeals].find((other) => getFoodKey(other.foodLabel) === key);
    field.onChange({ ...meal, foodLabel, inventoryItemId: source?.inventoryItemId ?? null });
  }

  const suggestions = usualMeals.length > 0 && (
    <ChipRow>
      {usualMeals.map((usualMeal) => (
        <Chip
          key={usualMeal.foodLabel}
          role="radio"
          label={usualMeal.foodLabel}
          isSelected={getFoodKey(usualMeal.foodLabel) === getFoodKey(meal.foodLabel)}
          onPress={() => field.onChange(toMealValues(usualMeal, formatters))}
        />
      ))}
    </ChipRow>
  );

  return (
    <RowGroup>
      <FieldRow
        label={t('care.feeding.food')}
        error={errors?.foodLabel?.message}
        footer={suggestions}
      >
        <TextInput
          aria-label={t('care.feeding.food')}
          placeholder={t('care.feeding.foodPlaceholder')}
          selectTextOnFocus
          value={meal.foodLabel}
          style={{ textAlign }}
          onChangeText={changeFood}
        />
      </FieldRow>
      <FieldRow label={t('care.feeding.quantity')} error={errors?.quantity?.message}>
        <QuantityStepper
          label={t('care.feeding.quantity')}
          value={meal.quantity}
          onChange={(quantity) => field.onChange({ ...meal, quantity })}
        />
      </FieldRow>
      {stockItems.length > 0 && (
        <StockItemField
          items={stockItems}
          selectedId={meal.inventoryItemId}
          foodLabel={meal.foodLabel}
          onChange={(item) =>
            field.onChange({
              ...meal,
              foodLabel: meal.foodLabel || (item?.name ?? ''),
              inventoryItemId: item?.id ?? null,
            })
          }
        />
      )}
    </RowGroup>
  );
}
