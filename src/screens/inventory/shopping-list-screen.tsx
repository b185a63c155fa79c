import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ItemIcon, ItemRow, openItem } from '@/components/inventory/item-row';
import { describeStock, formatQuantity } from '@/components/inventory/stock-text';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import {
  loadShoppingList,
  type FoodForecast,
  type ShoppingList,
} from '@/domain/inventory/food-forecast';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useServices } from '@/hooks/use-services';
import { showToast } from '@/state/toast';
import { joinCaption } from '@/utils/text';

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('inventory.shopping.title')} />
      <QueryView query={useRecordQuery(loadShoppingList, useFormatters().today)}>
        {(list) => <ShoppingListView list={list} />}
      </QueryView>
    </>
  );
}

function ShoppingListView({ list }: { list: ShoppingList }): ReactNode {
  const { foods, supplies, unknownFoodCount } = list;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { sharing } = useServices();
  const shortFoods = foods.filter((food) => food.purchaseQuantity > 0);
  const coveredFoods = foods.filter((food) => food.purchaseQuantity === 0);

  const lines = [
    ...shortFoods.map(({ name, item, purchaseQuantity }) =>
      t('inventory.shopping.line', {
        name,
        quantity: formatQuantity(purchaseQuantity, item?.unit ?? '', formatters),
      }),
    ),
    ...supplies.map(({ name }) => name),
  ];

  function shareList(): void {
    sharing
      .shareText(lines.join('\n'), t('inventory.shopping.title'))
      .catch(() => showToast({ message: t('inventory.shopping.shareFailed'), isError: true }));
  }

  return (
    <ScrollScreen
      footer={
        lines.length > 0 && (
          <Button icon="share" label={t('inventory.shopping.share')} onPress={shareList} />
        )
      }
    >
      {unknownFoodCount > 0 && (
        <Banner message={t('inventory.shopping.unknownFood', { count: unknownFoodCount })} />
      )}
      {foods.length === 0 && supplies.length > 0 && (
        <Banner message={t('inventory.shopping.emptyHint')} />
      )}
      {foods.length > 0 && shortFoods.length === 0 && (
        <Banner tone="accent" message={t('inventory.shopping.allCovered')} />
      )}
      {shortFoods.length > 0 && (
        <Section title={t('inventory.shopping.toBuy')} footer={t('inventory.shopping.basis')}>
          <FoodRows foods={shortFoods} />
        </Section>
      )}
      {supplies.length > 0 && (
        <Section title={t('inventory.shopping.supplies')}>
          <RowGroup>
            {supplies.map((item) => (
              <ItemRow key={item.id} item={item} isAlert />
            ))}
          </RowGroup>
        </Section>
      )}
      {coveredFoods.length > 0 && (
        <Section title={t('inventory.shopping.covered')}>
          <FoodRows foods={coveredFoods} />
        </Section>
      )}
      {foods.length === 0 && supplies.length === 0 && (
        <EmptyState
          icon="cart"
          title={t('inventory.shopping.emptyTitle')}
          hint={t('inventory.shopping.emptyHint')}
          action={{
            label: t('inventory.shopping.addSchedule'),
            icon: 'add',
            onPress: () => router.push('/tasks/new'),
          }}
        />
      )}
    </ScrollScreen>
  );
}

function FoodRows({ foods }: { foods: FoodForecast[] }): ReactNode {
  return (
    <RowGroup>
      {foods.map((food) => (
        <FoodRow key={food.item?.id ?? food.name} food={food} />
      ))}
    </RowGroup>
  );
}

/** A food that the inventory lacks opens the form that adds it. */
function FoodRow({ food }: { food: FoodForecast }): ReactNode {
  const { name, item, neededQuantity, purchaseQuantity, runsOutOn } = food;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const unit = item?.unit ?? '';

  function describeSupply(): string {
    if (!item) return t('inventory.shopping.untracked');
    if (runsOutOn === null) return t('inventory.shopping.lastsLong');
    if (runsOutOn === formatters.today) return t('inventory.shopping.runsOutToday');
    const key = item.quantity > 0 ? 'runsOut' : 'neededBy';
    return t(`inventory.shopping.${key}`, { date: formatters.formatDate(runsOutOn) });
  }
  const quantities = joinCaption(
    t('inventory.shopping.needed', { quantity: formatQuantity(neededQuantity, unit, formatters) }),
    item && describeStock(item.quantity, unit, formatters),
  );

  return (
    <ListRow
      leading={<ItemIcon category="food" size={42} />}
      title={name}
      subtitle={`${quantities}\n${describeSupply()}`}
      detail={
        purchaseQuantity > 0 && (
          <>
            <Text variant="label" color="textSecondary">
              {t('inventory.shopping.buy')}
            </Text>
            <Text variant="figure" color="accent">
              {formatQuantity(purchaseQuantity, unit, formatters)}
            </Text>
          </>
        )
      }
      onPress={() =>
        item ? openItem(item.id) : router.push({ pathname: '/inventory/new', params: { name } })
      }
    />
  );
}
