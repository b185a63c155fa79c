export interface ProgressOptions {
  /** Receives a value from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Adds finished work. Rejects with `CancelledError` once the signal is aborted. */
export type AdvanceProgress = (unitCount: number) => Promise<void>;

/** A timer takes up to a frame on a phone, so yielding more often would slow the job down. */
const YIELD_INTERVAL_MS = 40;
const MAP_BATCH_SIZE = 100;

export class CancelledError extends Error {
  constructor() {
    super('The job was cancelled');
  }
}

export function trackProgress(
  totalUnitCount: number,
  { onProgress, signal }: ProgressOptions,
): AdvanceProgress {
  let finishedUnitCount = 0;
  let lastYieldTime = Date.now();
  return async (unitCount) => {
    finishedUnitCount += unitCount;
    onProgress?.(Math.min(1, finishedUnitCount / Math.max(1, totalUnitCount)));
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      // A timer, unlike a resolved promise, lets the screen draw and handle a tap on Cancel.
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}

/** The options of a stage that moves the job's progress from `start` to `end`. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** Passes `items` to `visitBatch` in order, and advances the progress after each batch. */
export async function visitBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  options: ProgressOptions,
  visitBatch: (batch: Item[]) => unknown,
): Promise<void> {
  const advanceProgress = trackProgress(items.length, options);
  for (let start = 0; start < items.length; start += batchSize) {
    const batch = items.slice(start, start + batchSize);
    await visitBatch(batch);
    await advanceProgress(batch.length);
  }
}

/** Like `items.map(transform)`, for a list that would hold the JavaScript thread too long. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  options: ProgressOptions,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await visitBatches(items, MAP_BATCH_SIZE, options, (batch) =>
    results.push(...batch.map((item) => transform(item))),
  );
  return results;
}
