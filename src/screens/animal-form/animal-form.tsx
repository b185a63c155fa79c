import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EnclosureField } from '@/components/enclosure/enclosure-picker';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { recordSchemas } from '@/database/record-types';

import type { AnimalFormProps } from './animal-form-schema';
import { FeedingIntervalField } from './feeding-interval-field';
import { HatchDateField } from './hatch-date-field';
import { PhotoField } from './photo-field';
import { SpeciesField } from './species-field';
import { useAnimalForm } from './use-animal-form';

const SEXES = recordSchemas.animal.shape.sex.options;

export function AnimalForm(props: AnimalFormProps): ReactNode {
  const { animal, feedSchedule } = props;
  const { t } = useTranslation();
  const form = useAnimalForm(props);
  const { control } = form;
  const optional = t('common.form.optional');

  return (
    <FormSheet
      form={form}
      title={t(animal ? 'animals.form.editTitle' : 'animals.form.newTitle')}
      submitLabel={t('animals.form.save')}
    >
      <PhotoField control={control} animalId={animal?.id ?? null} />
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('animals.form.name')}
          placeholder={t('animals.form.namePlaceholder')}
          autoFocus={!animal}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <SpeciesField control={control} />
        <TextField
          control={control}
          name="morph"
          label={t('animals.form.morph')}
          placeholder={optional}
          autoCorrect={false}
        />
        <ChoiceField
          control={control}
          name="sex"
          label={t('animals.form.sex')}
          options={SEXES.map((sex) => ({ value: sex, label: t(`animals.sex.${sex}`) }))}
        />
      </RowGroup>
      <RowGroup>
        <FeedingIntervalField control={control} feedSchedule={feedSchedule} />
      </RowGroup>
      <RowGroup>
        <HatchDateField control={control} />
        <DateField
          control={control}
          name="acquiredDate"
          label={t('animals.form.acquired')}
          isOptional
        />
      </RowGroup>
      <RowGroup>
        <EnclosureField control={control} name="enclosureId" label={t('animals.form.enclosure')} />
        <TextField
          control={control}
          name="referenceCode"
          label={t('animals.form.referenceCode')}
          placeholder={optional}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="notes"
          label={t('animals.form.notes')}
          placeholder={optional}
          multiline
        />
      </RowGroup>
      {form.paywall}
    </FormSheet>
  );
}
