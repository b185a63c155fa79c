import { t } from 'i18next';
import { AppState } from 'react-native';

import type { RecordStore } from '@/database/record-store';
import { SIGNED_OUT_SNAPSHOT } from '@/extensions/contract';
import { processCommands } from '@/extensions/process-commands';
import { loadSnapshot, SNAPSHOT_TABLES, type SnapshotFormatters } from '@/extensions/snapshot';
import type { CommandBatch, Extensions } from '@/services/extensions';

import { showErrorToast, showToast } from './toast';

/** A run of entries, or the pages of one sync, cause one snapshot. */
const PUBLISH_DELAY_MS = 3_000;

/** Operations run one at a time, also across accounts, so that the last snapshot decides. */
let queue: Promise<void> = Promise.resolve();

function enqueue(operation: () => Promise<void>): void {
  // The next change publishes again, and an unacknowledged command is delivered again.
  queue = queue.then(operation).catch((error) => console.warn('Extension update failed', error));
}

export function clearSnapshot(extensions: Extensions): void {
  enqueue(() => extensions.publishSnapshot(SIGNED_OUT_SNAPSHOT));
}

/** Publishes the account's snapshot and applies commands. Returns a function that stops. */
export function startExtensions(
  extensions: Extensions,
  { accountId, store }: { accountId: string; store: RecordStore },
  formatters: SnapshotFormatters,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function publishSnapshot(): Promise<void> {
    clearTimeout(timer);
    if (isStopped) return;
    const snapshot = await loadSnapshot(store.database, accountId, formatters);
    if (!isStopped) await extensions.publishSnapshot(snapshot);
  }

  async function receiveBatch(batch: CommandBatch): Promise<void> {
    if (isStopped) return;
    const result = await processCommands(store, accountId, batch.commandJsons);
    const { receipts, appliedCount, errors } = result;
    if (errors.length > 0) showErrorToast(errors[0]);
    else if (appliedCount > 0)
      showToast({ message: t('extensions.saved', { count: appliedCount }) });
    if (receipts.length === 0) return;
    // The snapshot goes first, or the watch would show an acknowledged task as open again.
    await publishSnapshot().finally(() => batch.acknowledge(receipts));
  }

  const refresh = (): void => enqueue(publishSnapshot);
  const stopCommands = extensions.subscribeToCommands((batch) =>
    enqueue(() => receiveBatch(batch)),
  );
  const stopChanges = store.subscribe((changedTables) => {
    if (!SNAPSHOT_TABLES.some((table) => changedTables.has(table))) return;
    clearTimeout(timer);
    timer = setTimeout(refresh, PUBLISH_DELAY_MS);
  });
  // Timers stop in the background, which is when the keeper sees the widgets.
  const appStateSubscription = AppState.addEventListener('change', refresh);
  timer = setTimeout(refresh, PUBLISH_DELAY_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopCommands();
    stopChanges();
    appStateSubscription.remove();
  };
}
