import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';

import { describeCells } from './describe-import';
import type { ImportFile, ImportFileModel } from './use-import-file';

export function SheetStep({
  file,
  model,
}: {
  file: ImportFile;
  model: ImportFileModel;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('import.choose.another')}
          variant="secondary"
          isBusy={model.isReading}
          onPress={model.pickFile}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('import.sheets.title')}
      </Text>
      <Text color="textSecondary">{t('import.sheets.hint')}</Text>
      {model.errorMessage ? <Banner tone="danger" message={model.errorMessage} /> : null}
      <RowGroup>
        {file.sheets.map((sheet) => (
          <ListRow
            key={sheet.name}
            leading={<CategoryIcon category="note" icon="table" />}
            title={sheet.name}
            subtitle={describeCells(sheet.rows[0]?.cells ?? [], 5)}
            onPress={() => model.selectSheet(sheet)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
