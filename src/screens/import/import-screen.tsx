import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/screen-header';
import { useBackgroundJob } from '@/hooks/use-background-job';

import { ColumnsStep } from './columns-step';
import { DoneStep } from './done-step';
import { FileStep } from './file-step';
import { PreviewStep } from './preview-step';
import { SheetStep } from './sheet-step';
import { useImportFile } from './use-import-file';
import { useImportRun } from './use-import-run';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const job = useBackgroundJob();
  const fileModel = useImportFile(job);
  const runModel = useImportRun(job);
  const { file } = fileModel;
  const { run } = runModel;
  const isPreview = run !== null && !run.undo;

  // Back from the preview returns to the columns, so that the keeper's corrections stay.
  usePreventRemove(isPreview, runModel.closeRun);

  function startNextImport(): void {
    runModel.closeRun();
    fileModel.closeSheet();
  }

  function renderStep(): ReactNode {
    if (run?.undo) return <DoneStep run={run} model={runModel} onImportMore={startNextImport} />;
    if (run) return <PreviewStep run={run} model={runModel} />;
    if (!file) return <FileStep model={fileModel} />;
    if (!file.selection) return <SheetStep file={file} model={fileModel} />;
    return (
      <ColumnsStep
        file={file}
        {...file.selection}
        model={fileModel}
        onPreview={runModel.previewImport}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t(isPreview ? 'import.preview.title' : 'import.title')} />
      {renderStep()}
      {runModel.paywall}
    </>
  );
}
