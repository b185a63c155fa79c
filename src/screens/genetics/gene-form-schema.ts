import { t } from 'i18next';
import { z } from 'zod';

import { createNumberSchema } from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import {
  createGene,
  DEFAULT_POSSIBLE_PERCENT,
  findAlleleConflict,
  type Gene,
  type GeneDefinition,
} from '@/domain/genetics/gene';
import { getCopyCount, getZygosity, hasPercent, type Zygosity } from '@/domain/genetics/zygosity';
import type { Formatters } from '@/i18n/formatters';

const genesSchema = recordSchemas.animal.shape.genes.unwrap().unwrap();
export const geneFields = genesSchema.element.shape;

export interface GeneValues {
  definition: GeneDefinition;
  zygosity: Zygosity;
  percent: string;
}

export interface GeneFormValues {
  genes: GeneValues[];
}

export function createGeneFormSchema(formatters: Formatters): z.ZodType<Gene[], GeneFormValues> {
  const geneSchema = z
    .custom<GeneValues>()
    // A hidden percentage must not fail the form.
    .transform((values) => (hasPercent(values.zygosity) ? values : { ...values, percent: '100' }))
    .pipe(
      z.object({
        definition: z.custom<GeneDefinition>(),
        zygosity: z.custom<Zygosity>(),
        percent: createNumberSchema(geneFields.probabilityPercent, formatters),
      }),
    )
    .transform(({ definition, zygosity, percent }) =>
      createGene(definition, getCopyCount(definition, zygosity), percent),
    );

  return z
    .object({ genes: z.array(geneSchema).pipe(genesSchema) })
    .transform(({ genes }, context) => {
      const conflict = findAlleleConflict(genes) ?? [];
      const lastGene = conflict.at(-1);
      if (lastGene) {
        const names = conflict.map(({ name }) => name).join(', ');
        context.addIssue({
          code: 'custom',
          path: ['genes', genes.indexOf(lastGene), 'zygosity'],
          message: t('genetics.errors.alleleConflict', { names }),
        });
      }
      return genes;
    });
}

export function toGeneValues(gene: Gene, { formatNumberInput }: Formatters): GeneValues {
  const { name, locus, inheritance, probabilityPercent } = gene;
  const zygosity = getZygosity(gene);
  return {
    definition: { name, locus, inheritance },
    zygosity,
    percent: formatNumberInput(
      hasPercent(zygosity) ? probabilityPercent : DEFAULT_POSSIBLE_PERCENT,
    ),
  };
}
