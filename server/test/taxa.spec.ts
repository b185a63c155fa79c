import type { Taxon } from '../src/taxa/taxa.schema.js';
import { startSharedServer } from './support/test-server.js';

const { client } = await startSharedServer();

async function searchTaxa(q: string): Promise<Taxon[]> {
  return (await client.http.get('/taxa').query({ q }).expect(200)).body;
}

it('returns the id, the English name and the scientific name', async () => {
  expect((await searchTaxa('leopard gecko'))[0]).toEqual({
    taxonId: 'ncbi:481883',
    speciesName: 'Leopard Gecko',
    scientificName: 'Eublepharis macularius',
  });
});

it.each([
  ['python', 'Ball Python'],
  ['royal', 'Ball Python'],
  ['PYTHON REG', 'Ball Python'],
  ['boa', 'Boa Constrictor'],
  ['blue tongued skink', 'Blue-tongued Skink'],
  ['childrens', "Children's Python"],
  ['children’s python', "Children's Python"],
  ['cornsnake', 'Corn Snake'],
  ['duméril', "Dumeril's Boa"],
  ['Abacion magnum', 'Abacion magnum'],
])('offers %j %s first', async (query, speciesName) => {
  expect((await searchTaxa(query))[0]?.speciesName).toBe(speciesName);
});

it('ranks a word prefix above a substring', async () => {
  const names = (await searchTaxa('snake')).map((taxon) => taxon.speciesName);
  expect(names.indexOf('Milk Snake')).toBeLessThan(names.indexOf('California Kingsnake'));
});

it('returns at most 20 results', async () => {
  expect(await searchTaxa('a')).toHaveLength(20);
});

it.each(['', ' - ', '.*', 'zzzzzz'])('returns nothing for %j', async (query) => {
  expect(await searchTaxa(query)).toEqual([]);
});
