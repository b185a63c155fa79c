import { createsAncestorLoop, type ParentIds } from '../lineage/ancestry';
import { AnimalIndex, type IndexedAnimal } from './animal-index';
import type { AnimalDraft } from './read-animal';
import type { RowReader } from './row-reader';

const ROLES = [
  { field: 'sire', idField: 'sireId', oppositeSex: 'female' },
  { field: 'dam', idField: 'damId', oppositeSex: 'male' },
] as const;

type Role = (typeof ROLES)[number];

/** MorphMarket writes a parent as "Some Title (F)(#22-K4)". */
const PARENT_CODE = /\(#([^()]+)\)/g;

/** Sets the parents of `drafts`, from the file or the collection, and reports those it cannot. */
export function linkParents(
  drafts: readonly AnimalDraft[],
  stored: readonly (IndexedAnimal & ParentIds)[],
): void {
  const index = new AnimalIndex<IndexedAnimal>([...stored, ...drafts.map(({ animal }) => animal)]);
  const ancestry = new Map<string, ParentIds>(stored.map((animal) => [animal.id, animal]));
  // Only an animal with offspring can close a loop, which spares most rows the search.
  const parentIds = new Set(stored.flatMap(({ sireId, damId }) => [sireId, damId]));

  for (const { animal, reader } of drafts) {
    const parents: ParentIds = { sireId: null, damId: null };
    for (const role of ROLES) {
      const parent = findParent(index, reader, role, animal.id);
      if (!parent) continue;
      const isLoop =
        parentIds.has(animal.id) && createsAncestorLoop(ancestry, animal.id, parent.id);
      if (isLoop || parent.id === animal.id || parent.id === parents.sireId) {
        reader.report('impossibleParent', role.field, parent.name);
        continue;
      }
      parents[role.idField] = parent.id;
      parentIds.add(parent.id);
    }
    ancestry.set(animal.id, parents);
    Object.assign(animal, parents);
  }
}

function findParent(
  index: AnimalIndex<IndexedAnimal>,
  reader: RowReader,
  { field, idField, oppositeSex }: Role,
  offspringId: string,
): IndexedAnimal | null {
  const text = reader.readLabel(field);
  const idText = reader.readLabel(idField);
  if (!text && !idText) return null;
  const reportedField = text ? field : idField;
  const codes = idText ? [idText] : [...(text ?? '').matchAll(PARENT_CODE)].map(([, code]) => code);
  if (codes.length > 1) return reader.report('ambiguousParent', reportedField);

  const matches = index.find(codes[0] ?? null, text);
  const [parent, otherParent] =
    matches.length > 1
      ? matches.filter(({ id, sex }) => id !== offspringId && sex !== oppositeSex)
      : matches;
  if (parent && !otherParent) return parent;
  // Our export keeps the record id of a deleted parent, without a name.
  if (!text && reader.readUuid(idField)) return null;
  return reader.report(matches.length > 0 ? 'ambiguousParent' : 'unknownParent', reportedField);
}
