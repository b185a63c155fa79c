import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '@/components/category-icon';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField, TextField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { loadStockItem, type StockItem } from '@/domain/inventory/inventory-queries';
import { useSnapshotQuery } from '@/hooks/use-record-query';

import { ITEM_CATEGORIES, useItemForm } from './use-item-form';

/** The optional param `name` fills in the name. */
export function NewItemScreen(): ReactNode {
  const { name } = useLocalSearchParams<{ name?: string }>();
  return <ItemForm item={null} initialName={name} />;
}

export function EditItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadStockItem, id)} Frame={StateSheet}>
      {(item) => <ItemForm item={item} />}
    </QueryView>
  );
}

function ItemForm(props: { item: StockItem | null; initialName?: string }): ReactNode {
  const { item, initialName } = props;
  const { t } = useTranslation();
  const form = useItemForm(item, initialName);
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });

  return (
    <FormSheet
      form={form}
      title={t(item ? 'inventory.form.editTitle' : 'inventory.form.newTitle')}
      leading={<CategoryIcon category="inventory" />}
      submitLabel={t('inventory.form.save')}
    >
      <RowGroup>
        <TextField
          control={control}
          name="name"
          label={t('inventory.form.name')}
          placeholder={t('inventory.form.namePlaceholder')}
          autoFocus={!item && !initialName}
        />
        <ChoiceField
          control={control}
          name="category"
          label={t('inventory.form.category')}
          options={ITEM_CATEGORIES.map((value) => ({
            value,
            label: t(`inventory.categories.${value}`),
          }))}
        />
      </RowGroup>
      <RowGroup>
        {!item && (
          <NumberField
            control={control}
            name="quantity"
            label={t('inventory.form.quantity')}
            placeholder={t('inventory.form.quantityPlaceholder')}
            unit={unit}
            autoFocus={Boolean(initialName)}
          />
        )}
        <TextField
          control={control}
          name="unit"
          label={t('inventory.form.unit')}
          placeholder={t('common.form.optional')}
          autoCapitalize="none"
          suggestions={t('inventory.form.unitSuggestions').split(', ')}
        />
        <NumberField
          control={control}
          name="lowThreshold"
          label={t('inventory.form.lowThreshold')}
          placeholder={t('common.form.optional')}
          hint={t('inventory.form.lowThresholdHint')}
          unit={unit}
        />
        <DateField
          control={control}
          name="expiresOn"
          label={t('inventory.form.expiresOn')}
          isOptional
        />
      </RowGroup>
    </FormSheet>
  );
}
