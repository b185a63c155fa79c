import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { pastDateSchema } from '@/components/form/field-schemas';
import { appendShortages } from '@/components/inventory/stock-text';
import { buildFeedings, type BatchAnimal } from '@/domain/care/batch-feeding';
import { filterByScope, getRackScopes, type BatchScope } from '@/domain/care/batch-scope';
import { logFeedings } from '@/domain/care/feeding-actions';
import { loadOverdrawnItems } from '@/domain/inventory/feeding-stock';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { goBack } from '@/navigation/go-back';
import { parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { useBatchEntries, type BatchEntriesModel } from './use-batch-entries';

/** `null` is the moment of saving, also for a batch that is left open over midnight. */
const schema = z.object({ day: pastDateSchema.nullable() });
type Values = z.input<typeof schema>;

export interface BatchFeedingModel extends BatchEntriesModel {
  animals: BatchAnimal[];
  scope: BatchScope;
  scopeOptions: { scope: BatchScope; animalCount: number }[];
  setScope(scope: BatchScope): void;
  form: ValidatedForm<Values, Values>;
}

/** The current time of day, on `day`. */
function toFeedingDate(day: CalendarDate | null, now: Date): string {
  if (day === null) return now.toISOString();
  const time = { hours: now.getHours(), minutes: now.getMinutes(), seconds: now.getSeconds() };
  return set(parseCalendarDate(day), time).toISOString();
}

export function useBatchFeeding(
  liveAnimals: BatchAnimal[],
  initialScope: BatchScope,
): BatchFeedingModel {
  const { t } = useTranslation();
  const { today } = useFormatters();
  const write = useWrite();
  const [scope, setScope] = useState(initialScope);
  // Saving leaves no animal due. The list must not empty itself while the screen slides away.
  const [savedAnimals, setSavedAnimals] = useState<BatchAnimal[] | null>(null);
  const allAnimals = savedAnimals ?? liveAnimals;
  const animals = filterByScope(allAnimals, scope, today);
  const entriesModel = useBatchEntries(allAnimals, scope, animals);

  async function saveBatch({ day }: Values): Promise<void> {
    const feedings = buildFeedings(animals, entriesModel.entries$.peek());
    await write(
      async (writer) => {
        const date = toFeedingDate(day, writer.now);
        await logFeedings(
          writer,
          feedings.map((feeding) => ({ ...feeding, date })),
        );
        return loadOverdrawnItems(writer.database, feedings);
      },
      {
        onUndo: entriesModel.restoreDraft,
        undoMessage: (overdrawnItems) =>
          appendShortages(
            t('care.batchFeeding.logged', { count: feedings.length }),
            overdrawnItems,
          ),
      },
    );
    setSavedAnimals(allAnimals);
    entriesModel.releaseSavedEntries();
    goBack();
  }

  const selectionScope = [scope, initialScope].find(({ type }) => type === 'selection');
  const scopes: BatchScope[] = [
    ...(selectionScope ? [selectionScope] : []),
    { type: 'due' },
    { type: 'all' },
    ...getRackScopes(allAnimals),
  ];

  return {
    ...entriesModel,
    animals,
    scope,
    scopeOptions: scopes.map((option) => ({
      scope: option,
      animalCount: filterByScope(allAnimals, option, today).length,
    })),
    setScope,
    form: useValidatedForm({ schema, defaultValues: { day: null }, save: saveBatch }),
  };
}
