import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import type { ListControls } from '@/components/list-detail';
import { ListScreen } from '@/components/list-screen';
import { QueryView } from '@/components/query-view';
import { GroupedRow } from '@/components/row-group';
import { SectionHeader } from '@/components/section';
import { spacing } from '@/constants/theme';
import { EMPTY_SALE_FILTER, loadSalePage } from '@/domain/sales/sale-list';
import type { Sale } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { usePagedRecordQuery } from '@/hooks/use-record-query';

import { SaleFilterBar } from './sale-filter-bar';
import { SaleRow } from './sale-row';
import { TotalsCards } from './totals-cards';

const getMonth = (sale: Sale | undefined): string | undefined => sale?.soldOn.slice(0, 7);

export function SaleList({ openId, onOpen }: ListControls): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [filter, setFilter] = useState(EMPTY_SALE_FILTER);
  const query = usePagedRecordQuery(loadSalePage, filter);
  // Totals cover the whole period, so they would contradict a narrower list.
  const hasTotals = filter.query === '' && filter.status === null;

  function renderSale(sale: Sale, index: number): ReactElement {
    const isFirst = getMonth(query.data?.[index - 1]) !== getMonth(sale);
    const isLast = getMonth(query.data?.[index + 1]) !== getMonth(sale);
    return (
      <View style={isLast && styles.monthEnd}>
        {isFirst && <SectionHeader title={formatMonth(sale.soldOn)} />}
        <GroupedRow isFirst={isFirst} isLast={isLast}>
          <SaleRow sale={sale} isOpen={sale.id === openId} onPress={() => onOpen(sale.id)} />
        </GroupedRow>
      </View>
    );
  }

  return (
    <QueryView query={query}>
      {(sales) => (
        <ListScreen
          data={sales}
          keyExtractor={(sale) => sale.id}
          renderItem={({ item, index }) => renderSale(item, index)}
          keyboardDismissMode="on-drag"
          onEndReached={query.loadNextPage}
          header={
            <>
              <SaleFilterBar filter={filter} onChange={setFilter} />
              {hasTotals && <TotalsCards firstDay={filter.firstDay} lastDay={filter.lastDay} />}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('common.search.noMatchesTitle')}
              hint={t('sales.list.noMatchesHint')}
              action={{
                label: t('sales.list.showAll'),
                onPress: () => setFilter(EMPTY_SALE_FILTER),
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ monthEnd: { paddingBottom: spacing.md } });
