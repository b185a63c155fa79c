import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { ALL_TIME } from '@/domain/sales/sale-period';
import { loadSaleTotals } from '@/domain/sales/sale-totals';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { useRecordQuery } from '@/hooks/use-record-query';

import { BadgeColumn } from './badge-column';

export function SalesSection(): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { formatMoney } = useFormatters();
  const { data: allTotals = [] } = useRecordQuery(loadSaleTotals, ALL_TIME);
  const count = allTotals.reduce((sum, { saleCount }) => sum + saleCount, 0);

  const badges = allTotals
    .filter(({ outstanding }) => outstanding.gt(0))
    .map(({ currency, outstanding }) => (
      <Badge
        key={currency}
        tone="warning"
        label={t('sales.toGo', { amount: formatMoney(outstanding, currency) })}
      />
    ));

  return (
    <Section title={t('sales.hub.title')}>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="sales" />}
          title={t('sales.title')}
          subtitle={count > 0 && t('sales.hub.saleCount', { count })}
          detail={<BadgeColumn>{badges}</BadgeColumn>}
          isStacked={isNarrowWindow}
          onPress={() => router.push('/sales')}
        />
        <ListRow
          leading={<CategoryIcon category="sales" icon="add" />}
          title={t('sales.form.newTitle')}
          onPress={() => router.push('/sales/new')}
        />
      </RowGroup>
    </Section>
  );
}
