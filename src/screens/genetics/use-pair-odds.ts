import type { Gene } from '@/domain/genetics/gene';
import { loadGeneticProfile, type GeneticProfile } from '@/domain/genetics/gene-records';
import type { GeneTable } from '@/domain/genetics/gene-table';
import { calculateOdds, type Odds } from '@/domain/genetics/odds';
import { findGeneTable } from '@/domain/genetics/species-tables';
import { getAssumedGenes } from '@/domain/genetics/suggest-genes';
import { useRecordQuery } from '@/hooks/use-record-query';

export interface PairOdds {
  table: GeneTable | null;
  /** The genes of both parents. */
  parentGenes: Gene[];
  odds: Odds;
}

interface AnimalPairOdds extends PairOdds {
  sire: GeneticProfile | null;
  dam: GeneticProfile | null;
}

/** `undefined` while loading. An unknown parent counts as a normal. */
export function usePairOdds(
  sireId: string | null,
  damId: string | null,
): AnimalPairOdds | undefined {
  const { data: sire } = useRecordQuery(loadGeneticProfile, sireId);
  const { data: dam } = useRecordQuery(loadGeneticProfile, damId);
  if (sire === undefined || dam === undefined) return undefined;

  const table = findGeneTable(dam ?? {}) ?? findGeneTable(sire ?? {});
  const sireGenes = sire ? getAssumedGenes(sire) : [];
  const damGenes = dam ? getAssumedGenes(dam) : [];
  const odds = calculateOdds(table, sireGenes, damGenes);
  return { sire, dam, table, parentGenes: [...sireGenes, ...damGenes], odds };
}
