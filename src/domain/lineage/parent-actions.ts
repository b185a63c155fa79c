import type { RecordWriter } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';

import { RuleError } from '../rule-error';
import { createsAncestorLoop, loadAncestry, type ParentIds } from './ancestry';

/** Checks only a changed parent for a loop, so that one that arrived by sync blocks no edit. */
export async function setParents(
  writer: RecordWriter,
  animalId: string,
  changes: Partial<ParentIds>,
): Promise<void> {
  const animal = await requireRow(writer.database, 'animal', animalId);
  const { sireId, damId } = { ...animal, ...changes };
  if (sireId !== null && sireId === damId) {
    throw new RuleError('lineage.errors.sameParent', {}, 'damId');
  }
  const parents = { sireId, damId };
  const ids = [animalId, sireId, damId].filter((id) => id !== null);
  const ancestry = await loadAncestry(writer.database, ids);

  for (const fieldName of ['sireId', 'damId'] as const) {
    const parentId = parents[fieldName];
    if (parentId === null || parentId === animal[fieldName]) continue;
    if (createsAncestorLoop(ancestry, animalId, parentId)) {
      throw new RuleError('lineage.errors.ownAncestor', {}, fieldName);
    }
  }
  await writer.update('animal', [animalId], parents);
}
