import { observable, type Observable } from '@legendapp/state';
import { useObserveEffect } from '@legendapp/state/react';
import { useState } from 'react';

import {
  getResumableDraft,
  type BatchAnimal,
  type BatchDraft,
  type BatchEntries,
} from '@/domain/care/batch-feeding';
import type { BatchScope } from '@/domain/care/batch-scope';
import { useAccount } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';
import { getBatchDraft, setBatchDraft } from '@/state/batch-feeding-drafts';

export interface BatchEntriesModel {
  /** Observable, so that a change renders only the components that read it. */
  entries$: Observable<BatchEntries>;
  /** The interrupted batch that the entries started from. */
  resumedDraft: BatchDraft | null;
  changeEntries(changes: BatchEntries): void;
  discardEntries(): void;
  /** After a save. The marks of animals outside the scope remain for a later batch. */
  releaseSavedEntries(): void;
  /** After an Undo, so that correcting one mark does not cost all the others. */
  restoreDraft(): void;
}

/** The keeper's marks, written to the account's draft on every change. */
export function useBatchEntries(
  allAnimals: BatchAnimal[],
  scope: BatchScope,
  scopedAnimals: BatchAnimal[],
): BatchEntriesModel {
  const { accountId } = useAccount();
  const { today } = useFormatters();
  const readDraft = (): BatchDraft | null =>
    getResumableDraft(getBatchDraft(accountId), allAnimals, today);
  const [resumedDraft, setResumedDraft] = useState(readDraft);
  const [entries$] = useState(() => observable<BatchEntries>({ ...resumedDraft?.entries }));
  const animalIds = scopedAnimals.map((animal) => animal.id);

  // The Undo of the previous batch can restore its marks after this one has opened.
  useObserveEffect(readDraft, ({ value: draft }) => {
    if (draft) entries$.assign(draft.entries);
  });

  function saveDraft(entries: BatchEntries): void {
    setBatchDraft(accountId, { scope, animalIds, entries, changedAt: new Date().toISOString() });
  }

  function changeEntries(changes: BatchEntries): void {
    entries$.assign(changes);
    saveDraft({ ...entries$.peek() });
  }

  function discardEntries(): void {
    entries$.set({});
    setBatchDraft(accountId, null);
    setResumedDraft(null);
  }

  function releaseSavedEntries(): void {
    const draft = getBatchDraft(accountId);
    const savedIds = new Set(animalIds);
    const remaining = Object.entries(entries$.peek()).filter(([id]) => !savedIds.has(id));
    if (draft && remaining.length > 0) {
      setBatchDraft(accountId, { ...draft, entries: Object.fromEntries(remaining) });
    } else {
      setBatchDraft(accountId, null);
    }
  }

  return {
    entries$,
    resumedDraft,
    changeEntries,
    discardEntries,
    releaseSavedEntries,
    restoreDraft: () => saveDraft({ ...entries$.peek(), ...getBatchDraft(accountId)?.entries }),
  };
}
