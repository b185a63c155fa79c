export interface ProgressOptions {
  /** Receives a value from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Adds finished work. Rejects with `CancelledError` once the signal is aborted. */
export type AdvanceProgress = (unitCount: number) => Promise<void>;

export class CancelledError extends Error {
  constructor() {
    super('The transfer was cancelled');
  }
}

export function trackProgress(
  totalUnitCount: number,
  { onProgress, signal }: ProgressOptions,
): AdvanceProgress {
  let finishedUnitCount = 0;
  return async (unitCount) => {
    finishedUnitCount += unitCount;
    onProgress?.(Math.min(1, finishedUnitCount / Math.max(1, totalUnitCount)));
    // A timer, unlike a resolved promise, lets the screen draw and handle a tap on Cancel.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new CancelledError();
  };
}
