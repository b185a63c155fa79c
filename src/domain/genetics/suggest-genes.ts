import type { Species } from '../animals/animal-queries';
import {
  createGene,
  findAlleleConflict,
  getExpectedCopyCount,
  type Gene,
  type GeneDefinition,
} from './gene';
import { findTableGene, type GeneTable } from './gene-table';
import { parseMorphText } from './morph-text';
import { findGeneTable } from './species-tables';

/**
 * The genes that a morph text names, always a valid set: a gene named twice keeps its stronger
 * claim, and an allele that its locus has no room for is left out. Unknown words are ignored.
 */
export function suggestGenes(
  species: Partial<Species>,
  morphText: string | null,
  customGenes: readonly GeneDefinition[] = [],
): Gene[] {
  const table = findGeneTable(species);
  const claims = mergeClaims(parseMorphText(morphText ?? '', table, customGenes));

  const genes: Gene[] = [];
  for (const claim of claims) {
    const gene = resolveSharedLocus(claim, claims, table);
    if (!findAlleleConflict([...genes, gene])) genes.push(gene);
  }
  return genes;
}

type GeneFields = Partial<Species> & { genes: Gene[] | null; morph: string | null };

/** The recorded genes, or those that the morph text suggests while none were ever recorded. */
export function getAssumedGenes(animal: GeneFields): Gene[] {
  return animal.genes ?? suggestGenes(animal, animal.morph);
}

/** Where the result of `getAssumedGenes` comes from. */
export function getGeneSource(animal: GeneFields): 'recorded' | 'morph' | 'none' {
  if (animal.genes) return 'recorded';
  return getAssumedGenes(animal).length > 0 ? 'morph' : 'none';
}

function mergeClaims(claims: Gene[]): Gene[] {
  const claimsByName = new Map<string, Gene>();
  for (const claim of claims) {
    const previous = claimsByName.get(claim.name);
    if (!previous || getExpectedCopyCount(claim) > getExpectedCopyCount(previous)) {
      claimsByName.set(claim.name, claim);
    }
  }
  return [...claimsByName.values()];
}

/** "Albino Candy" and "Motley het Stripe" both mean one copy of each allele. */
function resolveSharedLocus(claim: Gene, claims: Gene[], table: GeneTable | null): Gene {
  if (claim.inheritance !== 'recessive' || claim.copyCount === 1) return claim;
  const partner = claims.find(
    (other) => other !== claim && other.locus === claim.locus && other.inheritance === 'recessive',
  );
  if (!partner) return claim;
  if (partner.copyCount === 2) return createGene(claim, 1);
  if (findTableGene(table, claim.name)?.maskedName !== partner.name) return claim;
  return partner.probabilityPercent === 100
    ? createGene(claim, 1)
    : createGene(claim, 2, 100 - partner.probabilityPercent);
}
