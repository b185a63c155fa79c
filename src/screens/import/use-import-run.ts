import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { importRows, planImport } from '@/domain/import/import-actions';
import type { ImportPlan } from '@/domain/import/import-plan';
import type { ImportSetup } from '@/domain/import/import-setup';
import type { ProgressOptions } from '@/domain/progress';
import { useAccount } from '@/hooks/use-account';
import type { BackgroundJob } from '@/hooks/use-background-job';
import { useLimitedWrite } from '@/screens/subscription/use-limited-write';
import { showToast } from '@/state/toast';

export interface ImportRun {
  setup: ImportSetup;
  plan: ImportPlan;
  /** Present once the rows are written. */
  undo?: () => Promise<void>;
}

export interface ImportRunModel {
  run: ImportRun | null;
  job: BackgroundJob;
  paywall: ReactNode;
  previewImport(setup: ImportSetup): void;
  commitImport(run: ImportRun): void;
  undoImport(run: ImportRun): void;
  closeRun(): void;
}

/** Each step's button is where the last one was, so a step outlasts the second tap of a double tap. */
const DOUBLE_TAP_MS = 300;

/** The preview of a setup, its import and its Undo. */
export function useImportRun(job: BackgroundJob): ImportRunModel {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { write, paywall } = useLimitedWrite();
  const [run, setRun] = useState<ImportRun | null>(null);

  function startStep(label: string, runStep: (options: ProgressOptions) => Promise<unknown>): void {
    job.start({ label, failureMessage: t('import.errors.failed') }, async (options) => {
      await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
      await runStep(options);
    });
  }

  return {
    run,
    job,
    paywall,
    previewImport: (setup) =>
      startStep(t('import.jobs.checking'), async (options) =>
        setRun({ setup, plan: await planImport(store.database, setup, new Date(), options) }),
      ),
    commitImport: ({ setup }) =>
      startStep(t('import.jobs.importing'), (options) =>
        write((writer) => importRows(writer, setup, options), {
          onCommit: ({ result, undo }) => setRun({ setup, plan: result, undo }),
        }),
      ),
    undoImport: ({ setup, plan, undo }) =>
      startStep(t('import.jobs.undoing'), async () => {
        await undo?.();
        showToast({ message: t('import.done.undone') });
        setRun({ setup, plan });
      }),
    closeRun() {
      job.cancel();
      setRun(null);
    },
  };
}
