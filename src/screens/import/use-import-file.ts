import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assertImportable, guessImportSetup, type ImportSetup } from '@/domain/import/import-setup';
import { readImportFile } from '@/domain/import/read-file';
import { assertFileSize, type Sheet } from '@/domain/import/sheet';
import { RuleError } from '@/domain/rule-error';
import { useServices } from '@/hooks/use-services';
import { describeError } from '@/i18n/describe-error';

export interface ImportFile {
  name: string;
  sheets: Sheet[];
  /** `null` until the keeper has chosen one of several sheets. */
  selection: { sheet: Sheet; setup: ImportSetup } | null;
}

export interface ImportFileModel {
  file: ImportFile | null;
  isReading: boolean;
  /** Why the last file or sheet was refused. */
  errorMessage: string | null;
  pickFile(): void;
  /** `null` returns to the list of sheets. */
  selectSheet(sheet: Sheet | null): void;
  changeSetup(setup: ImportSetup): void;
  closeFile(): void;
}

function createSelection(sheet: Sheet | null | undefined): ImportFile['selection'] {
  if (!sheet) return null;
  const setup = guessImportSetup(sheet);
  assertImportable(setup);
  return { sheet, setup };
}

export function useImportFile(): ImportFileModel {
  const { t } = useTranslation();
  const { files } = useServices();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showRefusal(error: unknown): void {
    setErrorMessage(
      error instanceof RuleError ? describeError(error) : t('import.errors.unopened'),
    );
  }

  async function readPickedFile(): Promise<void> {
    // Every type is offered, because cloud drives and mail apps label CSV files inconsistently.
    const [pickedFile] = await files.pickFiles();
    if (!pickedFile) return;
    setFile(null);
    setErrorMessage(null);
    assertFileSize(pickedFile.byteCount ?? 0);
    const sheets = await readImportFile(await files.readBytes(pickedFile.uri));
    const selection = createSelection(sheets.length === 1 ? sheets[0] : null);
    setFile({ name: pickedFile.name, sheets, selection });
  }

  function selectSheet(sheet: Sheet | null): void {
    if (!file) return;
    setErrorMessage(null);
    try {
      setFile({ ...file, selection: createSelection(sheet) });
    } catch (error) {
      showRefusal(error);
    }
  }

  return {
    file,
    isReading,
    errorMessage,
    pickFile() {
      setIsReading(true);
      void readPickedFile()
        .catch(showRefusal)
        .finally(() => setIsReading(false));
    },
    selectSheet,
    changeSetup(setup) {
      if (file?.selection) setFile({ ...file, selection: { ...file.selection, setup } });
    },
    closeFile: () => setFile(null),
  };
}
