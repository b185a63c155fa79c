import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { loadOffspring } from '@/domain/lineage/pedigree';
import { useRecordQuery } from '@/hooks/use-record-query';

import { OffspringRow } from './offspring-row';

const PREVIEW_COUNT = 3;

export function OffspringSection({ animalId }: { animalId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: offspring = [] } = useRecordQuery(loadOffspring, animalId);
  if (offspring.length === 0) return null;

  return (
    <Section title={t('lineage.offspring.title')} detail={offspring.length}>
      <RowGroup>
        {offspring.slice(0, PREVIEW_COUNT).map((animal) => (
          <OffspringRow key={animal.id} animal={animal} />
        ))}
        {offspring.length > PREVIEW_COUNT && (
          <ListRow
            title={t('lineage.offspring.showAll', { count: offspring.length })}
            titleColor="accent"
            onPress={() =>
              router.push({ pathname: '/animals/[id]/offspring', params: { id: animalId } })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
