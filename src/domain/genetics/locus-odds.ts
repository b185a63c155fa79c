import { createGene, getExpectedCopyCount, type Gene } from './gene';
import { findTableGene, meetsCondition, type GeneTable } from './gene-table';

/** `null` is the wild type. Both parents use the same `name` for one allele. */
type Allele = Gene | null;

interface Genotype {
  alleles: [Allele, Allele];
  probability: number;
}

/** The chance for one egg if the parents' possible genes turn out one way, and that way's chance. */
export interface Scenario {
  eggProbability: number;
  probability: number;
}

/** The offspring that look alike at one locus. What cannot be seen is a possible gene. */
export interface LocusOutcome {
  genes: Gene[];
  probability: number;
  isViable: boolean;
  /** Without the scenarios in which this outcome cannot occur. */
  scenarios: Scenario[];
}

/** Hundredths of a percent. Integers keep the interval bounds exact. */
const UNITS_PER_COPY = 10_000;

/**
 * The genotypes that a parent may have. Its genes cover consecutive intervals of [0, 2), each as
 * long as its expected copies, and a genotype is the alleles at `offset` and `offset + 1`. Every
 * gene thus keeps its stated chance, and possible hets of one locus exclude each other if they can.
 */
function listGenotypes(genes: readonly Gene[]): Genotype[] {
  let end = 0;
  const intervals = genes.map((gene) => {
    end += Math.round(getExpectedCopyCount(gene) * UNITS_PER_COPY);
    return { gene, end };
  });
  const getAllele = (offset: number): Allele =>
    intervals.find((interval) => offset < interval.end)?.gene ?? null;

  const bounds = new Set([0, ...intervals.map((interval) => interval.end % UNITS_PER_COPY)]);
  const offsets = [...bounds].sort((left, right) => left - right);
  return offsets.map((offset, index) => ({
    alleles: [getAllele(offset), getAllele(offset + UNITS_PER_COPY)],
    probability: ((offsets[index + 1] ?? UNITS_PER_COPY) - offset) / UNITS_PER_COPY,
  }));
}

/** The names of the alleles that show. Equal lists cannot be told apart. */
function getVisibleNames(alleles: Gene[], table: GeneTable | null): string[] {
  const [first, second] = alleles;
  if (first && second) {
    if (first.inheritance === 'recessive' && second.inheritance === 'recessive') {
      const masking = alleles.find((allele) => {
        const maskedName = findTableGene(table, allele.name)?.maskedName;
        return first.name === maskedName || second.name === maskedName;
      });
      return alleles.map((allele) => (masking ?? allele).name);
    }
    if (first.name === second.name && first.inheritance === 'dominant') return [first.name];
  }
  return alleles.filter((allele) => allele.inheritance !== 'recessive').map(({ name }) => name);
}

interface Phenotype {
  probability: number;
  /** By allele name: its copies in each genotype, weighted by that genotype's probability. */
  weightedCopies: Map<string, number>;
  /** By the index of the parents' genotype pair. */
  scenarios: Map<number, Scenario>;
}

/** `alleles` has each gene of the locus once. `sireGenes` and `damGenes` are of that locus only. */
export function calculateLocusOutcomes(
  alleles: readonly Gene[],
  sireGenes: readonly Gene[],
  damGenes: readonly Gene[],
  table: GeneTable | null,
): LocusOutcome[] {
  const damGenotypes = listGenotypes(damGenes);
  const pairs = listGenotypes(sireGenes).flatMap((sire) =>
    damGenotypes.map((dam) => ({ sire, dam, probability: sire.probability * dam.probability })),
  );
  const phenotypes = new Map<string, Phenotype>();

  pairs.forEach(({ sire, dam, probability }, pairIndex) => {
    const punnettSquare = sire.alleles.flatMap((fromSire) =>
      dam.alleles.map((fromDam) => [fromSire, fromDam].filter((allele) => allele !== null)),
    );
    for (const inherited of punnettSquare) {
      const key = JSON.stringify(getVisibleNames(inherited, table).sort());
      const phenotype = phenotypes.get(key) ?? createPhenotype();
      phenotypes.set(key, phenotype);

      const { weightedCopies, scenarios } = phenotype;
      phenotype.probability += probability / 4;
      for (const { name } of inherited) {
        weightedCopies.set(name, (weightedCopies.get(name) ?? 0) + probability / 4);
      }
      const eggProbability = (scenarios.get(pairIndex)?.eggProbability ?? 0) + 1 / 4;
      scenarios.set(pairIndex, { eggProbability, probability });
    }
  });

  return [...phenotypes.values()].map(({ probability, weightedCopies, scenarios }) => {
    const genes = alleles.flatMap((allele) =>
      toGenes(allele, (weightedCopies.get(allele.name) ?? 0) / probability),
    );
    const isViable = !meetsCondition(genes, table?.nonViable);
    return { genes, probability, isViable, scenarios: [...scenarios.values()] };
  });
}

function createPhenotype(): Phenotype {
  return { probability: 0, weightedCopies: new Map(), scenarios: new Map() };
}

function toGenes(allele: Gene, expectedCopyCount: number): Gene[] {
  const units = Math.round(expectedCopyCount * UNITS_PER_COPY);
  const copyCount = Math.ceil(units / UNITS_PER_COPY);
  const lastCopyUnits = units - (copyCount - 1) * UNITS_PER_COPY;
  return copyCount === 0 ? [] : [createGene(allele, copyCount, lastCopyUnits / 100)];
}
