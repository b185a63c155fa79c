import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldMessage } from '@/components/form/field-row';
import { compareByName } from '@/domain/animals/animal-queries';
import { getNameKey } from '@/domain/genetics/gene';
import { describeInheritance } from '@/i18n/describe-genes';

import { GeneCard } from './gene-card';
import { GenePicker } from './gene-picker';
import type { GeneForm } from './use-gene-form';

export function GeneFields({ form }: { form: GeneForm }): ReactNode {
  const { control, table, customGenes, fields } = form;
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'genes' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectedGenes = fields.map(({ definition }) => definition);
  const allGenes = [...selectedGenes, ...customGenes, ...(table?.genes ?? [])];
  const knownGenes = [
    ...new Map(allGenes.map((gene) => [getNameKey(gene.name), gene])).values(),
  ].sort(compareByName);

  return (
    <>
      {fields.length === 0 && <Banner icon="genes" message={t('genetics.editor.empty')} />}
      {fields.map((gene, index) => (
        <GeneCard
          key={gene.id}
          control={control}
          index={index}
          gene={gene}
          caption={describeInheritance(gene.definition, knownGenes)}
          onRemove={() => form.toggleGene(gene.definition)}
        />
      ))}
      <FieldMessage error={errors.genes?.root?.message ?? errors.genes?.message} />
      <Button
        variant="secondary"
        icon="add"
        label={t('genetics.editor.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <GenePicker
          genes={knownGenes}
          selectedNames={knownGenes.filter(form.hasGene).map(({ name }) => name)}
          onToggle={form.toggleGene}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
