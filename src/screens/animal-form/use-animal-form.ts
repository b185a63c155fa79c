import { useTranslation } from 'react-i18next';

import { importPhotos } from '@/components/photo/import-photos';
import type { Row } from '@/database/record-types';
import { createAnimal, updateAnimal } from '@/domain/animals/animal-actions';
import { addPhotos } from '@/domain/photos/photos';
import { useAccount } from '@/hooks/use-account';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useLimitedWrite, type LimitedWrite } from '@/screens/subscription/use-limited-write';
import { showToast } from '@/state/toast';

import {
  animalFormSchema,
  toAnimalFormValues,
  type AnimalFormOutput,
  type AnimalFormValues,
} from './animal-form-schema';

export type AnimalFormModel = ValidatedForm<AnimalFormValues, AnimalFormOutput> &
  Pick<LimitedWrite, 'paywall'>;

export function useAnimalForm(animal: Row<'animal'> | null): AnimalFormModel {
  const { t } = useTranslation();
  const { media } = useAccount();
  const { write, paywall } = useLimitedWrite();

  async function saveAnimal({ photo, ...values }: AnimalFormOutput): Promise<boolean> {
    const result = await importPhotos(media, photo ? [photo] : [], (photos) =>
      write(async (writer) => {
        if (animal) await updateAnimal(writer, animal.id, values);
        const animalId = animal?.id ?? (await createAnimal(writer, values));
        await addPhotos(writer, animalId, photos, { isCover: true });
      }),
    );
    if (result === false) return false;
    showToast({
      message: t(animal ? 'animals.form.saved' : 'animals.form.added', { name: values.name }),
    });
    return true;
  }

  const form = useValidatedForm({
    schema: animalFormSchema,
    defaultValues: toAnimalFormValues(animal),
    save: saveAnimal,
  });
  return { ...form, paywall };
}
