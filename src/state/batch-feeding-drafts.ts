import { observable } from '@legendapp/state';

import type { BatchDraft } from '@/domain/care/batch-feeding';

import { persistState } from './persistence';

/** The unsaved batch feeding of each account, by account id. */
const drafts$ = observable<Record<string, BatchDraft | null>>({});

persistState(drafts$, 'batchFeedingDrafts');

/** Inside an observer, the read is tracked. */
export function getBatchDraft(accountId: string): BatchDraft | null {
  return drafts$.get()[accountId] ?? null;
}

export function setBatchDraft(accountId: string, draft: BatchDraft | null): void {
  drafts$.assign({ [accountId]: draft });
}
