import { openTestStore } from '@dev/testing/test-store';

import { DEFAULT_ANIMAL_FILTER, filterAnimals } from '../../animals/animal-filter';
import { loadAnimal, loadAnimalGrid } from '../../animals/animal-queries';
import { createGene } from '../gene';
import { loadCustomGenes, setGenes } from '../gene-records';
import { suggestGenes } from '../suggest-genes';

const ballPython = { speciesName: 'Ball Python', scientificName: null, taxonId: null };
const blade = { name: 'Blade', locus: 'Blade', inheritance: 'incomplete_dominant' };

let store;
beforeEach(async () => {
  store = await openTestStore();
});

test('setting genes keeps the morph text as typed', async () => {
  const id = await store.addAnimal({ ...ballPython, morph: 'pastel  HET pied!' });

  await store.run((writer) => setGenes(writer, id, suggestGenes(ballPython, 'Enchi')));

  expect(await loadAnimal(store.database, id)).toMatchObject({
    morph: 'pastel  HET pied!',
    genes: [{ name: 'Enchi' }],
  });
});

test('three alleles at one locus are refused', async () => {
  const id = await store.addAnimal(ballPython);
  const genes = ['Super Mojave', 'Lesser'].flatMap((text) => suggestGenes(ballPython, text));

  await expect(store.run((writer) => setGenes(writer, id, genes))).rejects.toMatchObject({
    messageKey: 'genetics.errors.alleleConflict',
    values: { names: 'Mojave, Lesser' },
  });
});

test('an animal is found by a gene that its morph text lacks', async () => {
  await store.addAnimal({ name: 'Atlas', genes: suggestGenes(ballPython, 'het Clown') });
  await store.addAnimal({ name: 'Olive' });

  const animals = await loadAnimalGrid(store.database);

  expect(filterAnimals(animals, { ...DEFAULT_ANIMAL_FILTER, query: 'clown' })).toMatchObject([
    { name: 'Atlas' },
  ]);
});

test('a gene defined on one animal is offered for its species only', async () => {
  const genes = [createGene(blade, 1), ...suggestGenes(ballPython, 'Pastel')];
  await store.addAnimal({ speciesName: 'Royal python', genes });

  expect(await loadCustomGenes(store.database, ballPython)).toEqual([blade]);
  expect(await loadCustomGenes(store.database, { ...ballPython, speciesName: 'Boa' })).toEqual([]);
});
