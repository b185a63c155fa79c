import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile, CategoryTileGrid } from '@/components/category-tile';
import { Section } from '@/components/section';
import { loadCareSummary } from '@/domain/timeline/care-summary';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';

import { CARE_KINDS } from '../care/care-kinds';
import { BatchRows } from './batch-rows';

export function CareSection(): ReactNode {
  const { t } = useTranslation();
  const { data: summary = null } = useRecordQuery(loadCareSummary, useFormatters().today);
  const count = summary?.todayRecordCount;

  return (
    <Section
      title={t('detail.hub.care')}
      detail={count ? t('detail.hub.loggedToday', { count }) : undefined}
    >
      <CategoryTileGrid>
        {CARE_KINDS.map((kind) => (
          <CategoryTile
            key={kind}
            category={kind}
            label={t(`care.kinds.${kind}`)}
            onPress={() => router.push(`/log/${kind}`)}
          />
        ))}
        <CategoryTile
          category="weight"
          icon="compare"
          label={t('detail.compare.title')}
          onPress={() => router.push('/compare')}
        />
      </CategoryTileGrid>
      <BatchRows summary={summary} />
    </Section>
  );
}
