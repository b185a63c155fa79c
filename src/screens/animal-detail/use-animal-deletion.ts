import { t } from 'i18next';

import {
  deleteAnimal,
  loadAnimalDeletionImpact,
  type AnimalDeletionImpact,
} from '@/domain/animals/animal-deletion';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import { useAccount } from '@/hooks/use-account';
import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/state/toast';

/**
 * Returns a function that asks, naming what goes with the animal, and then deletes it.
 * `onArchive` runs when the animal cannot be deleted and the keeper accepts archiving.
 */
export function useAnimalDeletion(
  { id, name, status }: AnimalSummary,
  onArchive: () => void,
): () => Promise<void> {
  const { store } = useAccount();
  const { dialogs } = useServices();
  const confirmDeletion = useConfirmedDeletion();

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

    confirmDeletion({
      title: t('detail.deletion.title', { name }),
      sentences: describeImpact(impact),
      undoMessage: t('detail.deletion.deleted', { name }),
      action: (writer) => deleteAnimal(writer, id),
    });
  };
}

function describeImpact({ ownedIds, offspringCount }: AnimalDeletionImpact): (string | false)[] {
  const items = ownedIds
    .filter(({ ids }) => ids.length > 0)
    .map(({ type, ids }) => t(`detail.deletion.counts.${type}`, { count: ids.length }));
  const lastItem = items.pop();
  const list =
    items.length > 0 ? t('detail.deletion.list', { items: items.join(', '), lastItem }) : lastItem;
  return [
    list ? t('detail.deletion.owned', { items: list }) : t('detail.deletion.noRecords'),
    offspringCount > 0 && t('detail.deletion.offspring', { count: offspringCount }),
  ];
}
