import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { importRows, planImport } from '@/domain/import/import-actions';
import type { ImportPlan } from '@/domain/import/import-plan';
import type { ImportSetup } from '@/domain/import/import-setup';
import { useAccount } from '@/hooks/use-account';
import { useLimitedWrite } from '@/screens/subscription/use-limited-write';
import { showErrorToast, showToast } from '@/state/toast';

export interface ImportRun {
  setup: ImportSetup;
  plan: ImportPlan;
  /** Present once the rows are written. */
  undo?: () => Promise<void>;
}

export interface ImportRunModel {
  run: ImportRun | null;
  isBusy: boolean;
  paywall: ReactNode;
  previewImport(setup: ImportSetup): void;
  commitImport(): void;
  undoImport(): void;
  closeRun(): void;
}

/** Each step's button is where the last one was, so a step outlasts the second tap of a double tap. */
const DOUBLE_TAP_MS = 300;

/** The preview of a setup, its import and its Undo. */
export function useImportRun(): ImportRunModel {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { write, paywall } = useLimitedWrite();
  const [run, setRun] = useState<ImportRun | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  function runExclusively(operation: () => Promise<unknown>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    // The timer also lets the busy state draw before a large file occupies the thread.
    void new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))
      .then(operation)
      .catch(showErrorToast)
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  async function loadPreview(setup: ImportSetup): Promise<void> {
    setRun({ setup, plan: await planImport(store.database, setup, new Date()) });
  }

  async function writeRows({ setup }: ImportRun): Promise<void> {
    await write((writer) => importRows(writer, setup), {
      onCommit: ({ result, undo }) => setRun({ setup, plan: result, undo }),
    });
  }

  async function removeRows({ setup, undo }: ImportRun): Promise<void> {
    await undo?.();
    showToast({ message: t('import.done.undone') });
    await loadPreview(setup);
  }

  return {
    run,
    isBusy,
    paywall,
    previewImport: (setup) => runExclusively(() => loadPreview(setup)),
    commitImport: () => run && runExclusively(() => writeRows(run)),
    undoImport: () => run && runExclusively(() => removeRows(run)),
    closeRun: () => setRun(null),
  };
}
