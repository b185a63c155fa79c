import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { createNumberSchema } from '@/components/form/field-schemas';
import { loadCollectionSpecies, type Species } from '@/domain/animals/animal-queries';
import { MAX_EGG_COUNT } from '@/domain/breeding/egg-states';
import type { Gene } from '@/domain/genetics/gene';
import { loadGeneticProfile, type GeneticProfile } from '@/domain/genetics/gene-records';
import { getTypicalEggCount, type GeneTable } from '@/domain/genetics/gene-table';
import { calculateOdds } from '@/domain/genetics/odds';
import { findGeneTable, listCalculatorSpecies } from '@/domain/genetics/species-tables';
import { getAssumedGenes } from '@/domain/genetics/suggest-genes';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import type { PairOdds } from './use-pair-odds';

const eggCountSchema = z.int().min(1).max(MAX_EGG_COUNT);

export interface CalculatorParent {
  animal: GeneticProfile | null;
  genes: Gene[];
  /** The genes were entered here, and are not those of `animal`. */
  isEdited: boolean;
  selectAnimal(animalId: string | null): void;
  editGenes(genes: Gene[]): void;
}

export interface Calculator extends PairOdds {
  sire: CalculatorParent;
  dam: CalculatorParent;
  species: Species;
  speciesOptions: Species[];
  eggCountText: string;
  /** `null` while `eggCountText` is not a valid count. */
  eggCount: number | null;
  selectSpecies(species: Species): void;
  setEggCountText(text: string): void;
}

interface ParentState {
  animalId: string | null;
  /** Edited genes apply only while the calculator uses the table that they came from. */
  edit?: { table: GeneTable | null; genes: Gene[] };
}

const UNKNOWN_SPECIES: Species = { speciesName: '', scientificName: null, taxonId: null };

/** The optional params `sireId`, `damId` and `eggCount` give the initial values. */
export function useCalculator(): Calculator {
  const params = useLocalSearchParams<{ sireId?: string; damId?: string; eggCount?: string }>();
  const formatters = useFormatters();
  const [sireState, setSireState] = useState<ParentState>({ animalId: params.sireId ?? null });
  const [damState, setDamState] = useState<ParentState>({ animalId: params.damId ?? null });
  const [selectedSpecies, selectSpecies] = useState<Species>();
  const [typedEggCount, setEggCountText] = useState(params.eggCount);
  const { data: sireAnimal = null } = useRecordQuery(loadGeneticProfile, sireState.animalId);
  const { data: damAnimal = null } = useRecordQuery(loadGeneticProfile, damState.animalId);
  const { data: collectionSpecies = [] } = useRecordQuery(loadCollectionSpecies);

  const speciesOptions = listCalculatorSpecies(collectionSpecies);
  const species =
    damAnimal ?? sireAnimal ?? selectedSpecies ?? speciesOptions[0] ?? UNKNOWN_SPECIES;
  const table = findGeneTable(species) ?? findGeneTable(sireAnimal ?? {});
  const sireGenes = getParentGenes(sireState, sireAnimal, table);
  const damGenes = getParentGenes(damState, damAnimal, table);
  const odds = calculateOdds(table, sireGenes, damGenes);
  const eggCountText = typedEggCount ?? String(getTypicalEggCount(table));

  function createParent(
    state: ParentState,
    setState: (nextState: ParentState) => void,
    parent: Pick<CalculatorParent, 'animal' | 'genes'>,
  ): CalculatorParent {
    return {
      ...parent,
      isEdited: state.edit?.table === table,
      selectAnimal: (animalId) => setState({ animalId }),
      editGenes: (genes) => setState({ ...state, edit: { table, genes } }),
    };
  }

  return {
    sire: createParent(sireState, setSireState, { animal: sireAnimal, genes: sireGenes }),
    dam: createParent(damState, setDamState, { animal: damAnimal, genes: damGenes }),
    species,
    speciesOptions,
    table,
    parentGenes: [...sireGenes, ...damGenes],
    odds,
    eggCountText,
    eggCount: createNumberSchema(eggCountSchema, formatters).safeParse(eggCountText).data ?? null,
    selectSpecies,
    setEggCountText,
  };
}

function getParentGenes(
  { edit }: ParentState,
  animal: GeneticProfile | null,
  table: GeneTable | null,
): Gene[] {
  if (edit?.table === table) return edit.genes;
  return animal ? getAssumedGenes(animal) : [];
}
