import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScrollScreen } from '@/components/scroll-screen';
import { countRowsByStatus } from '@/domain/import/import-plan';
import { goBack } from '@/navigation/go-back';

import type { ImportRun, ImportRunModel } from './use-import-run';

interface DoneStepProps {
  run: ImportRun;
  model: ImportRunModel;
  onImportMore(): void;
}

export function DoneStep({ run, model, onImportMore }: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const counts = countRowsByStatus(run.plan);
  const { label: undoingLabel, errorMessage } = model.job;
  // An Undo cannot be cancelled, so it has no `JobStatus`.
  const footer = undoingLabel ? (
    <Button label={undoingLabel} variant="secondary" isBusy onPress={goBack} />
  ) : (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <ButtonRow>
        <Button
          label={t('import.done.more')}
          variant="secondary"
          style={styles.button}
          onPress={onImportMore}
        />
        <Button label={t('common.actions.done')} style={styles.button} onPress={goBack} />
      </ButtonRow>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {counts.problem > 0 && (
        <Banner tone="warning" message={t('import.done.leftOut', { count: counts.problem })} />
      )}
      <EmptyState
        title={t(`import.done.${run.setup.kind}`, { count: counts.new })}
        hint={t('import.done.hint')}
        secondaryAction={{
          label: t('import.done.undo'),
          icon: 'refund',
          onPress: () => model.undoImport(run),
        }}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
