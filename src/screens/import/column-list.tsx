import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import type { PickerOption } from '@/components/option-list';
import { PickerSheet } from '@/components/picker-sheet';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { EXPORT_FIELDS, KIND_FIELDS, type Field } from '@/domain/import/fields';
import {
  findColumn,
  setColumnField,
  type ImportColumn,
  type ImportSetup,
} from '@/domain/import/import-setup';

import { describeCells, describeColumn } from './describe-import';

interface ColumnListProps {
  setup: ImportSetup;
  onChange(setup: ImportSetup): void;
}

export function ColumnList({ setup, onChange }: ColumnListProps): ReactNode {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const columns = setup.columns.filter(
    ({ field, values }) => values.length > 0 && !(field && EXPORT_FIELDS.includes(field)),
  );
  const matchedCount = columns.filter((column) => column.field).length;
  const unmatchedLabel = t(
    setup.isUnmatchedInNotes ? 'import.columns.toNotes' : 'import.columns.leftOut',
  );

  const options: PickerOption<Field | null>[] = [
    { value: null, label: t('import.columns.unmatched'), caption: unmatchedLabel },
    ...KIND_FIELDS[setup.kind]
      .filter((field) => !EXPORT_FIELDS.includes(field))
      .map((field) => {
        const column = findColumn(setup, field);
        const caption = column && t('import.columns.takenBy', { column: describeColumn(column) });
        return { value: field, label: t(`import.fields.${field}`), caption };
      }),
  ];

  return (
    <Section
      title={t('import.columns.section')}
      detail={t('import.columns.matchedCount', { matchedCount, columnCount: columns.length })}
    >
      <RowGroup>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={describeColumn(column)}
            subtitle={describeCells(column.values.slice(0, 3), 3)}
            detail={
              <Badge
                label={column.field ? t(`import.fields.${column.field}`) : unmatchedLabel}
                tone={column.field ? 'accent' : 'neutral'}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </RowGroup>
      {editedColumn && (
        <PickerSheet
          title={describeColumn(editedColumn)}
          options={options}
          selectedValues={[editedColumn.field]}
          onSelect={(field) => {
            onChange(setColumnField(setup, editedColumn.index, field));
            setEditedColumn(null);
          }}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  );
}
