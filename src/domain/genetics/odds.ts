import { createGene, findAlleleConflict, getNameKey, groupByLocus, type Gene } from './gene';
import { findConcerns, type GeneTable, type WelfareConcern } from './gene-table';
import { calculateLocusOutcomes, type LocusOutcome } from './locus-odds';

/** Enough for nine incomplete dominant genes in both parents, or fourteen in one. */
export const MAX_OUTCOME_COUNT = 20_000;

export interface Outcome {
  /** The chance for one egg. */
  probability: number;
  isViable: boolean;
  /** An outcome that is not viable has only the locus that makes it so. */
  loci: LocusOutcome[];
}

export type Odds =
  /** `outcomes` has the most likely first, and those that are not viable last. */
  | { kind: 'outcomes'; outcomes: Outcome[]; concerns: WelfareConcern[] }
  | { kind: 'tooManyOutcomes' }
  | { kind: 'alleleConflict'; genes: Gene[] };

/** Loci are inherited independently, and the genes of one locus exclude each other. */
export function calculateOdds(
  table: GeneTable | null,
  sireGenes: readonly Gene[],
  damGenes: readonly Gene[],
): Odds {
  // A keeper may have defined one gene differently on each parent. The first definition counts.
  const definitions = new Map<string, Gene>();
  function unifyGene(gene: Gene): Gene {
    const definition = definitions.get(getNameKey(gene.name)) ?? gene;
    definitions.set(getNameKey(gene.name), definition);
    return createGene(definition, gene.copyCount, gene.probabilityPercent);
  }
  const sire = sireGenes.map(unifyGene);
  const dam = damGenes.map(unifyGene);
  const conflict = findAlleleConflict(sire) ?? findAlleleConflict(dam);
  if (conflict) return { kind: 'alleleConflict', genes: conflict };

  const loci = groupByLocus([...definitions.values()]).map((alleles) => {
    const isAtLocus = (gene: Gene): boolean => alleles.some(({ name }) => name === gene.name);
    return calculateLocusOutcomes(alleles, sire.filter(isAtLocus), dam.filter(isAtLocus), table);
  });
  const viableLoci = loci.map((locus) => locus.filter(({ isViable }) => isViable));
  const outcomeCount = viableLoci.reduce((product, locus) => product * locus.length, 1);
  if (outcomeCount > MAX_OUTCOME_COUNT) return { kind: 'tooManyOutcomes' };

  const nonViableOutcomes = loci
    .flat()
    .filter(({ isViable }) => !isViable)
    .map((locus) => ({ probability: locus.probability, isViable: false, loci: [locus] }));
  const viableOutcomes = outcomeCount === 0 ? [] : combineLoci(viableLoci);
  const concerns = viableLoci.flat().flatMap(({ genes }) => findConcerns(table, genes));
  return {
    kind: 'outcomes',
    outcomes: viableOutcomes.concat(nonViableOutcomes),
    concerns: [...new Set(concerns)],
  };
}

function combineLoci(loci: LocusOutcome[][]): Outcome[] {
  let outcomes: Outcome[] = [{ probability: 1, isViable: true, loci: [] }];
  for (const locusOutcomes of loci) {
    const extended: Outcome[] = [];
    for (const outcome of outcomes) {
      for (const locus of locusOutcomes) {
        const probability = outcome.probability * locus.probability;
        extended.push({ probability, isViable: true, loci: [...outcome.loci, locus] });
      }
    }
    outcomes = extended;
  }
  return outcomes.sort((left, right) => right.probability - left.probability);
}

/** What a keeper can record for a hatchling of this outcome. */
export function getOutcomeGenes(outcome: Outcome): Gene[] {
  return outcome.loci.flatMap((locus) => locus.genes);
}

/**
 * The chance of at least one such egg among `eggCount`. A possible het carries its gene for the
 * whole clutch or not at all, so eggs are independent only within each scenario.
 */
export function getClutchProbability(outcome: Outcome, eggCount: number): number {
  // Keyed by the chance for one egg. These are products of quarters, so few are distinct.
  let weights = new Map([[1, 1]]);
  for (const { scenarios } of outcome.loci) {
    const nextWeights = new Map<number, number>();
    for (const [eggProbability, weight] of weights) {
      for (const scenario of scenarios) {
        const key = eggProbability * scenario.eggProbability;
        nextWeights.set(key, (nextWeights.get(key) ?? 0) + weight * scenario.probability);
      }
    }
    weights = nextWeights;
  }
  return [...weights].reduce(
    (sum, [eggProbability, weight]) => sum + weight * (1 - (1 - eggProbability) ** eggCount),
    0,
  );
}
