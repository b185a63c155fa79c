import { openTestStore } from '@dev/testing/test-store';

import { updateAnimal } from '../../animals/animal-actions';
import { deleteAnimal } from '../../animals/animal-deletion';
import { calculateInbreeding, loadRelationship } from '../inbreeding';
import { setParents } from '../parent-actions';
import { countGenerations, loadOffspring, loadPedigree } from '../pedigree';

let store, sireId, damId;

function addChild(name, childSireId = null, childDamId = null) {
  return store.addAnimal({ name, sireId: childSireId, damId: childDamId });
}

function saveParents(animalId, parents) {
  return store.run((writer) =>
    setParents(writer, animalId, { sireId: null, damId: null, ...parents }),
  );
}

beforeEach(async () => {
  store = await openTestStore();
  sireId = await addChild('Atlas');
  damId = await addChild('Juniper');
});

describe('the coefficient of a pair’s offspring', () => {
  test('is 25% for full siblings', async () => {
    const pair = [await addChild('A', sireId, damId), await addChild('B', sireId, damId)];

    expect(await loadRelationship(store.database, ...pair)).toEqual({
      kind: 'fullSiblings',
      coefficient: 0.25,
      isClose: true,
    });
  });

  test('is 12.5% for half siblings', async () => {
    const pair = [await addChild('A', sireId, damId), await addChild('B', sireId)];

    expect(await loadRelationship(store.database, ...pair)).toMatchObject({
      kind: 'halfSiblings',
      coefficient: 0.125,
    });
  });

  test('is 25% for parent and child', async () => {
    const childId = await addChild('A', sireId, damId);

    expect(await loadRelationship(store.database, sireId, childId)).toMatchObject({
      kind: 'parentAndChild',
      coefficient: 0.25,
    });
  });

  test('is 6.25% for first cousins', async () => {
    const maleId = await addChild('C', await addChild('A', sireId, damId));
    const femaleId = await addChild('D', await addChild('B', sireId, damId));

    expect(await loadRelationship(store.database, maleId, femaleId)).toEqual({
      kind: 'related',
      coefficient: 0.0625,
      isClose: true,
    });
  });

  test('is absent for an unrelated pair', async () => {
    expect(await loadRelationship(store.database, sireId, damId)).toBeNull();
  });

  test.each([
    [2, 0.375],
    [3, 0.5],
    [4, 0.59375],
  ])('after %d generations of sibling pairings is %d', (generation, expected) => {
    const ancestry = new Map();
    for (let index = 1; index <= generation; index += 1) {
      const parents = { sireId: `male ${index - 1}`, damId: `female ${index - 1}` };
      ancestry.set(`male ${index}`, parents).set(`female ${index}`, parents);
    }

    expect(calculateInbreeding(ancestry, `male ${generation}`, `female ${generation}`)).toBe(
      expected,
    );
  });
});

describe('a pedigree', () => {
  test('goes back three generations', async () => {
    let id = sireId;
    for (const name of ['Great-grandsire', 'Grandsire', 'Sire', 'Child']) {
      id = await addChild(name, id);
    }

    const pedigree = await loadPedigree(store.database, id);

    expect(pedigree.sire.sire.sire.animal.name).toBe('Great-grandsire');
    expect(countGenerations(pedigree)).toBe(3);
  });

  test('shows a common ancestor on both sides', async () => {
    const id = await addChild('C', await addChild('A', sireId), await addChild('B', sireId));

    expect(await loadPedigree(store.database, id)).toMatchObject({
      sire: { sire: { animal: { name: 'Atlas' } } },
      dam: { sire: { animal: { name: 'Atlas' } } },
      coefficient: 0.125,
    });
  });

  test('shows a deleted parent as unknown', async () => {
    const id = await addChild('A', sireId, damId);
    await store.run((writer) => deleteAnimal(writer, sireId));

    expect((await loadPedigree(store.database, id)).sire).toBeNull();
  });
});

test('offspring are listed with the latest hatch first', async () => {
  await store.addAnimal({ name: 'Older', damId, hatchDate: '2025-06-01' });
  await store.addAnimal({ name: 'Younger', damId, hatchDate: '2026-06-01' });

  const offspring = await loadOffspring(store.database, damId);

  expect(offspring.map(({ name }) => name)).toEqual(['Younger', 'Older']);
});

describe('setting parents', () => {
  test('refuses the animal itself', async () => {
    await expect(saveParents(sireId, { sireId })).rejects.toMatchObject({
      messageKey: 'lineage.errors.ownAncestor',
      fieldName: 'sireId',
    });
  });

  test('refuses a descendant', async () => {
    const grandchildId = await addChild('B', await addChild('A', sireId));

    await expect(saveParents(sireId, { damId: grandchildId })).rejects.toMatchObject({
      messageKey: 'lineage.errors.ownAncestor',
      fieldName: 'damId',
    });
  });

  test('refuses one animal as both parents', async () => {
    await expect(saveParents(damId, { sireId, damId: sireId })).rejects.toMatchObject({
      messageKey: 'lineage.errors.sameParent',
    });
  });
});

describe('with a loop that arrived by sync', () => {
  let childId;
  beforeEach(async () => {
    childId = await addChild('A', sireId, damId);
    await store.run((writer) => updateAnimal(writer, sireId, { sireId: childId }));
  });

  test('the pedigree ends before the animal repeats', async () => {
    expect(await loadPedigree(store.database, childId)).toMatchObject({
      sire: { sire: null },
      hasLoop: true,
    });
  });

  test('a pair still has a coefficient', async () => {
    expect((await loadRelationship(store.database, childId, damId)).coefficient).toBe(0.25);
  });

  test('removing a parent ends the loop', async () => {
    await saveParents(sireId, {});

    expect((await loadPedigree(store.database, childId)).hasLoop).toBe(false);
  });
});
