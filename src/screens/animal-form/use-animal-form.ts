import { useTranslation } from 'react-i18next';

import type { Row } from '@/database/record-types';
import { createAnimal, updateAnimal } from '@/domain/animals/animal-actions';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/state/toast';

import {
  animalFormSchema,
  toAnimalFormValues,
  type AnimalFormOutput,
  type AnimalFormValues,
} from './animal-form-schema';

export type AnimalFormModel = ValidatedForm<AnimalFormValues, AnimalFormOutput>;

export function useAnimalForm(animal: Row<'animal'> | null): AnimalFormModel {
  const { t } = useTranslation();
  const write = useWrite();

  async function saveAnimal(values: AnimalFormOutput): Promise<void> {
    await write(async (writer) => {
      if (animal) await updateAnimal(writer, animal.id, values);
      else await createAnimal(writer, values);
    });
    showToast({
      message: t(animal ? 'animals.form.saved' : 'animals.form.added', { name: values.name }),
    });
  }

  return useValidatedForm({
    schema: animalFormSchema,
    defaultValues: toAnimalFormValues(animal),
    save: saveAnimal,
  });
}
