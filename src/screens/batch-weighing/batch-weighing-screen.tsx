import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import { filterByScope, toBatchScope } from '@/domain/care/batch-scope';
import { loadWeighingAnimals } from '@/domain/care/batch-weighing';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';

import { useCareParams } from '../care/care-params';
import { ScopeChooser } from './scope-chooser';
import { WeighingSteps } from './weighing-steps';

export function BatchWeighingScreen(): ReactNode {
  const { today } = useFormatters();
  const [scope, setScope] = useState(toBatchScope(useCareParams()));

  return (
    <QueryView query={useSnapshotQuery(loadWeighingAnimals)} Frame={StateSheet}>
      {(allAnimals) => {
        const animals = scope ? filterByScope(allAnimals, scope, today) : [];
        if (animals.length > 0) return <WeighingSteps animals={animals} />;
        return <ScopeChooser animals={allAnimals} onChoose={setScope} />;
      }}
    </QueryView>
  );
}
