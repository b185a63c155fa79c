import type { Row } from '@/database/record-types';
import { normalizeSearchText } from '@/utils/text';

/**
 * `probabilityPercent` is the chance of the last copy. One copy at 66 is a possible het; two
 * copies at 33 are one certain copy and a possible second.
 */
export type Gene = NonNullable<Row<'animal'>['genes']>[number];
export type GeneDefinition = Pick<Gene, 'name' | 'locus' | 'inheritance'>;

/** What the trade assumes when a possible het comes without a percentage. */
export const DEFAULT_POSSIBLE_PERCENT = 50;

/** Two alleles, and a margin for percentages that were rounded to two decimals. */
const MAX_LOCUS_COPIES = 2.001;

export function createGene(
  { name, locus, inheritance }: GeneDefinition,
  copyCount: number,
  probabilityPercent = 100,
): Gene {
  return { name, locus, inheritance, copyCount, probabilityPercent };
}

export function getVisualCopyCount({ inheritance }: GeneDefinition): number {
  return inheritance === 'recessive' ? 2 : 1;
}

export function getExpectedCopyCount(gene: Gene): number {
  return gene.copyCount - 1 + gene.probabilityPercent / 100;
}

export function getCertainCopyCount(gene: Gene): number {
  return Math.floor(getExpectedCopyCount(gene));
}

/** Gene and locus names match without regard to case, accents or surrounding spaces. */
export function getNameKey(name: string): string {
  return normalizeSearchText(name.trim());
}

export function groupByLocus<Item extends GeneDefinition>(genes: readonly Item[]): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const gene of genes) {
    const key = getNameKey(gene.locus);
    groups.set(key, [...(groups.get(key) ?? []), gene]);
  }
  return [...groups.values()];
}

/** The genes of the first locus that would need more than two alleles, or `null`. */
export function findAlleleConflict(genes: readonly Gene[]): Gene[] | null {
  const conflict = groupByLocus(genes).find(
    (group) => group.reduce((sum, gene) => sum + getExpectedCopyCount(gene), 0) > MAX_LOCUS_COPIES,
  );
  return conflict ?? null;
}
