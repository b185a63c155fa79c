import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { JobStatus } from '@/components/job-status';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScrollScreen } from '@/components/scroll-screen';
import { Text } from '@/components/text';

import { describeCells } from './describe-import';
import type { ImportFile, ImportFileModel } from './use-import-file';

interface SheetStepProps {
  file: ImportFile;
  model: ImportFileModel;
}

export function SheetStep({ file, model }: SheetStepProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <JobStatus job={model.job}>
      <Button label={t('import.choose.another')} variant="secondary" onPress={model.pickFile} />
    </JobStatus>
  );

  return (
    <ScrollScreen footer={footer}>
      <Text role="heading" variant="title">
        {t('import.sheets.title')}
      </Text>
      <Text color="textSecondary">{t('import.sheets.hint')}</Text>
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
