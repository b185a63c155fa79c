import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextSchema } from '@/components/form/field-schemas';
import { recordSchemas } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import {
  confirmSale,
  createSale,
  updateSale,
  type LineInput,
  type SaleInput,
} from '@/domain/sales/sale-actions';
import { getSaleChanges } from '@/domain/sales/sale-changes';
import type { SaleState } from '@/domain/sales/sale-figures';
import type { Sale } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { useSettings } from '@/hooks/use-settings';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';

import { formatAmountInput } from '../sale-text';
import { useSaleWrite } from '../use-sale-write';
import { createAmountSchema } from './amount-schema';

export interface SaleValues extends SaleInput {
  /** Chosen only for a new sale. */
  state: SaleState;
}

interface SaleForm {
  form: ValidatedForm<SaleValues, SaleValues>;
  currency: string;
  changeCurrency(currency: string): void;
  /** Set once the sale is stored. */
  savedId: string | null;
}

export function createAnimalLine({ id, name }: Pick<AnimalSummary, 'id' | 'name'>): LineInput {
  return { lineId: null, animalId: id, description: name, price: '' };
}

/** Edits `sale`, or starts a new sale with `animal` as its first line. */
export function useSaleForm(sale: Sale | null, animal: AnimalSummary | null): SaleForm {
  const { t } = useTranslation();
  const write = useSaleWrite();
  const formatters = useFormatters();
  const settings = useSettings();
  // The schema depends on the currency, so it cannot be read from the form that uses the schema.
  const [currency, setCurrency] = useState(sale?.currency ?? settings.currency);
  const [savedId, setSavedId] = useState<string | null>(null);
  const { shape } = recordSchemas.sale;
  const lineShape = recordSchemas.saleLine.shape;

  async function saveSale(writer: RecordWriter, { state, ...input }: SaleValues): Promise<string> {
    if (!sale) {
      const saleId = await createSale(writer, input);
      if (state === 'confirmed') await confirmSale(writer, saleId);
      return saleId;
    }
    await updateSale(writer, sale.id, getSaleChanges(sale, input));
    return sale.id;
  }

  const storedLines = sale?.lines.map(({ id, animalId, name, price }) => ({
    lineId: id,
    animalId,
    description: name,
    price: formatAmountInput(price, sale.currency, formatters),
  }));

  const form = useValidatedForm<SaleValues, SaleValues>({
    schema: z.object({
      ...shape,
      buyerLabel: createTextSchema(shape.buyerLabel),
      lines: z.array(
        z.object({
          lineId: z.string().nullish(),
          animalId: lineShape.animalId,
          description: createTextSchema(lineShape.description.min(1)),
          price: createAmountSchema(currency, formatters),
        }),
      ),
    }),
    defaultValues: {
      soldOn: sale?.soldOn ?? formatters.today,
      buyerLabel: sale?.buyerLabel ?? '',
      currency,
      state: sale?.state ?? 'draft',
      lines: storedLines ?? (animal ? [createAnimalLine(animal)] : []),
    },
    // A new sale opens next, so an Undo would delete the screen that shows it.
    save: (values) =>
      write((writer) => saveSale(writer, values), sale ? t('sales.form.saved') : undefined).then(
        setSavedId,
      ),
  });

  function changeCurrency(code: string): void {
    setCurrency(code);
    form.setValue('currency', code, { shouldDirty: true });
  }

  return { form, currency, changeCurrency, savedId };
}
