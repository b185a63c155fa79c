import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { JobStatus } from '@/components/job-status';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScrollScreen } from '@/components/scroll-screen';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { isAnswered, resolveColumnFormats } from '@/domain/import/column-formats';
import { IMPORT_KINDS } from '@/domain/import/fields';
import {
  answerQuestion,
  hasTooManyAnimals,
  listMissingFields,
  matchImportSetup,
  MAX_ANIMAL_ROW_COUNT,
  type ImportSetup,
} from '@/domain/import/import-setup';
import type { Sheet } from '@/domain/import/sheet';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

import { ColumnList } from './column-list';
import { HeaderRowPicker } from './header-row-picker';
import { KindIcon } from './kind-icon';
import { QuestionCard } from './question-card';
import type { ImportFile, ImportFileModel } from './use-import-file';

interface ColumnsStepProps {
  file: ImportFile;
  sheet: Sheet;
  setup: ImportSetup;
  model: ImportFileModel;
  onPreview(setup: ImportSetup): void;
}

export function ColumnsStep(props: ColumnsStepProps): ReactNode {
  const { file, sheet, setup, model, onPreview } = props;
  const { t } = useTranslation();
  const { today } = useFormatters();
  const { questions } = resolveColumnFormats(setup, Number(today.slice(0, 4)));
  const hasSeveralSheets = file.sheets.length > 1;
  const isJson = sheet.rows[0]?.rowNumber === 0;

  function describeBlocker(): string | null {
    if (hasTooManyAnimals(setup)) {
      return t('import.errors.tooManyAnimals', { limit: MAX_ANIMAL_ROW_COUNT });
    }
    const fields = listMissingFields(setup).map((field) => t(`import.fields.${field}`));
    if (fields.length > 0) return t('import.columns.missing', { fields: fields.join(', ') });
    const count = questions.filter((question) => !isAnswered(question)).length;
    return count > 0 ? t('import.columns.unanswered', { count }) : null;
  }

  const blockerMessage = describeBlocker();
  const footer = (
    <JobStatus job={model.job}>
      {blockerMessage ? (
        <Text aria-live="polite" variant="caption" color="warning" align="center">
          {blockerMessage}
        </Text>
      ) : null}
      <Button
        label={t('import.columns.action')}
        isDisabled={blockerMessage !== null}
        onPress={() => onPreview(setup)}
      />
    </JobStatus>
  );

  return (
    <ScrollScreen footer={footer}>
      <RowGroup>
        <ListRow
          leading={<KindIcon kind={setup.kind} />}
          title={file.name}
          subtitle={joinCaption(
            hasSeveralSheets && sheet.name,
            setup.source !== 'other' && t(`import.sources.${setup.source}`),
            t('import.rowCount', { count: setup.rows.length }),
          )}
          detail={
            <Text variant="control" color="accent">
              {t('import.columns.change')}
            </Text>
          }
          indicator={null}
          onPress={hasSeveralSheets ? model.closeSheet : model.pickFile}
        />
      </RowGroup>
      <SegmentedControl
        label={t('import.columns.kind')}
        options={IMPORT_KINDS.map((value) => ({ value, label: t(`import.kinds.${value}`) }))}
        value={setup.kind}
        onChange={(kind) => kind !== setup.kind && model.changeSetup(matchImportSetup(setup, kind))}
      />
      {questions.map((question) => (
        <QuestionCard
          key={`${question.column.index} ${question.topic}`}
          question={question}
          onAnswer={(answer) =>
            model.changeSetup(answerQuestion(setup, question.column.index, answer))
          }
        />
      ))}
      <ColumnList setup={setup} onChange={model.changeSetup} />
      <RowGroup>
        <SwitchRow
          title={t('import.columns.keepUnmatched')}
          subtitle={t('import.columns.keepUnmatchedHint')}
          isOn={setup.isUnmatchedInNotes}
          onChange={(isUnmatchedInNotes) => model.changeSetup({ ...setup, isUnmatchedInNotes })}
        />
        {!isJson && (
          <HeaderRowPicker
            sheet={sheet}
            headerIndex={setup.headerIndex}
            onChange={(headerIndex) => model.selectSheet(sheet, headerIndex)}
          />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}
