import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { JobStatus } from '@/components/job-status';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { IMPORT_KINDS } from '@/domain/import/fields';
import { MAX_ANIMAL_ROW_COUNT } from '@/domain/import/import-setup';
import { MAX_ROW_COUNT } from '@/domain/import/sheet';

import { KindIcon } from './kind-icon';
import { SheetIllustration } from './sheet-illustration';
import type { ImportFileModel } from './use-import-file';

export function FileStep({ model }: { model: ImportFileModel }): ReactNode {
  const { t } = useTranslation();
  const { job, pickFile } = model;
  const label = t(job.errorMessage ? 'import.choose.another' : 'import.choose.action');
  const footer = (
    <JobStatus job={job}>
      <Button label={label} icon="import" onPress={pickFile} />
    </JobStatus>
  );

  return (
    <ScrollScreen footer={footer}>
      <View style={styles.introduction}>
        <SheetIllustration />
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {t('import.choose.title')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.hint}>
          {t('import.choose.hint')}
        </Text>
      </View>
      <Section
        title={t('import.choose.section')}
        footer={t('import.choose.footer', {
          animalLimit: MAX_ANIMAL_ROW_COUNT,
          rowLimit: MAX_ROW_COUNT,
        })}
      >
        <RowGroup>
          {IMPORT_KINDS.map((kind) => (
            <ListRow
              key={kind}
              leading={<KindIcon kind={kind} />}
              title={t(`import.kinds.${kind}`)}
              subtitle={t(`import.choose.${kind}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  title: { marginTop: spacing.md },
  hint: { maxWidth: 340 },
});
