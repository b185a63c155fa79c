import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import type { PickerOption } from '@/components/option-list';
import { PickerSheet } from '@/components/picker-sheet';
import { HEADER_SEARCH_ROW_COUNT, type Sheet } from '@/domain/import/sheet';

import { describeCells } from './describe-import';

interface HeaderRowPickerProps {
  sheet: Sheet;
  headerIndex: number;
  onChange(headerIndex: number): void;
}

export function HeaderRowPicker({ sheet, headerIndex, onChange }: HeaderRowPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options: PickerOption<string>[] = [
    { value: '-1', label: t('import.columns.noHeader') },
    ...sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ rowNumber, cells }, index) => ({
      value: String(index),
      label: t('import.row', { rowNumber }),
      caption: describeCells(cells, 4),
    })),
  ];

  return (
    <>
      <ListRow
        title={t('import.columns.headerRow')}
        subtitle={options[headerIndex + 1]?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('import.columns.headerRow')}
          options={options}
          selectedValues={[String(headerIndex)]}
          onSelect={(value) => {
            if (Number(value) !== headerIndex) onChange(Number(value));
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
