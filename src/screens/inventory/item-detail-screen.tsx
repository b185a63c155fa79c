import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button } from '@/components/button';
import { MenuButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { ListTitle } from '@/components/list-title';
import { QueryView } from '@/components/query-view';
import { GroupedRow, RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { spacing } from '@/constants/theme';
import { deleteItem } from '@/domain/inventory/inventory-actions';
import { loadStockItem, type StockItem } from '@/domain/inventory/inventory-queries';
import { loadStockHistoryPage } from '@/domain/inventory/stock-history';
import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { usePagedRecordQuery, useRecordQuery } from '@/hooks/use-record-query';

import { HistoryRow } from './history-row';
import { ItemSummary } from './item-summary';

export function ItemDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecordQuery(loadStockItem, id);

  return (
    <>
      <ScreenHeader
        title={query.data?.name ?? ''}
        actions={query.data && <ItemMenu item={query.data} />}
      />
      <QueryView query={query}>{(item) => <ItemDetail item={item} />}</QueryView>
    </>
  );
}

function ItemMenu({ item: { id, name } }: { item: StockItem }): ReactNode {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion();

  function requestDeletion(): void {
    confirmDeletion({
      title: t('inventory.detail.deleteTitle', { name }),
      sentences: [t('inventory.detail.deleteMessage')],
      undoMessage: t('inventory.detail.deleted', { name }),
      action: (writer) => deleteItem(writer, id),
    });
  }

  return (
    <MenuButton
      label={t('common.actions.more')}
      items={[
        {
          label: t('inventory.form.editTitle'),
          icon: 'edit',
          onPress: () => router.push({ pathname: '/inventory/[id]/edit', params: { id } }),
        },
        {
          label: t('inventory.detail.delete'),
          icon: 'delete',
          isDestructive: true,
          onPress: requestDeletion,
        },
      ]}
    />
  );
}

function ItemDetail({ item }: { item: StockItem }): ReactNode {
  const { t } = useTranslation();
  const { data: entries, loadNextPage } = usePagedRecordQuery(loadStockHistoryPage, item.id);

  const emptyHistory = (
    <RowGroup>
      <ListRow
        title={t('inventory.detail.noHistoryTitle')}
        subtitle={t('inventory.detail.noHistoryHint')}
      />
    </RowGroup>
  );
  const buttons = (['use', 'count', 'restock'] as const).map((kind) => (
    <Button
      key={kind}
      variant={kind === 'restock' ? 'primary' : 'secondary'}
      label={t(`inventory.adjustment.kinds.${kind}`)}
      style={[styles.button, kind === 'restock' && styles.mainButton]}
      onPress={() =>
        router.push({ pathname: '/inventory/[id]/adjust', params: { id: item.id, kind } })
      }
    />
  ));

  return (
    <ListScreen
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry, index }) => (
        <GroupedRow isFirst={index === 0} isLast={entry === entries?.at(-1)}>
          <HistoryRow entry={entry} unit={item.unit} />
        </GroupedRow>
      )}
      onEndReached={loadNextPage}
      header={
        <>
          <ItemSummary item={item} />
          <ListTitle title={t('inventory.detail.history')} />
        </>
      }
      ListEmptyComponent={entries && emptyHistory}
      footer={<ButtonRow>{buttons}</ButtonRow>}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
  mainButton: { flexGrow: 3 },
});
