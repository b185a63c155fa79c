import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { filterByScope, getRackScopes, type BatchScope } from '@/domain/care/batch-scope';
import type { WeighingAnimal } from '@/domain/care/batch-weighing';
import { useFormatters } from '@/hooks/use-formatters';
import { toggleItem } from '@/utils/toggle-item';

import { describeScope } from '../care/describe-scope';

interface ScopeChooserProps {
  animals: WeighingAnimal[];
  onChoose(scope: BatchScope): void;
}

export function ScopeChooser({ animals, onChoose }: ScopeChooserProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const scopes: BatchScope[] = [{ type: 'all' }, ...getRackScopes(animals)];

  const choices = (
    <RowGroup>
      <ListRow
        leading={<Icon name="task" color="accent" />}
        title={t('care.batchWeighing.choose')}
        onPress={() => setIsPicking(true)}
      />
      {scopes.map((scope, index) => (
        <ListRow
          key={index}
          leading={<Icon name={scope.type === 'rack' ? 'rack' : 'animal'} color="accent" />}
          title={describeScope(scope)}
          subtitle={t('care.animalCount', { count: filterByScope(animals, scope, today).length })}
          onPress={() => onChoose(scope)}
        />
      ))}
    </RowGroup>
  );

  return (
    <Sheet
      title={t('care.batchWeighing.title')}
      subtitle={animals.length > 0 ? t('care.batchWeighing.question') : undefined}
      leading={<CategoryIcon category="weight" />}
    >
      <SheetBody>{animals.length > 0 ? choices : <FirstAnimalState />}</SheetBody>
      {isPicking && <SelectionPicker onChoose={onChoose} onClose={() => setIsPicking(false)} />}
    </Sheet>
  );
}

function SelectionPicker(
  props: Pick<ScopeChooserProps, 'onChoose'> & { onClose(): void },
): ReactNode {
  const { t } = useTranslation();
  const [animalIds, setAnimalIds] = useState<string[]>([]);

  return (
    <PickerSheet
      title={t('care.batchWeighing.choose')}
      options={useAnimalOptions()}
      selectedValues={animalIds}
      isMultiple
      footer={
        <Button
          label={t('care.batchWeighing.start', { count: animalIds.length })}
          isDisabled={animalIds.length === 0}
          onPress={() => props.onChoose({ type: 'selection', animalIds })}
        />
      }
      onSelect={(animalId) => setAnimalIds((ids) => toggleItem(ids, animalId))}
      onClose={props.onClose}
    />
  );
}
