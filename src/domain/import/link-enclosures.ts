import type { RecordInput } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { getEnclosureLabel } from '../enclosures/enclosure-label';
import { getMatchKey } from './animal-index';
import { findColumn, type ImportSetup } from './import-setup';
import type { AnimalDraft } from './read-animal';
import { createIdAllocator } from './record-ids';

type Enclosure = RecordInput<'enclosure'>;

/** Sets `enclosureId` on each draft that names an enclosure. Returns the enclosures to create. */
export async function linkEnclosures(
  database: Database,
  setup: ImportSetup,
  drafts: readonly AnimalDraft[],
): Promise<Enclosure[]> {
  const stored = await database
    .selectFrom('enclosure')
    .select(['id', 'name', 'rackName'])
    .execute();
  const recordIds = drafts.map((draft) => draft.enclosure?.recordId ?? null);
  const allocateId = await createIdAllocator(database, 'enclosure', recordIds);
  const knownIds = new Set(stored.map(({ id }) => id));
  const rackNames = new Map(stored.map(({ rackName }) => [getMatchKey(rackName), rackName]));
  const idsByKey = indexEnclosures(stored);
  const header = findColumn(setup, 'enclosure')?.header ?? '';
  const created: Enclosure[] = [];

  for (const { enclosure, animal } of drafts) {
    if (!enclosure) continue;
    const { recordId, name } = enclosure;
    const rackKey = getMatchKey(enclosure.rackName);
    const rackName = rackNames.get(rackKey) ?? enclosure.rackName;
    const key = getMatchKey(getEnclosureLabel({ name, rackName }));
    const isIdKnown = recordId !== null && knownIds.has(recordId);
    const id = isIdKnown ? recordId : (idsByKey.get(key) ?? allocateId(recordId, key));
    animal.enclosureId = id;
    if (knownIds.has(id)) continue;

    knownIds.add(id);
    rackNames.set(rackKey, rackName);
    // Our export tells enclosures of one name apart by their ids.
    if (!recordId) idsByKey.set(key, id);
    created.push({
      id,
      name,
      rackName,
      kind: rackName ? 'rack_slot' : guessKind(`${name} ${header}`),
    });
  }
  return created;
}

/** By "Rack A, Tub 3", and by "Tub 3" alone when only one enclosure has that name. */
function indexEnclosures(
  enclosures: Pick<Enclosure, 'id' | 'name' | 'rackName'>[],
): Map<string, string | null> {
  const idsByKey = new Map<string, string | null>();
  for (const { id, name } of enclosures) {
    const key = getMatchKey(name);
    idsByKey.set(key, idsByKey.has(key) ? null : id);
  }
  for (const { id, name, rackName = null } of enclosures) {
    idsByKey.set(getMatchKey(getEnclosureLabel({ name, rackName })), id);
  }
  return idsByKey;
}

function guessKind(text: string): Enclosure['kind'] {
  if (/\b(?:tub|bin)\b/i.test(text)) return 'tub';
  return /\b(?:tank|viv|vivarium|terrarium)\b/i.test(text) ? 'tank' : 'other';
}
