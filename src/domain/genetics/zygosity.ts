import { getVisualCopyCount, type Gene, type GeneDefinition } from './gene';

/** How a keeper states the copies of a gene. */
export type Zygosity = 'visual' | 'twoCopies' | 'het' | 'possibleHet' | 'possible' | 'possibleTwo';

const ZYGOSITIES: Record<Gene['inheritance'], Zygosity[]> = {
  recessive: ['visual', 'het', 'possibleHet'],
  incomplete_dominant: ['visual', 'twoCopies', 'possible'],
  dominant: ['visual', 'twoCopies', 'possible', 'possibleTwo'],
};

/** Includes `current`, which an outcome or an import may have set to an unusual value. */
export function listZygosities({ inheritance }: GeneDefinition, current: Zygosity): Zygosity[] {
  return [...new Set([...ZYGOSITIES[inheritance], current])];
}

export function getZygosity(gene: Gene): Zygosity {
  const isRecessive = gene.inheritance === 'recessive';
  if (gene.probabilityPercent < 100) {
    if (gene.copyCount === 2) return 'possibleTwo';
    return isRecessive ? 'possibleHet' : 'possible';
  }
  if (gene.copyCount === getVisualCopyCount(gene)) return 'visual';
  return isRecessive ? 'het' : 'twoCopies';
}

export function getCopyCount(definition: GeneDefinition, zygosity: Zygosity): number {
  if (zygosity === 'visual') return getVisualCopyCount(definition);
  return zygosity === 'twoCopies' || zygosity === 'possibleTwo' ? 2 : 1;
}

export function hasPercent(zygosity: Zygosity): boolean {
  return zygosity === 'possibleHet' || zygosity === 'possible' || zygosity === 'possibleTwo';
}
