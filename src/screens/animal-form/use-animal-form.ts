import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { importPhotos } from '@/components/photo/import-photos';
import { createAnimal, updateAnimal } from '@/domain/animals/animal-actions';
import { addPhotos } from '@/domain/photos/photos';
import { setFeedingInterval } from '@/domain/tasks/feed-schedule';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useLimitedWrite, type LimitedWrite } from '@/screens/subscription/use-limited-write';
import { showToast } from '@/state/toast';
import { pickChangedFields } from '@/utils/changed-fields';

import {
  createAnimalFormSchema,
  toAnimalFormValues,
  type AnimalFormOutput,
  type AnimalFormProps,
  type AnimalFormValues,
} from './animal-form-schema';

export type AnimalFormModel = ValidatedForm<AnimalFormValues, AnimalFormOutput> &
  Pick<LimitedWrite, 'paywall'>;

export function useAnimalForm(props: AnimalFormProps): AnimalFormModel {
  const { animal, feedSchedule } = props;
  const { t } = useTranslation();
  const { media } = useAccount();
  const { write, paywall } = useLimitedWrite();

  async function saveAnimal(output: AnimalFormOutput): Promise<boolean> {
    const { photo, feedingInterval, ...values } = output;
    const result = await importPhotos(media, photo ? [photo] : [], (photos) =>
      write(async (writer) => {
        if (animal) await updateAnimal(writer, animal.id, pickChangedFields(animal, values));
        const animalId = animal?.id ?? (await createAnimal(writer, values));
        await addPhotos(writer, animalId, photos, { isCover: true });
        // An untouched field keeps a snooze, and a schedule on weekdays.
        if (feedingInterval !== (feedSchedule?.repeatDays ?? null)) {
          await setFeedingInterval(writer, [animalId], feedingInterval);
        }
      }),
    );
    if (result === false) return false;
    const { name } = values;
    showToast(
      animal
        ? { message: t('animals.form.saved', { name }) }
        : {
            message: t('animals.form.added', { name }),
            action: {
              label: t('animals.form.addAnother'),
              onPress: () => router.push('/animals/new'),
            },
          },
    );
    return true;
  }

  const form = useValidatedForm({
    schema: createAnimalFormSchema(useFormatters()),
    defaultValues: toAnimalFormValues(props),
    save: saveAnimal,
  });
  return { ...form, paywall };
}
