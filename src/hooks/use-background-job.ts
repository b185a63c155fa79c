import { useEffect, useRef, useState } from 'react';

import { CancelledError, type ProgressOptions } from '@/domain/progress';
import { describeError } from '@/i18n/describe-error';

interface JobText {
  label: string;
  /** For a failure without a more exact explanation. */
  failureMessage: string;
}

export interface BackgroundJob {
  /** `null` while no job runs. */
  label: string | null;
  percent: number;
  errorMessage: string | null;
  /** Has no effect while another job runs. */
  start(text: JobText, run: (options: ProgressOptions) => Promise<unknown>): void;
  cancel(): void;
  dismissError(): void;
}

/** One long job at a time, for `JobStatus` to show. Unmounting cancels it. */
export function useBackgroundJob(): BackgroundJob {
  const [label, setLabel] = useState<string | null>(null);
  const [percent, setPercent] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const start: BackgroundJob['start'] = (text, run) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setLabel(text.label);
    setPercent(0);
    setErrorMessage(null);

    const onProgress = (fraction: number): void => setPercent(Math.floor(fraction * 100));
    void run({ signal: controller.signal, onProgress })
      .catch((error: unknown) => {
        if (error instanceof CancelledError) return;
        setErrorMessage(describeError(error, text.failureMessage));
      })
      .then(() => {
        controllerRef.current = null;
        setLabel(null);
      });
  };

  return {
    label,
    percent,
    errorMessage,
    start,
    cancel: () => controllerRef.current?.abort(),
    dismissError: () => setErrorMessage(null),
  };
}
