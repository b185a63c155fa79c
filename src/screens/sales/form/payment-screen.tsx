import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/banner';
import { CategoryIcon } from '@/components/category-icon';
import { DateTimeField } from '@/components/form/date-field';
import { createTextSchema, pastInstantSchema } from '@/components/form/field-schemas';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField, TextField } from '@/components/form/text-field';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { recordSchemas } from '@/database/record-types';
import { loadPaymentSubject, type PaymentSubject } from '@/domain/sales/form-subjects';
import {
  deletePayment,
  getMaxPayment,
  savePayment,
  updatePayment,
} from '@/domain/sales/payment-actions';
import { getTransactionChanges } from '@/domain/sales/sale-changes';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useValidatedForm } from '@/hooks/use-validated-form';

import { describeBuyer, formatAmountInput } from '../sale-text';
import { useSaleWrite } from '../use-sale-write';
import { createAmountSchema } from './amount-schema';

/** Params: the sale's `id`, and `paymentId` to edit a payment. */
export function PaymentScreen(): ReactNode {
  const { id, paymentId = null } = useLocalSearchParams<{ id: string; paymentId?: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadPaymentSubject, id, paymentId)} Frame={StateSheet}>
      {(subject) => <PaymentForm {...subject} />}
    </QueryView>
  );
}

function PaymentForm({ sale, payment, recentMethods }: PaymentSubject): ReactNode {
  const { t } = useTranslation();
  const write = useSaleWrite();
  const formatters = useFormatters();
  const [openedAt] = useState(() => new Date().toISOString());
  const { id: saleId, currency } = sale;
  const isDraft = sale.state === 'draft';
  const methods = new Set([
    ...recentMethods,
    ...t('sales.payment.methods', { returnObjects: true }),
  ]);

  const form = useValidatedForm({
    schema: z.object({
      amount: createAmountSchema(currency, formatters),
      method: createTextSchema(recordSchemas.payment.shape.method),
      at: pastInstantSchema,
    }),
    defaultValues: {
      amount: formatAmountInput(payment?.amount ?? sale.balance, currency, formatters),
      method: payment?.method ?? recentMethods[0] ?? '',
      at: payment?.at ?? openedAt,
    },
    save: (fields) =>
      write(
        (writer) =>
          payment
            ? updatePayment(
                writer,
                payment.id,
                getTransactionChanges(payment, { ...fields, currency }),
              )
            : savePayment(writer, { ...fields, saleId }),
        t('sales.payment.saved'),
      ),
  });

  const deletion = payment && {
    label: t('sales.payment.delete'),
    run: () =>
      write((writer) => deletePayment(writer, saleId, payment.id), t('sales.payment.deleted')),
  };

  return (
    <FormSheet
      form={form}
      title={t('sales.payment.title')}
      subtitle={describeBuyer(sale)}
      leading={<CategoryIcon category="sales" icon="payment" />}
      submitLabel={t(isDraft ? 'sales.payment.saveAndConfirm' : 'sales.payment.save')}
      deletion={deletion}
    >
      {isDraft && <Banner tone="warning" icon="info" message={t('sales.payment.confirmsDraft')} />}
      <RowGroup>
        <NumberField
          control={form.control}
          name="amount"
          label={t('sales.payment.amount')}
          unit={currency}
          hint={t('sales.payment.maximum', {
            amount: formatters.formatMoney(getMaxPayment(sale, payment), currency),
          })}
        />
        <TextField
          control={form.control}
          name="method"
          label={t('sales.payment.method')}
          placeholder={t('common.form.optional')}
          suggestions={[...methods]}
        />
        <DateTimeField control={form.control} name="at" label={t('sales.form.date')} />
      </RowGroup>
    </FormSheet>
  );
}
