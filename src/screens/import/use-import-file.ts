import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assertImportable, guessImportSetup, type ImportSetup } from '@/domain/import/import-setup';
import { readImportFile } from '@/domain/import/read-file';
import { assertFileSize, type Sheet } from '@/domain/import/sheet';
import { scaleProgress, type ProgressOptions } from '@/domain/progress';
import type { BackgroundJob } from '@/hooks/use-background-job';
import { useServices } from '@/hooks/use-services';

interface SheetSelection {
  sheet: Sheet;
  setup: ImportSetup;
}

export interface ImportFile {
  name: string;
  sheets: Sheet[];
  /** `null` until the keeper has chosen one of several sheets. */
  selection: SheetSelection | null;
}

export interface ImportFileModel {
  file: ImportFile | null;
  job: BackgroundJob;
  pickFile(): void;
  /** `headerIndex` replaces the guessed header row. */
  selectSheet(sheet: Sheet, headerIndex?: number): void;
  changeSetup(setup: ImportSetup): void;
  /** Returns to the list of sheets, or to the start when the file has only one. */
  closeSheet(): void;
}

async function createSelection(
  sheet: Sheet,
  options: ProgressOptions,
  headerIndex?: number,
): Promise<SheetSelection> {
  const setup = await guessImportSetup(sheet, options, headerIndex);
  assertImportable(setup);
  return { sheet, setup };
}

export function useImportFile(job: BackgroundJob): ImportFileModel {
  const { t } = useTranslation();
  const { files } = useServices();
  const [file, setFile] = useState<ImportFile | null>(null);
  const jobText = { label: t('import.jobs.reading'), failureMessage: t('import.errors.unopened') };

  async function readPickedFile(options: ProgressOptions): Promise<void> {
    // Every type is offered, because cloud drives and mail apps label CSV files inconsistently.
    const [pickedFile] = await files.pickFiles();
    if (!pickedFile) return;
    assertFileSize(pickedFile.byteCount ?? 0);
    const bytes = await files.readBytes(pickedFile.uri);
    const sheets = await readImportFile(bytes, scaleProgress(options, 0, 0.7));
    const onlySheet = sheets.length === 1 ? sheets[0] : undefined;
    const selection =
      onlySheet && (await createSelection(onlySheet, scaleProgress(options, 0.7, 1)));
    setFile({ name: pickedFile.name, sheets, selection: selection ?? null });
  }

  function setSelection(selection: SheetSelection | null): void {
    if (file) setFile({ ...file, selection });
  }

  return {
    file,
    job,
    pickFile: () => job.start(jobText, readPickedFile),
    selectSheet: (sheet, headerIndex) =>
      job.start(jobText, (options) =>
        createSelection(sheet, options, headerIndex).then(setSelection),
      ),
    changeSetup(setup) {
      // A preview that is still being prepared would ignore the change.
      job.cancel();
      if (file?.selection) setSelection({ ...file.selection, setup });
    },
    closeSheet() {
      job.cancel();
      setFile(file && file.sheets.length > 1 ? { ...file, selection: null } : null);
    },
  };
}
