import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ItemRow } from '@/components/inventory/item-row';
import { ListScreen } from '@/components/list-screen';
import { QueryView } from '@/components/query-view';
import { GroupedRow } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { SectionHeader } from '@/components/section';
import { spacing } from '@/constants/theme';
import { loadStockItems, type StockItem } from '@/domain/inventory/inventory-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import { ITEM_CATEGORIES } from './use-item-form';

const openItemForm = (): void => router.push('/inventory/new');
const openShoppingList = (): void => router.push('/inventory/shopping-list');

export function InventoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('inventory.title')}
        actions={
          <IconButton
            icon="add"
            variant="primary"
            label={t('inventory.form.newTitle')}
            onPress={openItemForm}
          />
        }
      />
      <QueryView query={useRecordQuery(loadStockItems)}>
        {(items) =>
          items.length > 0 ? (
            <ItemList items={items} />
          ) : (
            <ScrollScreen>
              <EmptyState
                title={t('inventory.empty.title')}
                hint={t('inventory.empty.hint')}
                action={{ label: t('inventory.add'), icon: 'add', onPress: openItemForm }}
                secondaryAction={{
                  label: t('inventory.shopping.title'),
                  onPress: openShoppingList,
                }}
              />
            </ScrollScreen>
          )
        }
      </QueryView>
    </>
  );
}

interface ItemListEntry {
  item: StockItem;
  /** Within the item's category. */
  index: number;
  itemCount: number;
}

function ItemList({ items }: { items: StockItem[] }): ReactNode {
  const { t } = useTranslation();
  const entries = ITEM_CATEGORIES.flatMap((category) =>
    items
      .filter((item) => item.category === category)
      .map((item, index, group): ItemListEntry => ({ item, index, itemCount: group.length })),
  );

  function renderEntry({ item, index, itemCount }: ItemListEntry): ReactElement {
    const isLast = index === itemCount - 1;
    return (
      <View style={isLast && styles.groupEnd}>
        {index === 0 && (
          <SectionHeader title={t(`inventory.categories.${item.category}`)} detail={itemCount} />
        )}
        <GroupedRow isFirst={index === 0} isLast={isLast}>
          <ItemRow item={item} />
        </GroupedRow>
      </View>
    );
  }

  return (
    <ListScreen
      data={entries}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: entry }) => renderEntry(entry)}
      footer={
        <Button
          variant="secondary"
          icon="cart"
          label={t('inventory.shopping.title')}
          onPress={openShoppingList}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ groupEnd: { paddingBottom: spacing.md } });
