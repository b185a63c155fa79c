// Model-labelled from breeders' public references, chiefly MorphMarket's Morphpedia.
import type { Species } from '../animals/animal-queries';
import { getNameKey } from './gene';
import { defineGenes, type GeneTable } from './gene-table';

const AXANTHIC_LINES = ['VPI', 'TSK', 'MJ', 'Jolliff'];

const ballPython: GeneTable = {
  taxonId: 'ncbi:51751',
  scientificName: 'Python regius',
  commonNames: ['Ball Python', 'Royal Python'],
  typicalEggCount: 6,
  genes: [
    ...defineGenes('recessive', [
      'Albino',
      { name: 'Candy', locus: 'Albino', aliases: ['Toffee'] },
      { name: 'Piebald', aliases: ['Pied'] },
      'Clown',
      { name: 'Cryptic', locus: 'Clown' },
      { name: 'Hypo', aliases: ['Ghost', 'Orange Ghost'] },
      { name: 'Desert Ghost', aliases: ['DG'] },
      { name: 'Genetic Stripe', aliases: ['G-Stripe'] },
      { name: 'Lavender Albino', aliases: ['Lavender'] },
      { name: 'Caramel Albino', aliases: ['Caramel'] },
      'Ultramel',
      'Sunset',
      'Monsoon',
      'Puzzle',
      { name: 'Axanthic', note: 'unknownLine' },
      ...AXANTHIC_LINES.map((line) => ({
        name: `${line} Axanthic`,
        aliases: [`Axanthic ${line}`],
      })),
    ]),
    ...defineGenes('incomplete_dominant', [
      'Pastel',
      'Enchi',
      'Fire',
      { name: 'Vanilla', locus: 'Fire' },
      'Mojave',
      { name: 'Lesser', locus: 'Mojave' },
      { name: 'Butter', locus: 'Mojave' },
      { name: 'Yellow Belly', aliases: ['Yellowbelly', 'YB'] },
      { name: 'Asphalt', locus: 'Yellow Belly' },
      { name: 'Gravel', locus: 'Yellow Belly' },
      'Cinnamon',
      { name: 'Black Pastel', locus: 'Cinnamon' },
      'GHI',
      { name: 'Orange Dream', aliases: ['OD'] },
      'Mahogany',
      { name: 'Banana', aliases: ['Coral Glow'], note: 'sexLinked' },
      'Spider',
      { name: 'Champagne', locus: 'Spider' },
      { name: 'Spotnose', locus: 'Spider' },
    ]),
    ...defineGenes('dominant', ['Pinstripe', 'Leopard', 'Confusion']),
  ],
  unrelatedNames: ['Red Axanthic', 'Black Axanthic'],
  combinations: [{ name: 'Bumblebee', copyCounts: { Pastel: 1, Spider: 1 } }],
  complex: { name: 'Blue-eyed Leucistic', geneNames: ['Mojave', 'Lesser', 'Butter'], copyCount: 2 },
  nonViable: { geneNames: ['Spider', 'Champagne'], copyCount: 2 },
  concerns: [
    { concern: 'wobble', geneNames: ['Spider', 'Champagne'], copyCount: 1 },
    { concern: 'kinking', geneNames: ['Caramel Albino'], copyCount: 2 },
    { concern: 'kinking', geneNames: ['Cinnamon', 'Black Pastel'], copyCount: 2 },
  ],
};

const leopardGecko: GeneTable = {
  taxonId: 'ncbi:481883',
  scientificName: 'Eublepharis macularius',
  commonNames: ['Leopard Gecko'],
  typicalEggCount: 2,
  genes: [
    ...defineGenes('recessive', [
      ...['Tremper', 'Bell', 'Rainwater'].map((line) => ({
        name: `${line} Albino`,
        aliases: [line, `Albino ${line}`],
      })),
      'Eclipse',
      'Blizzard',
      { name: 'Murphy Patternless', aliases: ['Murphy', 'Murphys Patternless'] },
      'Marble Eye',
    ]),
    ...defineGenes('incomplete_dominant', [
      { name: 'Mack Snow', superName: 'Super Snow' },
      'Giant',
      'Lemon Frost',
    ]),
    ...defineGenes('dominant', ['Enigma', 'Gem Snow', 'TUG Snow']),
  ],
  concerns: [
    { concern: 'neurological', geneNames: ['Enigma'], copyCount: 1 },
    { concern: 'tumours', geneNames: ['Lemon Frost'], copyCount: 1 },
  ],
};

const cornSnake: GeneTable = {
  taxonId: 'ncbi:94885',
  scientificName: 'Pantherophis guttatus',
  commonNames: ['Corn Snake', 'Cornsnake'],
  typicalEggCount: 12,
  genes: [
    ...defineGenes('recessive', [
      { name: 'Amel', aliases: ['Amelanistic'] },
      { name: 'Ultra', locus: 'Amel' },
      { name: 'Anery', aliases: ['Anerythristic'] },
      'Caramel',
      'Charcoal',
      'Cinder',
      'Diffused',
      'Dilute',
      'Hypo',
      'Lava',
      'Lavender',
      { name: 'Motley', maskedName: 'Stripe' },
      { name: 'Stripe', locus: 'Motley' },
      'Sunkissed',
      'Scaleless',
    ]),
    ...defineGenes('incomplete_dominant', [
      'Masque',
      'Red Factor',
      { name: 'Palmetto', note: 'disputed' },
    ]),
    ...defineGenes('dominant', ['Tessera', 'Buf']),
  ],
  combinations: [
    { name: 'Snow', copyCounts: { Amel: 2, Anery: 2 } },
    { name: 'Blizzard', copyCounts: { Amel: 2, Charcoal: 2 } },
    { name: 'Ultramel', copyCounts: { Amel: 1, Ultra: 1 } },
  ],
};

const westernHognose: GeneTable = {
  taxonId: 'ncbi:121332',
  scientificName: 'Heterodon nasicus',
  commonNames: ['Western Hognose', 'Plains Hognose', 'Western Hognose Snake'],
  typicalEggCount: 10,
  genes: [
    ...defineGenes('recessive', [
      'Albino',
      'Axanthic',
      'Caramel',
      'Evans Hypo',
      'Lavender',
      { name: 'Toffee Belly', aliases: ['Toffeebelly', 'Toffee'] },
    ]),
    ...defineGenes('incomplete_dominant', [
      { name: 'Conda', aliases: ['Anaconda'], superName: 'Superconda' },
      'Arctic',
    ]),
  ],
};

const crestedGecko: GeneTable = {
  taxonId: 'ncbi:143539',
  scientificName: 'Correlophus ciliatus',
  commonNames: ['Crested Gecko'],
  typicalEggCount: 2,
  genes: [
    ...defineGenes('recessive', ['Axanthic']),
    ...defineGenes('incomplete_dominant', [
      { name: 'Lilly White', aliases: ['Lily White'] },
      'Cappuccino',
    ]),
  ],
  nonViable: { geneNames: ['Lilly White'], copyCount: 2 },
  concerns: [{ concern: 'defects', geneNames: ['Cappuccino'], copyCount: 2 }],
};

export const GENE_TABLES = [ballPython, leopardGecko, cornSnake, westernHognose, crestedGecko];

/** Matches by taxon id, or else by scientific or common name, which may be plural. */
export function findGeneTable(species: Partial<Species>): GeneTable | null {
  const tableOfTaxon = GENE_TABLES.find((table) => table.taxonId === species.taxonId);
  if (tableOfTaxon) return tableOfTaxon;

  const keys = [species.speciesName, species.scientificName].map((name) => getNameKey(name ?? ''));
  const tableOfName = GENE_TABLES.find((table) => {
    const scientificKey = getNameKey(table.scientificName);
    const commonKeys = table.commonNames.map(getNameKey).flatMap((key) => [key, `${key}s`]);
    // A prefix match includes subspecies.
    return keys.some((key) => key.startsWith(scientificKey) || commonKeys.includes(key));
  });
  return tableOfName ?? null;
}

/** The species with a table, those that the keeper has first, and then the keeper's others. */
export function listCalculatorSpecies(collectionSpecies: Species[]): Species[] {
  const keptTables = collectionSpecies.flatMap((species) => findGeneTable(species) ?? []);
  const tableSpecies = [...new Set([...keptTables, ...GENE_TABLES])].map(
    ({ commonNames: [speciesName], scientificName, taxonId }) => ({
      speciesName,
      scientificName,
      taxonId,
    }),
  );
  return [...tableSpecies, ...collectionSpecies.filter((species) => !findGeneTable(species))];
}
