import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryIcon } from '@/components/category-icon';
import { MenuField } from '@/components/form/choice-field';
import { createTextSchema } from '@/components/form/field-schemas';
import { ModalFormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { RowGroup } from '@/components/row-group';
import { groupByLocus, type GeneDefinition } from '@/domain/genetics/gene';
import { isGeneName, type TableGene } from '@/domain/genetics/gene-table';
import { RuleError } from '@/domain/rule-error';
import { useValidatedForm } from '@/hooks/use-validated-form';

import { geneFields } from './gene-form-schema';

const customGeneSchema = z
  .object({
    name: createTextSchema(geneFields.name),
    inheritance: geneFields.inheritance,
    locus: geneFields.locus.nullable(),
  })
  .transform((gene) => ({ ...gene, locus: gene.locus ?? gene.name }));

interface CustomGeneSheetProps {
  knownGenes: TableGene[];
  onCreate(gene: GeneDefinition): void;
  onClose(): void;
}

export function CustomGeneSheet({
  knownGenes,
  onCreate,
  onClose,
}: CustomGeneSheetProps): ReactNode {
  const { t } = useTranslation();

  async function saveGene(gene: GeneDefinition): Promise<void> {
    const duplicate = knownGenes.find((known) => isGeneName(known, gene.name));
    if (duplicate) {
      throw new RuleError('genetics.errors.duplicate', { name: duplicate.name }, 'name');
    }
    onCreate(gene);
  }

  const form = useValidatedForm({
    schema: customGeneSchema,
    defaultValues: { name: '', inheritance: 'recessive', locus: null },
    save: saveGene,
  });
  const { control } = form;
  const inheritance = useWatch({ control, name: 'inheritance' });
  const locusOptions = groupByLocus(knownGenes).map((genes) => ({
    value: genes[0]?.locus ?? null,
    label: genes.map(({ name }) => name).join(', '),
  }));

  return (
    <ModalFormSheet
      form={form}
      title={t('genetics.custom.title')}
      leading={<CategoryIcon category="breeding" icon="genes" />}
      submitLabel={t('genetics.custom.save')}
      onClose={onClose}
    >
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('animals.form.name')}
          placeholder={t('genetics.custom.namePlaceholder')}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
        />
        <MenuField
          control={control}
          name="inheritance"
          label={t('genetics.custom.inheritance')}
          hint={t(`genetics.custom.inheritanceHints.${inheritance}`)}
          options={geneFields.inheritance.options.map((value) => ({
            value,
            label: t(`genetics.inheritance.${value}`),
          }))}
        />
        {locusOptions.length > 0 && (
          <MenuField
            control={control}
            name="locus"
            label={t('genetics.custom.locus')}
            hint={t('genetics.custom.locusHint')}
            options={[{ value: null, label: t('common.form.none') }, ...locusOptions]}
          />
        )}
      </RowGroup>
    </ModalFormSheet>
  );
}
