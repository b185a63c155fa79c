import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryIcon } from '@/components/category-icon';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { resolveEntry, type BatchAnimal } from '@/domain/care/batch-feeding';
import { UNSPECIFIED_MEAL } from '@/domain/care/meals';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm } from '@/hooks/use-validated-form';

import { MealField } from '../care/meal-field';
import { createMealSchema, toMealValues } from '../care/meal-values';
import type { BatchEntriesModel } from './use-batch-entries';

interface MealSheetProps extends Pick<BatchEntriesModel, 'entries$' | 'changeEntries'> {
  animals: BatchAnimal[];
  onClose(): void;
}

/** Sets the meal of one row, or one meal for several. */
export function MealSheet(props: MealSheetProps): ReactNode {
  const { animals, entries$, changeEntries, onClose } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const entries = entries$.peek();
  const onlyAnimal = animals.length === 1 ? animals[0] : undefined;
  const initialMeal = onlyAnimal
    ? resolveEntry(onlyAnimal, entries[onlyAnimal.id]).meal
    : UNSPECIFIED_MEAL;

  const form = useValidatedForm({
    schema: z.object({ meal: createMealSchema(formatters) }),
    defaultValues: { meal: toMealValues(initialMeal, formatters) },
    save: async ({ meal }) => {
      const changes = animals.map(
        (animal) => [animal.id, { ...resolveEntry(animal, entries[animal.id]), meal }] as const,
      );
      changeEntries(Object.fromEntries(changes));
    },
  });

  return (
    <ModalFormSheet
      form={form}
      title={t('care.feeding.food')}
      subtitle={onlyAnimal?.name ?? t('care.animalCount', { count: animals.length })}
      leading={<CategoryIcon category="feeding" />}
      submitLabel={t('common.actions.done')}
      onClose={onClose}
    >
      <MealField control={form.control} name="meal" animalId={onlyAnimal?.id ?? null} />
    </ModalFormSheet>
  );
}
