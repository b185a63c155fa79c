import { hasErrorCode } from '@/api/api-error';

import { hasPulled } from './clock';
import { pullChanges } from './pull';
import { pushChanges, type PushResult } from './push';
import { hasResends } from './resend';
import { loadSyncState, type SyncContext } from './sync-context';

export interface ProgressListener {
  onBatchPushed?(): void;
  onPagePulled?(recordCount: number): void;
}

/** One complete exchange with the server. Two must never run at once on one store. */
export async function syncRecords(
  context: SyncContext,
  listener: ProgressListener = {},
): Promise<void> {
  const { database } = context.store;
  // A device learns from a pull its clock offset, which its first push needs, and which of its
  // resends the server lacks.
  if (!hasPulled(await loadSyncState(database)) || (await hasResends(database))) {
    await pullChanges(context, listener.onPagePulled);
  }

  // The pull may leave more to push: corrected stamps, or what a restored server lacks.
  const { hasClockSkew } = await pushThenPull(context, listener);
  if (!hasClockSkew && !(await hasResends(database))) return;
  if (!(await pushThenPull(context, listener)).hasClockSkew) return;
  throw new Error('The server rejected corrected stamps with clock_skew');
}

async function pushThenPull(context: SyncContext, listener: ProgressListener): Promise<PushResult> {
  let result: PushResult;
  try {
    result = await pushChanges(context, listener.onBatchPushed);
  } catch (error) {
    // A refused push, such as one over the storage limit, must not stop incoming changes.
    if (!hasErrorCode(error, 'unreachable', 'unauthorized')) {
      await pullChanges(context, listener.onPagePulled);
    }
    throw error;
  }
  await pullChanges(context, listener.onPagePulled);
  return result;
}
