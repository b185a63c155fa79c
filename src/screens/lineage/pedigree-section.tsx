import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { countGenerations, loadPedigree } from '@/domain/lineage/pedigree';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { describeProbability } from '@/i18n/describe-genes';

import { PedigreeChart } from './pedigree-chart';

export function PedigreeSection({ animal }: { animal: { id: string; name: string } }): ReactNode {
  const { id, name } = animal;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: pedigree } = useRecordQuery(loadPedigree, id);
  if (!pedigree) return null;

  const hasParents = countGenerations(pedigree) > 0;
  const percent = describeProbability(pedigree.coefficient, formatters);

  return (
    <Section
      title={t('lineage.pedigree')}
      detail={pedigree.coefficient > 0 ? t('lineage.inbreeding', { percent }) : undefined}
    >
      {pedigree.hasLoop && <Banner tone="warning" message={t('lineage.loop', { name })} />}
      {hasParents && <PedigreeChart parents={pedigree} childName={name} />}
      <RowGroup>
        <ListRow
          title={t(hasParents || pedigree.hasLoop ? 'lineage.parents.edit' : 'lineage.parents.add')}
          titleColor="accent"
          indicator={<Icon name={hasParents ? 'edit' : 'add'} color="accent" />}
          onPress={() => router.push({ pathname: '/animals/[id]/parents', params: { id } })}
        />
      </RowGroup>
    </Section>
  );
}
