import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { describeTarget } from '@/components/enclosure/climate-text';
import { EnclosureField } from '@/components/enclosure/enclosure-picker';
import { TemperatureField } from '@/components/enclosure/temperature-field';
import { DateTimeField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { getTargetRange, type Metric } from '@/domain/enclosures/climate';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { loadEnclosure } from '@/domain/enclosures/enclosure-queries';
import {
  deleteReading,
  loadReadingSubject,
  type ReadingSubject,
} from '@/domain/enclosures/readings';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery, useSnapshotQuery } from '@/hooks/use-record-query';
import { useWrite } from '@/hooks/use-write';

import { useReadingForm } from './use-reading-form';

/** Params: `id` to edit a reading, or an optional `enclosureId` for a new one. */
export function ReadingFormScreen(): ReactNode {
  const { id, enclosureId } = useLocalSearchParams<{ id?: string; enclosureId?: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadReadingSubject, { id, enclosureId })} Frame={StateSheet}>
      {(subject) => <ReadingForm subject={subject} />}
    </QueryView>
  );
}

function ReadingForm({ subject }: { subject: ReadingSubject }): ReactNode {
  const { reading, enclosure } = subject;
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();
  const form = useReadingForm(subject);
  const { control } = form;
  const enclosureId = useWatch({ control, name: 'enclosureId' });
  const targets = useRecordQuery(loadEnclosure, enclosureId ?? '').data ?? enclosure;

  function getHint(metric: Metric): string | undefined {
    if (!targets) return undefined;
    const range = getTargetRange(targets, metric, formatters.tempUnit);
    return describeTarget(metric, range, formatters) ?? undefined;
  }

  const deletion = reading && {
    label: t('enclosures.reading.delete'),
    run: () =>
      write((writer) => deleteReading(writer, reading.id), {
        undoMessage: t('enclosures.reading.deleted'),
      }),
  };

  return (
    <FormSheet
      form={form}
      title={t('enclosures.reading.title')}
      subtitle={enclosure && !reading ? getEnclosureLabel(enclosure) : undefined}
      leading={<CategoryIcon category="environment" />}
      submitLabel={t('enclosures.reading.save')}
      deletion={deletion ?? undefined}
    >
      <RowGroup>
        {(reading !== null || enclosure === null) && (
          <EnclosureField
            control={control}
            name="enclosureId"
            label={t('enclosures.reading.enclosure')}
          />
        )}
        <TemperatureField
          control={control}
          name="tempC"
          label={t('enclosures.climate.tempC')}
          hint={getHint('tempC')}
          autoFocus={!reading && enclosure !== null}
        />
        <NumberField
          control={control}
          name="humidity"
          label={t('enclosures.climate.humidity')}
          hint={getHint('humidity')}
          placeholder={t('common.form.optional')}
          unit={t('enclosures.climate.percentSymbol')}
        />
        <DateTimeField control={control} name="at" label={t('enclosures.reading.date')} />
      </RowGroup>
    </FormSheet>
  );
}
