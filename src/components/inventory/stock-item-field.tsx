import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { findItemForFood } from '@/domain/inventory/food-match';
import type { StockItem } from '@/domain/inventory/inventory-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

import { Chip, ChipGroup } from '../chip';
import { PickerRow } from '../form/picker-row';
import { PickerSheet } from '../picker-sheet';
import { ItemIcon } from './item-row';
import { describeExpiry, describeStock } from './stock-text';

interface StockItemFieldProps {
  items: StockItem[];
  selectedId: string | null;
  /** The item of this name is offered while none is chosen. */
  foodLabel: string;
  onChange(item: StockItem | null): void;
}

/** The item that a meal is taken from. */
export function StockItemField(props: StockItemFieldProps): ReactNode {
  const { items, selectedId, foodLabel, onChange } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const selectedItem = items.find(({ id }) => id === selectedId);
  const offeredItem = selectedItem ? null : findItemForFood(items, foodLabel);
  const label = t('inventory.feeding.item');

  function describeItem(item: StockItem): string {
    return joinCaption(
      describeStock(item.quantity, item.unit, formatters),
      describeExpiry(item, formatters),
    );
  }
  const foodsFirst = [
    ...items.filter(({ category }) => category === 'food'),
    ...items.filter(({ category }) => category !== 'food'),
  ];

  return (
    <View>
      <PickerRow
        label={label}
        value={selectedItem?.name}
        placeholder={t('common.form.none')}
        hint={selectedItem && describeItem(selectedItem)}
        onPress={() => setIsOpen(true)}
      />
      {offeredItem && (
        <View style={styles.offer}>
          <ChipGroup>
            <Chip
              icon="add"
              label={t('inventory.feeding.offer', { name: offeredItem.name })}
              onPress={() => onChange(offeredItem)}
            />
          </ChipGroup>
        </View>
      )}
      {isOpen && (
        <PickerSheet<string | null>
          title={label}
          options={[
            { value: null, label: t('inventory.feeding.noItem') },
            ...foodsFirst.map((item) => ({
              value: item.id,
              label: item.name,
              caption: describeItem(item),
              leading: <ItemIcon category={item.category} />,
            })),
          ]}
          selectedValues={[selectedItem?.id ?? null]}
          onSelect={(itemId) => {
            setIsOpen(false);
            onChange(items.find(({ id }) => id === itemId) ?? null);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
