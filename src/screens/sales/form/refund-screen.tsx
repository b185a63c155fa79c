import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CategoryIcon } from '@/components/category-icon';
import { MenuField } from '@/components/form/choice-field';
import { DateTimeField } from '@/components/form/date-field';
import { createTextSchema, pastInstantSchema } from '@/components/form/field-schemas';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField, TextField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { recordSchemas } from '@/database/record-types';
import { loadRefundSubject, type RefundSubject } from '@/domain/sales/form-subjects';
import { ZERO } from '@/domain/sales/money';
import {
  deleteRefund,
  getMaxRefund,
  getReturnableLines,
  listRefundSuggestions,
  saveRefund,
  updateRefund,
} from '@/domain/sales/refund-actions';
import { getTransactionChanges } from '@/domain/sales/sale-changes';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';

import { describeBuyer, formatAmountInput } from '../sale-text';
import { useSaleWrite } from '../use-sale-write';
import { createOptionalAmountSchema } from './amount-schema';

/** Params: the sale's `id`, and `refundId` to edit a refund. */
export function RefundScreen(): ReactNode {
  const { id, refundId = null } = useLocalSearchParams<{ id: string; refundId?: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadRefundSubject, id, refundId)} Frame={StateSheet}>
      {(subject) => <RefundForm {...subject} />}
    </QueryView>
  );
}

function RefundForm({ sale, refund }: RefundSubject): ReactNode {
  const { t } = useTranslation();
  const write = useSaleWrite();
  const formatters = useFormatters();
  const [openedAt] = useState(() => new Date().toISOString());
  const { id: saleId, currency } = sale;
  const { shape } = recordSchemas.refund;
  const maximum = getMaxRefund(sale, refund);
  const animalOptions = getReturnableLines(sale, refund).map(({ animalId, name }) => ({
    value: animalId,
    label: name,
  }));

  const form = useValidatedForm({
    schema: z.object({
      amount: createOptionalAmountSchema(currency, formatters),
      returnedAnimalId: shape.returnedAnimalId,
      reason: createTextSchema(shape.reason),
      at: pastInstantSchema,
    }),
    defaultValues: {
      amount: refund ? formatAmountInput(refund.amount, currency, formatters) : '',
      returnedAnimalId: refund?.returnedAnimalId ?? null,
      reason: refund?.reason ?? '',
      at: refund?.at ?? openedAt,
    },
    save: (fields) =>
      write(
        (writer) =>
          refund
            ? updateRefund(writer, refund.id, getTransactionChanges(refund, fields))
            : saveRefund(writer, { ...fields, saleId }),
        t('sales.refund.saved'),
      ),
  });

  const returnedAnimalId = useWatch({ control: form.control, name: 'returnedAnimalId' });
  const suggestions = listRefundSuggestions(sale, maximum, returnedAnimalId);

  const deletion = refund && {
    label: t('sales.refund.delete'),
    run: () =>
      write((writer) => deleteRefund(writer, saleId, refund.id), t('sales.refund.deleted')),
  };

  return (
    <FormSheet
      form={form}
      title={t('sales.refund.title')}
      subtitle={describeBuyer(sale)}
      leading={<CategoryIcon category="health" icon="refund" />}
      submitLabel={t('sales.refund.save')}
      deletion={deletion}
    >
      <RowGroup>
        <NumberField
          control={form.control}
          name="amount"
          label={t('sales.payment.amount')}
          placeholder={formatAmountInput(ZERO, currency, formatters)}
          unit={currency}
          hint={t('sales.refund.maximum', { amount: formatters.formatMoney(maximum, currency) })}
          suggestions={suggestions.map((amount) => formatAmountInput(amount, currency, formatters))}
        />
        {animalOptions.length > 0 && (
          <MenuField
            control={form.control}
            name="returnedAnimalId"
            label={t('sales.refund.animal')}
            hint={t('sales.refund.animalHint')}
            options={[{ value: null, label: t('common.form.none') }, ...animalOptions]}
          />
        )}
        <DateTimeField control={form.control} name="at" label={t('sales.form.date')} />
        <TextField
          control={form.control}
          name="reason"
          label={t('sales.refund.reason')}
          placeholder={t('common.form.optional')}
          multiline
        />
      </RowGroup>
    </FormSheet>
  );
}
