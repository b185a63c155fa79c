import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormSheet } from '@/components/form/form-sheet';
import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import { loadGeneticProfile, setGenes, type GeneticProfile } from '@/domain/genetics/gene-records';
import { getAssumedGenes, suggestGenes } from '@/domain/genetics/suggest-genes';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useWrite } from '@/hooks/use-write';
import { joinCaption } from '@/utils/text';

import { GeneFields } from './gene-fields';
import { OutcomePicker } from './outcome-picker';
import { useGeneForm } from './use-gene-form';

export function GenesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadGeneticProfile, id)} Frame={StateSheet}>
      {(animal) => <GenesSheet animal={animal} />}
    </QueryView>
  );
}

function GenesSheet({ animal }: { animal: GeneticProfile }): ReactNode {
  const { id, name, morph, sireId, damId } = animal;
  const { t } = useTranslation();
  const write = useWrite();
  const [isPickingOutcome, setIsPickingOutcome] = useState(false);
  const form = useGeneForm(animal, getAssumedGenes(animal), (genes) =>
    write((writer) => setGenes(writer, id, genes), {
      undoMessage: t('genetics.editor.saved', { name }),
    }),
  );
  const suggestedGenes = suggestGenes(animal, morph, form.customGenes);
  const missingGenes = suggestedGenes.filter((gene) => !form.hasGene(gene));

  return (
    <FormSheet
      form={form}
      title={t('genetics.genes')}
      subtitle={joinCaption(name, morph)}
      leading={<AnimalAvatar animal={animal} />}
      submitLabel={t('genetics.editor.save')}
    >
      {animal.genes === null && suggestedGenes.some(form.hasGene) && (
        <Banner message={t('genetics.editor.suggested')} />
      )}
      <GeneFields form={form} />
      {missingGenes.length > 0 && (
        <Button
          variant="plain"
          label={t('genetics.editor.addSuggested', {
            names: missingGenes.map((gene) => gene.name).join(', '),
          })}
          onPress={() => form.addGenes(missingGenes)}
        />
      )}
      {sireId !== null && damId !== null && (
        <Button
          variant="plain"
          label={t('genetics.editor.pickOutcome')}
          onPress={() => setIsPickingOutcome(true)}
        />
      )}
      {isPickingOutcome && (
        <OutcomePicker
          sireId={sireId}
          damId={damId}
          onSelect={form.replaceGenes}
          onClose={() => setIsPickingOutcome(false)}
        />
      )}
    </FormSheet>
  );
}
