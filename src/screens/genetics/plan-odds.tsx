import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { countViableEggs, type EggCounts } from '@/domain/breeding/egg-states';
import type { GeneticProfile } from '@/domain/genetics/gene-records';
import { getTypicalEggCount } from '@/domain/genetics/gene-table';
import { findGeneTable } from '@/domain/genetics/species-tables';
import { getAssumedGenes, getGeneSource } from '@/domain/genetics/suggest-genes';
import { describeGenes } from '@/i18n/describe-genes';
import { joinCaption } from '@/utils/text';

import { OddsNotes } from './odds-notes';
import { OutcomeRow } from './outcome-row';
import { usePairOdds } from './use-pair-odds';

const PREVIEW_COUNT = 6;

interface PlanOddsProps {
  sireId: string;
  damId: string;
  /** Of the pair's latest clutch. Without good eggs, the species' usual number applies. */
  eggCounts?: EggCounts;
}

/** The likeliest outcomes of a pair, and the genes that they rest on. */
export function PlanOdds({ sireId, damId, eggCounts }: PlanOddsProps): ReactNode {
  const { t } = useTranslation();
  const pair = usePairOdds(sireId, damId);
  if (!pair?.sire || !pair.dam) return null;

  const { table, odds, parentGenes } = pair;
  const hasGenes = parentGenes.length > 0;
  const outcomes = hasGenes && odds.kind === 'outcomes' ? odds.outcomes : [];
  const goodEggCount = eggCounts && countViableEggs(eggCounts) + eggCounts.hatched;
  const eggCount = goodEggCount || getTypicalEggCount(table);
  const hasMore = outcomes.length > PREVIEW_COUNT;

  return (
    <Section
      title={t('genetics.odds.title')}
      detail={outcomes.length > 0 ? t('genetics.odds.eachEgg') : undefined}
      footer={t(hasGenes ? 'genetics.odds.disclaimer' : 'genetics.odds.noGenes')}
    >
      <OddsNotes {...pair} />
      {outcomes.length > 0 && (
        <RowGroup>
          {outcomes.slice(0, PREVIEW_COUNT).map((outcome, index) => (
            <OutcomeRow key={index} table={table} outcome={outcome} eggCount={eggCount} />
          ))}
          <ListRow
            title={
              hasMore
                ? t('genetics.odds.showAll', { count: outcomes.length })
                : t('genetics.odds.openCalculator')
            }
            titleColor="accent"
            onPress={() =>
              router.push({ pathname: '/genetics', params: { sireId, damId, eggCount } })
            }
          />
        </RowGroup>
      )}
      <RowGroup>
        <ParentGenesRow animal={pair.dam} />
        <ParentGenesRow animal={pair.sire} />
      </RowGroup>
    </Section>
  );
}

function ParentGenesRow({ animal }: { animal: GeneticProfile }): ReactNode {
  const { t } = useTranslation();
  const source = getGeneSource(animal);
  return (
    <ListRow
      leading={<AnimalAvatar animal={animal} />}
      title={t('genetics.genesOf', { name: animal.name })}
      subtitle={joinCaption(
        source !== 'none' && describeGenes(findGeneTable(animal), getAssumedGenes(animal)),
        source !== 'recorded' && t(`genetics.source.${source}`),
      )}
      onPress={() => router.push({ pathname: '/animals/[id]/genes', params: { id: animal.id } })}
    />
  );
}
