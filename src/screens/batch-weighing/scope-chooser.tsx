import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalSelectionSheet } from '@/components/animal/animal-selection-sheet';
import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { Sheet, StateSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { filterByScope, getRackScopes, type BatchScope } from '@/domain/care/batch-scope';
import { loadWeighingAnimals, type WeighingAnimal } from '@/domain/care/batch-weighing';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import { describeScope } from '../care/describe-scope';

interface ScopeChooserProps {
  onChoose(scope: BatchScope): void;
}

export function ScopeChooser({ onChoose }: ScopeChooserProps): ReactNode {
  return (
    <QueryView query={useRecordQuery(loadWeighingAnimals)} Frame={StateSheet}>
      {(animals) => <ScopeSheet animals={animals} onChoose={onChoose} />}
    </QueryView>
  );
}

function ScopeSheet(props: ScopeChooserProps & { animals: WeighingAnimal[] }): ReactNode {
  const { animals, onChoose } = props;
  const { t } = useTranslation();
  const { today } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  const scopes: BatchScope[] = [{ type: 'all' }, ...getRackScopes(animals)];

  const choices = (
    <RowGroup>
      {scopes.map((scope, index) => (
        <ListRow
          key={index}
          leading={<Icon name={scope.type === 'rack' ? 'rack' : 'animal'} color="accent" />}
          title={describeScope(scope)}
          subtitle={t('care.animalCount', { count: filterByScope(animals, scope, today).length })}
          onPress={() => onChoose(scope)}
        />
      ))}
      <ListRow
        leading={<Icon name="task" color="accent" />}
        title={t('care.batchWeighing.choose')}
        onPress={() => setIsPicking(true)}
      />
    </RowGroup>
  );

  return (
    <Sheet
      title={t('care.batchWeighing.title')}
      subtitle={animals.length > 0 ? t('care.weight.question') : undefined}
      leading={<CategoryIcon category="weight" />}
    >
      <SheetBody>{animals.length > 0 ? choices : <FirstAnimalState />}</SheetBody>
      {isPicking && (
        <AnimalSelectionSheet
          title={t('care.batchWeighing.choose')}
          getSubmitLabel={(count) => t('care.batchWeighing.start', { count })}
          onSubmit={(animalIds) => onChoose({ type: 'selection', animalIds })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Sheet>
  );
}
