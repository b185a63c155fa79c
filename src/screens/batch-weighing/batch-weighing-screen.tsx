import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import type { Database } from '@/database/tables';
import { filterByScope, toBatchScope, type BatchScope } from '@/domain/care/batch-scope';
import { loadWeighingAnimals, type WeighingAnimal } from '@/domain/care/batch-weighing';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import type { CalendarDate } from '@/utils/calendar-date';

import { useCareParams } from '../care/care-params';
import { ScopeChooser } from './scope-chooser';
import { WeighingSteps } from './weighing-steps';

async function loadScopeAnimals(
  database: Database,
  scope: BatchScope | null,
  today: CalendarDate,
): Promise<WeighingAnimal[]> {
  return scope ? filterByScope(await loadWeighingAnimals(database), scope, today) : [];
}

export function BatchWeighingScreen(): ReactNode {
  // A new query at midnight would restart the weigh-in at its first animal.
  const [openedOn] = useState(useFormatters().today);
  const [scope, setScope] = useState(toBatchScope(useCareParams()));

  return (
    <QueryView query={useSnapshotQuery(loadScopeAnimals, scope, openedOn)} Frame={StateSheet}>
      {(animals) =>
        animals.length > 0 ? (
          <WeighingSteps animals={animals} />
        ) : (
          <ScopeChooser onChoose={setScope} />
        )
      }
    </QueryView>
  );
}
