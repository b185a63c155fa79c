import { t } from 'i18next';

import {
  deleteAnimal,
  loadAnimalDeletionImpact,
  type AnimalDeletionImpact,
} from '@/domain/animals/animal-deletion';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/state/toast';

interface DeletionCallbacks {
  /** Runs when the animal cannot be deleted and the keeper accepts archiving. */
  onArchive(): void;
  onDeleted?(): void;
}

/** Returns a function that asks, naming what goes with the animal, and then deletes it. */
export function useAnimalDeletion(
  { id, name, status }: AnimalSummary,
  { onArchive, onDeleted }: DeletionCallbacks,
): () => Promise<void> {
  const { store } = useAccount();
  const { dialogs } = useServices();
  const write = useWrite();

  async function offerArchiving(reason: string): Promise<void> {
    // Archiving would change nothing, or would hide that the animal died.
    if (status === 'archived' || status === 'deceased') {
      showToast({ message: reason, isError: true });
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('detail.deletion.blockedTitle', { name }),
      message: `${reason} ${t('detail.deletion.archiveHint')}`,
      confirmLabel: t('detail.status.archive'),
    });
    if (isConfirmed) onArchive();
  }

  return async () => {
    const impact = await loadAnimalDeletionImpact(store.database, id);
    if (impact.blocker) return offerArchiving(t(`detail.deletion.blockers.${impact.blocker}`));

    const isConfirmed = await dialogs.confirm({
      title: t('detail.deletion.title', { name }),
      message: describeImpact(impact),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await write((writer) => deleteAnimal(writer, id));
    showToast({ message: t('detail.deletion.deleted', { name }) });
    onDeleted?.();
  };
}

function describeImpact({ ownedIds, offspring }: AnimalDeletionImpact): string {
  const items = ownedIds
    .filter(({ ids }) => ids.length > 0)
    .map(({ type, ids }) => t(`detail.deletion.counts.${type}`, { count: ids.length }));
  const sentences = [
    items.length > 0 && t('detail.deletion.owned', { items: items.join(', ') }),
    offspring.length > 0 && t('detail.deletion.offspring', { count: offspring.length }),
    t('detail.deletion.permanent'),
  ];
  return sentences.filter(Boolean).join(' ');
}
