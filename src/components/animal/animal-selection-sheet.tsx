import { useState, type ReactNode } from 'react';

import { toggleItem } from '@/utils/toggle-item';

import { Button } from '../button';
import { PickerSheet } from '../picker-sheet';
import { useAnimalOptions, type AnimalPredicate } from './animal-picker';
import { NoAnimalsState } from './no-animals-state';

interface AnimalSelectionSheetProps {
  title: string;
  isEligible?: AnimalPredicate;
  getSubmitLabel(count: number): string;
  onSubmit(animalIds: string[]): void;
  /** Also runs before `onSubmit`. */
  onClose(): void;
}

/** Chooses one or more animals for a single action. */
export function AnimalSelectionSheet(props: AnimalSelectionSheetProps): ReactNode {
  const { title, isEligible, getSubmitLabel, onSubmit, onClose } = props;
  const [animalIds, setAnimalIds] = useState<string[]>([]);

  function submitSelection(): void {
    onClose();
    onSubmit(animalIds);
  }

  return (
    <PickerSheet
      title={title}
      isMultiple
      options={useAnimalOptions(isEligible)}
      selectedValues={animalIds}
      emptyState={<NoAnimalsState />}
      footer={
        animalIds.length > 0 && (
          <Button label={getSubmitLabel(animalIds.length)} onPress={submitSelection} />
        )
      }
      onSelect={(animalId) => setAnimalIds((ids) => toggleItem(ids, animalId))}
      onClose={onClose}
    />
  );
}
