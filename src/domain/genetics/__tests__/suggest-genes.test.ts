import * as fc from 'fast-check';

import { recordSchemas } from '@/database/record-types';

import { findAlleleConflict } from '../gene';
import { findTableGene } from '../gene-table';
import { findGeneTable, GENE_TABLES } from '../species-tables';
import { getAssumedGenes, suggestGenes } from '../suggest-genes';

/** Each gene as "name:copies", with "@percent" when its last copy is uncertain. */
function summarizeGenes(speciesName, morphText, customGenes) {
  return suggestGenes({ speciesName }, morphText, customGenes)
    .map(({ name, copyCount, probabilityPercent }) =>
      probabilityPercent === 100
        ? `${name}:${copyCount}`
        : `${name}:${copyCount}@${probabilityPercent}`,
    )
    .join(', ');
}

test.each([
  [{ taxonId: 'ncbi:51751', speciesName: 'Königspython' }, 'Python regius'],
  [{ speciesName: 'royal python' }, 'Python regius'],
  [{ speciesName: 'Corn Snakes' }, 'Pantherophis guttatus'],
  [{ speciesName: 'Heterodon nasicus' }, 'Heterodon nasicus'],
  [{ scientificName: 'Pantherophis guttatus guttatus' }, 'Pantherophis guttatus'],
  [{ speciesName: 'Yingde leopard gecko' }, undefined],
  [{ speciesName: '' }, undefined],
])('the table of %j is %s', (species, expected) => {
  expect(findGeneTable(species)?.scientificName).toBe(expected);
});

test.each(GENE_TABLES.filter((table) => table.nonViable))(
  'the non-viable genes of $scientificName share one locus',
  (table) => {
    const loci = table.nonViable.geneNames.map((name) => findTableGene(table, name).locus);
    expect(new Set(loci).size).toBe(1);
  },
);

test.each([
  ['Corn Snakes', 'motley 66% het amel pos het lava', 'Motley:2, Amel:1@66, Lava:1@50'],
  ['Western Hognose', 'super arctic het evans hypo', 'Arctic:2, Evans Hypo:1'],
  ['Western Hognose', 'superconda toffee belly', 'Conda:2, Toffee Belly:2'],
  ['Ball Pythons', 'black pastel het lavender albino', 'Black Pastel:1, Lavender Albino:1'],
  ['Ball Pythons', 'pos yellow belly axanthic (vpi)', 'Yellow Belly:1@50, VPI Axanthic:2'],
  ['Leopard Geckos', 'super snow het albino (tremper)', 'Mack Snow:2, Tremper Albino:1'],
])('reads the MorphMarket traits of %s "%s"', (speciesName, traits, expected) => {
  expect(summarizeGenes(speciesName, traits)).toBe(expected);
});

test.each([
  ['Pastel 100% Het. Pied', 'Pastel:1, Piebald:1'],
  ['Bumblebee 66 % possible het for Clown', 'Pastel:1, Spider:1, Clown:1@66'],
  ['double het Albino/Pied', 'Albino:1, Piebald:1'],
  ['het Clown Enchi', 'Clown:1, Enchi:1'],
  ['Albino Candy', 'Albino:1, Candy:1'],
  ['Super Blade Pastel', 'Pastel:1'],
  ['het Red Axanthic', ''],
  ['Pastel, proven not het Clown', 'Pastel:1'],
  ['constructor 0% het Clown', ''],
])('reads the ball python morph "%s"', (morphText, expected) => {
  expect(summarizeGenes('Ball Python', morphText)).toBe(expected);
});

test.each([
  ['het snow', 'Amel:1, Anery:1'],
  ['ultramel', 'Amel:1, Ultra:1'],
  ['het ultramel', ''],
  ['motley het stripe', 'Motley:1, Stripe:1'],
  ['motley 66% het stripe', 'Motley:2@34, Stripe:1@66'],
  ['okeetee', ''],
])('reads the corn snake morph "%s"', (morphText, expected) => {
  expect(summarizeGenes('Corn Snake', morphText)).toBe(expected);
});

test.each([
  ['albino het albino', 'Albino:2'],
  ['50% het clown het clown', 'Clown:1'],
  ['pastel super pastel', 'Pastel:2'],
  ['mojave lesser butter', 'Mojave:1, Lesser:1'],
  ['clown het cryptic', 'Clown:2'],
])('resolves the contradiction in "%s"', (morphText, expected) => {
  expect(summarizeGenes('Ball Python', morphText)).toBe(expected);
});

test('reads genes that the keeper defined for a species without a table', () => {
  const customGenes = [{ name: 'Kahl Albino', locus: 'Kahl Albino', inheritance: 'recessive' }];
  expect(summarizeGenes('Boa', 'Hypo het Kahl albino', customGenes)).toBe('Kahl Albino:1');
});

test('an animal recorded as having no genes gets none from its morph text', () => {
  expect(getAssumedGenes({ speciesName: 'Ball Python', morph: 'Pastel', genes: [] })).toEqual([]);
});

test('any text gives genes that can be saved', () => {
  const textArbitrary = fc.constantFrom(...GENE_TABLES).chain((table) => {
    const words = [...table.genes.map(({ name }) => name), 'het', 'pos', 'super', '66%', '900%'];
    const wordArbitrary = fc.oneof(fc.constantFrom(...words), fc.string());
    return fc.tuple(fc.constant(table), fc.array(wordArbitrary, { maxLength: 30, size: 'max' }));
  });
  const property = fc.property(textArbitrary, ([table, words]) => {
    const genes = suggestGenes(table, words.join(' '));
    expect(findAlleleConflict(recordSchemas.animal.shape.genes.parse(genes))).toBeNull();
  });
  fc.assert(property, { seed: 6 });
});
