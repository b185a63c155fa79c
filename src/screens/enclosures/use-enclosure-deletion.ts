import { t } from 'i18next';

import {
  countEnclosureDependents,
  deleteEnclosures,
  type EnclosureDependents,
} from '@/domain/enclosures/enclosure-deletion';
import { useAccount } from '@/hooks/use-account';
import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { showErrorToast } from '@/state/toast';

function describeDependents(dependents: EnclosureDependents, slotCount: number): string {
  const { readingCount, noteCount, openTaskCount, animalCount, clutchCount } = dependents;
  const removedRecords = [
    slotCount > 1 && t('enclosures.rack.slots', { count: slotCount }),
    readingCount > 0 && t('enclosures.deletion.readings', { count: readingCount }),
    noteCount > 0 && t('enclosures.deletion.notes', { count: noteCount }),
    openTaskCount > 0 && t('enclosures.deletion.tasks', { count: openTaskCount }),
  ].filter(Boolean);
  const unassignedRecords = [
    animalCount > 0 && t('enclosures.rack.animals', { count: animalCount }),
    clutchCount > 0 && t('enclosures.deletion.clutches', { count: clutchCount }),
  ].filter(Boolean);

  const sentences = [
    removedRecords.length > 0 &&
      t('enclosures.deletion.removed', { records: removedRecords.join(', ') }),
    unassignedRecords.length > 0 &&
      t('enclosures.deletion.unassigned', { records: unassignedRecords.join(', ') }),
  ];
  return sentences.filter(Boolean).join(' ') || t('enclosures.deletion.nothing');
}

/** Returns a function that asks, deletes an enclosure or a rack's slots, and leaves the screen. */
export function useEnclosureDeletion(): (name: string, enclosureIds: string[]) => void {
  const { store } = useAccount();
  const confirmDeletion = useConfirmedDeletion();

  async function requestDeletion(name: string, enclosureIds: string[]): Promise<void> {
    const dependents = await countEnclosureDependents(store.database, enclosureIds);
    confirmDeletion({
      title: t('enclosures.deletion.title', { name }),
      sentences: [describeDependents(dependents, enclosureIds.length)],
      undoMessage: t('enclosures.deletion.done', { name }),
      action: (writer) => deleteEnclosures(writer, enclosureIds),
    });
  }

  return (name, enclosureIds) => void requestDeletion(name, enclosureIds).catch(showErrorToast);
}
