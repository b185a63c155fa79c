import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldMessage } from '@/components/form/field-row';
import { compareByName } from '@/domain/animals/animal-queries';
import { getNameKey } from '@/domain/genetics/gene';
import { describeInheritance } from '@/i18n/describe-genes';

import { CustomGeneSheet } from './custom-gene-sheet';
import { GeneCard } from './gene-card';
import { GenePicker } from './gene-picker';
import type { GeneForm } from './use-gene-form';

export function GeneFields({ form }: { form: GeneForm }): ReactNode {
  const { control, table, customGenes, fields } = form;
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: 'genes' });
  const [openSheet, setOpenSheet] = useState<'picker' | 'custom' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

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
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' && (
        <GenePicker
          genes={knownGenes}
          selectedNames={knownGenes.filter(form.hasGene).map(({ name }) => name)}
          onToggle={form.toggleGene}
          onDefine={() => setOpenSheet('custom')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'custom' && (
        <CustomGeneSheet knownGenes={knownGenes} onCreate={form.toggleGene} onClose={closeSheet} />
      )}
    </>
  );
}
