import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { loadGeneticProfile } from '@/domain/genetics/gene-records';
import { findConcerns } from '@/domain/genetics/gene-table';
import { findGeneTable } from '@/domain/genetics/species-tables';
import { getAssumedGenes, getGeneSource } from '@/domain/genetics/suggest-genes';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeGeneParts } from '@/i18n/describe-genes';
import { joinCaption } from '@/utils/text';

export function AnimalGenesSection({ animalId }: { animalId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: animal } = useRecordQuery(loadGeneticProfile, animalId);
  if (!animal) return null;

  const table = findGeneTable(animal);
  const genes = getAssumedGenes(animal);
  const source = getGeneSource(animal);
  const { visual, carried } = describeGeneParts(table, genes);
  const calculatorParams = animal.sex === 'male' ? { sireId: animalId } : { damId: animalId };

  function openEditor(): void {
    router.push({ pathname: '/animals/[id]/genes', params: { id: animalId } });
  }

  return (
    <Section title={t('genetics.genes')}>
      {source === 'none' ? (
        <RowGroup>
          <ListRow
            title={t('genetics.editor.add')}
            titleColor="accent"
            indicator={<Icon name="add" color="accent" />}
            onPress={openEditor}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            leading={<CategoryIcon category="breeding" icon="genes" />}
            title={visual}
            subtitle={joinCaption(carried, source === 'morph' && t('genetics.source.morph'))}
            onPress={openEditor}
          />
          <ListRow
            title={t('genetics.calculator.tryPairing')}
            titleColor="accent"
            onPress={() => router.push({ pathname: '/genetics', params: calculatorParams })}
          />
        </RowGroup>
      )}
      {findConcerns(table, genes).map((concern) => (
        <Banner key={concern} message={t(`genetics.concerns.${concern}.note`)} />
      ))}
    </Section>
  );
}
