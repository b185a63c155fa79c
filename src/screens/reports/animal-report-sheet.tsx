import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { ChoiceField } from '@/components/form/choice-field';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { SwitchField } from '@/components/form/switch-field';
import { RowGroup } from '@/components/row-group';
import { Text } from '@/components/text';
import { MissingRecordError } from '@/database/record-writer';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import {
  loadAnimalPrice,
  loadAnimalReport,
  type AnimalReportOptions,
} from '@/domain/reports/animal-report';
import { RuleError } from '@/domain/rule-error';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useServices } from '@/hooks/use-services';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { addCalendarDays } from '@/utils/calendar-date';

import { buildAnimalReport } from './animal-report';
import { useShareReport } from './use-share-report';

const YEAR_DAY_COUNT = 365;

const optionsSchema = z.object({
  firstDay: z.iso.date().nullable(),
  includesNotes: z.boolean(),
  includesPrice: z.boolean(),
});

interface AnimalReportSheetProps {
  animal: AnimalSummary;
  onClose(): void;
}

/** Asks what the animal's record may include, then shares it as a PDF. */
export function AnimalReportSheet({ animal, onClose }: AnimalReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { files } = useServices();
  const formatters = useFormatters();
  const shareReport = useShareReport();
  const photoUri = useMediaUri(animal.coverAssetId);
  const { data: price } = useRecordQuery(loadAnimalPrice, animal.id);

  async function shareRecord(options: AnimalReportOptions): Promise<void> {
    const report = await loadAnimalReport(store.database, animal.id, options);
    if (!report) throw new MissingRecordError('animal', animal.id);
    const photoDataUri = photoUri && (await files.readDataUri(photoUri, 'image/jpeg'));
    await shareReport(buildAnimalReport(report, photoDataUri, formatters));
  }

  const form = useValidatedForm({
    schema: optionsSchema,
    defaultValues: { firstDay: null, includesNotes: false, includesPrice: false },
    save: (options) =>
      shareRecord(options).catch(() => Promise.reject(new RuleError('reports.failed'))),
  });

  return (
    <ModalFormSheet
      // The options are not a record, so closing needs no question.
      form={{ ...form, isDirty: false }}
      title={t('reports.animal.share')}
      subtitle={animal.name}
      leading={<AnimalAvatar animal={animal} />}
      submitLabel={t('reports.animal.submit')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('reports.animal.contents')}</Text>
      <RowGroup>
        <ChoiceField
          control={form.control}
          name="firstDay"
          label={t('reports.animal.history')}
          options={[
            { value: null, label: t('reports.animal.wholeHistory') },
            {
              value: addCalendarDays(formatters.today, -YEAR_DAY_COUNT),
              label: t('reports.animal.lastYear'),
            },
          ]}
        />
        <SwitchField
          control={form.control}
          name="includesNotes"
          label={t('reports.animal.notes')}
          hint={t('reports.animal.notesHint')}
        />
        {price && (
          <SwitchField
            control={form.control}
            name="includesPrice"
            label={t('reports.animal.price')}
            hint={formatters.formatMoney(price.amount, price.currency)}
          />
        )}
      </RowGroup>
    </ModalFormSheet>
  );
}
