import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeAnimal } from '@/domain/animals/animal-caption';
import {
  loadAnimalSummaries,
  loadAnimalSummary,
  type AnimalSummary,
} from '@/domain/animals/animal-queries';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

import type { FieldProps } from '../form/field-row';
import { PickerRow } from '../form/picker-row';
import type { PickerOption } from '../option-list';
import { PickerSheet } from '../picker-sheet';
import { AnimalAvatar } from './animal-photo';
import { NoAnimalsState } from './no-animals-state';

export type AnimalPredicate = (animal: AnimalSummary) => boolean;

const isActive: AnimalPredicate = (animal) => animal.status === 'active';

/**
 * The animals to choose from, by name. Only active ones, unless `isEligible` says otherwise.
 * Inactive ones follow the active ones. With `expectedSex`, those of the opposite sex come last.
 */
export function useAnimalOptions(
  isEligible = isActive,
  expectedSex?: 'male' | 'female',
): PickerOption<string>[] | undefined {
  const { t } = useTranslation();
  const animals = useRecordQuery(loadAnimalSummaries).data?.filter(isEligible);
  if (!animals) return undefined;

  const isOppositeSex: AnimalPredicate = ({ sex }) =>
    expectedSex !== undefined && sex !== expectedSex && sex !== 'unknown';
  const likelyAnimals = animals.filter((animal) => !isOppositeSex(animal));
  return [
    ...likelyAnimals.filter(isActive),
    ...likelyAnimals.filter((animal) => !isActive(animal)),
    ...animals.filter(isOppositeSex),
  ].map((animal) => ({
    value: animal.id,
    label: animal.name,
    caption: joinCaption(
      !isActive(animal) && t(`animals.status.${animal.status}`),
      isOppositeSex(animal) && t(`animals.sex.${animal.sex}`),
      describeAnimal(animal),
    ),
    keywords: joinCaption(animal.referenceCode, animal.speciesName),
    leading: <AnimalAvatar animal={animal} />,
  }));
}

interface AnimalPickerProps {
  title: string;
  selectedId?: string | null;
  isEligible?: AnimalPredicate;
  expectedSex?: 'male' | 'female';
  /** Adds a first option with this text, which selects `null`. */
  noneLabel?: string;
  onSelect(animalId: string | null): void;
  onClose(): void;
}

export function AnimalPicker(props: AnimalPickerProps): ReactNode {
  const { title, selectedId = null, isEligible, expectedSex, noneLabel, onSelect, onClose } = props;
  const options = useAnimalOptions(isEligible, expectedSex);

  return (
    <PickerSheet<string | null>
      title={title}
      options={options && noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
      selectedValues={[selectedId]}
      emptyState={<NoAnimalsState />}
      onSelect={(animalId) => {
        onClose();
        onSelect(animalId);
      }}
      onClose={onClose}
    />
  );
}

type AnimalFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> &
  Pick<AnimalPickerProps, 'isEligible' | 'expectedSex' | 'noneLabel'>;

export function AnimalField<Values extends FieldValues>(
  props: AnimalFieldProps<Values>,
): ReactNode {
  const { control, name, label, hint, ...pickerProps } = props;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const { data: animal } = useRecordQuery(loadAnimalSummary, value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerRow
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        value={animal?.name}
        placeholder={pickerProps.noneLabel}
        leading={animal && <AnimalAvatar animal={animal} size={30} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AnimalPicker
          {...pickerProps}
          title={label}
          selectedId={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
