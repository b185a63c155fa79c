import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
} from '@/components/form/field-schemas';
import { recordSchemas, type RecordData } from '@/database/record-types';
import { createItem, updateItem } from '@/domain/inventory/inventory-actions';
import type { StockItem } from '@/domain/inventory/inventory-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import { pickChangedFields } from '@/utils/changed-fields';

const fields = recordSchemas.inventoryItem.shape;

export const ITEM_CATEGORIES = fields.category.options;
export const quantitySchema = recordSchemas.stockAdjustment.shape.countedQuantity.unwrap();

type ItemFields = RecordData<'inventoryItem'> & { quantity: number };
type ItemValues = Omit<ItemFields, 'quantity' | 'lowThreshold'> &
  Record<'quantity' | 'lowThreshold', string>;

/** Only a new item takes a quantity. Later it changes through adjustments. */
export function useItemForm(
  item: StockItem | null,
  initialName = '',
): ValidatedForm<ItemValues, ItemFields> {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();

  async function saveItem({ quantity, ...values }: ItemFields): Promise<void> {
    const { name } = values;
    await write(
      async (writer) => {
        if (item) await updateItem(writer, item.id, pickChangedFields(item, values));
        else await createItem(writer, { ...values, quantity });
      },
      { undoMessage: t(item ? 'inventory.form.saved' : 'inventory.form.added', { name }) },
    );
  }

  return useValidatedForm({
    schema: z.object({
      name: createTextSchema(fields.name),
      category: fields.category,
      quantity: createNumberSchema(quantitySchema, formatters),
      unit: createTextSchema(fields.unit),
      lowThreshold: createOptionalNumberSchema(fields.lowThreshold, formatters),
      expiresOn: fields.expiresOn,
    }),
    defaultValues: {
      name: item?.name ?? initialName,
      category: item?.category ?? 'food',
      quantity: item ? '0' : '',
      unit: item?.unit ?? '',
      lowThreshold: formatters.formatNumberInput(item?.lowThreshold ?? null),
      expiresOn: item?.expiresOn ?? null,
    },
    save: saveItem,
  });
}
