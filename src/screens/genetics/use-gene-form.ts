import { useFieldArray } from 'react-hook-form';

import type { Species } from '@/domain/animals/animal-queries';
import {
  createGene,
  getNameKey,
  getVisualCopyCount,
  type Gene,
  type GeneDefinition,
} from '@/domain/genetics/gene';
import { loadCustomGenes } from '@/domain/genetics/gene-records';
import type { GeneTable } from '@/domain/genetics/gene-table';
import { findGeneTable } from '@/domain/genetics/species-tables';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';

import {
  createGeneFormSchema,
  toGeneValues,
  type GeneFormValues,
  type GeneValues,
} from './gene-form-schema';

export interface GeneForm extends ValidatedForm<GeneFormValues, Gene[]> {
  table: GeneTable | null;
  /** What the keeper has defined on other animals of the species. */
  customGenes: GeneDefinition[];
  fields: (GeneValues & { id: string })[];
  hasGene(definition: GeneDefinition): boolean;
  /** Adds the gene as visual, or removes it. */
  toggleGene(definition: GeneDefinition): void;
  addGenes(genes: Gene[]): void;
  replaceGenes(genes: Gene[]): void;
}

export function useGeneForm(
  { speciesName, scientificName, taxonId }: Species,
  initialGenes: Gene[],
  save: (genes: Gene[]) => Promise<unknown>,
): GeneForm {
  const formatters = useFormatters();
  const species = { speciesName, scientificName, taxonId };
  const { data: customGenes = [] } = useRecordQuery(loadCustomGenes, species);
  const toValues = (genes: Gene[]): GeneValues[] =>
    genes.map((gene) => toGeneValues(gene, formatters));

  const form = useValidatedForm({
    schema: createGeneFormSchema(formatters),
    defaultValues: { genes: toValues(initialGenes) },
    save,
  });
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'genes',
  });

  function findIndex({ name }: GeneDefinition): number {
    return fields.findIndex(({ definition }) => getNameKey(definition.name) === getNameKey(name));
  }

  function addGenes(genes: Gene[]): void {
    append(toValues(genes), { shouldFocus: false });
  }

  function toggleGene(definition: GeneDefinition): void {
    const index = findIndex(definition);
    if (index >= 0) remove(index);
    else addGenes([createGene(definition, getVisualCopyCount(definition))]);
  }

  return {
    ...form,
    table: findGeneTable(species),
    customGenes,
    fields,
    hasGene: (definition) => findIndex(definition) >= 0,
    toggleGene,
    addGenes,
    replaceGenes: (genes) => replace(toValues(genes)),
  };
}
