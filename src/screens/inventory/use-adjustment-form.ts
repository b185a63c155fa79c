import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNumberSchema, pastInstantSchema } from '@/components/form/field-schemas';
import { formatQuantity } from '@/components/inventory/stock-text';
import { recordSchemas } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import {
  adjustStock,
  readAdjustment,
  updateAdjustment,
  updateItem,
  type AdjustmentKind,
} from '@/domain/inventory/inventory-actions';
import { loadStockItem } from '@/domain/inventory/inventory-queries';
import type { AdjustmentSubject } from '@/domain/inventory/stock-history';
import { useFormatters } from '@/hooks/use-formatters';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useWrite } from '@/hooks/use-write';
import type { CalendarDate } from '@/utils/calendar-date';
import { pickChangedFields } from '@/utils/changed-fields';

import { quantitySchema } from './use-item-form';

interface AdjustmentFields {
  quantity: number;
  adjustedAt: string;
  /** The item's expiry, which a restock usually moves. */
  expiresOn: CalendarDate | null;
}

type AdjustmentValues = Omit<AdjustmentFields, 'quantity'> & { quantity: string };

export function useAdjustmentForm(
  { item, adjustment }: AdjustmentSubject,
  kind: AdjustmentKind,
): ValidatedForm<AdjustmentValues, AdjustmentFields> {
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();
  const [openedAt] = useState(() => new Date().toISOString());

  /** Returns the item's new quantity. */
  async function saveAdjustment(writer: RecordWriter, fields: AdjustmentFields): Promise<number> {
    const { quantity, adjustedAt, expiresOn } = fields;
    if (adjustment) {
      const previous = { ...adjustment, ...readAdjustment(adjustment) };
      const changes = pickChangedFields(previous, { quantity, adjustedAt });
      await updateAdjustment(writer, adjustment.id, changes);
    } else {
      // An untouched time means the moment of saving, after anything that synced meanwhile.
      const chosenTime = adjustedAt === openedAt ? undefined : adjustedAt;
      await adjustStock(writer, {
        inventoryItemId: item.id,
        kind,
        quantity,
        adjustedAt: chosenTime,
      });
    }
    if (expiresOn !== item.expiresOn) await updateItem(writer, item.id, { expiresOn });
    return (await loadStockItem(writer.database, item.id))?.quantity ?? 0;
  }

  return useValidatedForm({
    schema: z.object({
      quantity: createNumberSchema(
        kind === 'count' ? quantitySchema : quantitySchema.positive(),
        formatters,
      ),
      adjustedAt: pastInstantSchema,
      expiresOn: recordSchemas.inventoryItem.shape.expiresOn,
    }),
    defaultValues: {
      quantity: formatters.formatNumberInput(adjustment && readAdjustment(adjustment).quantity),
      adjustedAt: adjustment?.adjustedAt ?? openedAt,
      expiresOn: item.expiresOn,
    },
    save: (fields) =>
      write((writer) => saveAdjustment(writer, fields), {
        undoMessage: (quantity) =>
          t('inventory.adjustment.saved', {
            name: item.name,
            quantity: formatQuantity(quantity, item.unit, formatters),
          }),
      }),
  });
}
