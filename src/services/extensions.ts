import type { Receipt, Snapshot } from '@/extensions/contract';

export interface CommandBatch {
  commandJsons: string[];
  /** A command without a receipt is delivered again. */
  acknowledge(receipts: Receipt[]): void;
}

/** Widgets, the watch app and shortcuts. */
export interface Extensions {
  publishSnapshot(snapshot: Snapshot): Promise<void>;
  /** Delivers waiting and later commands, each at least once. Returns a function that stops. */
  subscribeToCommands(listener: (batch: CommandBatch) => void): () => void;
}
