import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { loadBreedingOverview, type BreedingOverview } from '@/domain/breeding/breeding-overview';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinCaption } from '@/utils/text';

export function BreedingSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: overview } = useRecordQuery(loadBreedingOverview);

  function describePlans({ openPlanCount: count }: BreedingOverview): string {
    return count > 0 ? t('breeding.plans.open', { count }) : t('breeding.plans.noneOpen');
  }

  function describeClutches({ incubatingCount: count, nextHatch }: BreedingOverview): string {
    if (nextHatch === null) return t('breeding.clutches.noneIncubating');
    return joinCaption(
      t('breeding.clutches.incubatingCount', { count }),
      t('breeding.clutches.nextHatch', { date: formatDate(nextHatch) }),
    );
  }

  return (
    <Section title={t('breeding.title')}>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="breeding" icon="pairing" />}
          title={t('breeding.plans.title')}
          subtitle={overview && describePlans(overview)}
          onPress={() => router.push('/breeding/plans')}
        />
        <ListRow
          leading={<CategoryIcon category="breeding" />}
          title={t('breeding.clutches.title')}
          subtitle={overview && describeClutches(overview)}
          onPress={() => router.push('/clutches')}
        />
        <ListRow
          leading={<CategoryIcon category="breeding" icon="genes" />}
          title={t('genetics.calculator.title')}
          subtitle={t('genetics.calculator.hint')}
          onPress={() => router.push('/genetics')}
        />
      </RowGroup>
    </Section>
  );
}
