import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { DateField, DateTimeField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { NumberField } from '@/components/form/text-field';
import { ItemIcon } from '@/components/inventory/item-row';
import { describeShortage, describeStock } from '@/components/inventory/stock-text';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import {
  ADJUSTMENT_KINDS,
  deleteAdjustment,
  readAdjustment,
  type AdjustmentKind,
} from '@/domain/inventory/inventory-actions';
import { loadAdjustmentSubject, type AdjustmentSubject } from '@/domain/inventory/stock-history';
import { getStockOutlook } from '@/domain/inventory/stock-level';
import { useFormatters } from '@/hooks/use-formatters';
import { useSnapshotQuery } from '@/hooks/use-record-query';
import { useWrite } from '@/hooks/use-write';
import { parseDecimal } from '@/utils/parse-decimal';
import { joinCaption } from '@/utils/text';

import { useAdjustmentForm } from './use-adjustment-form';

/** Params: the item's `id`, and either `kind` for a new adjustment or `adjustmentId` to edit one. */
export function AdjustmentFormScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; kind?: string; adjustmentId?: string }>();
  const query = useSnapshotQuery(loadAdjustmentSubject, params.id, params.adjustmentId ?? null);
  const requestedKind = ADJUSTMENT_KINDS.find((kind) => kind === params.kind) ?? 'restock';

  return (
    <QueryView query={query} Frame={StateSheet}>
      {(subject) => (
        <AdjustmentForm
          subject={subject}
          kind={subject.adjustment ? readAdjustment(subject.adjustment).kind : requestedKind}
        />
      )}
    </QueryView>
  );
}

function AdjustmentForm(props: { subject: AdjustmentSubject; kind: AdjustmentKind }): ReactNode {
  const { subject, kind } = props;
  const { item, adjustment } = subject;
  const { t } = useTranslation();
  const write = useWrite();
  const formatters = useFormatters();
  const form = useAdjustmentForm(subject, kind);
  const { control } = form;
  const [quantityText, usedAt] = useWatch({ control, name: ['quantity', 'adjustedAt'] });
  const quantity = Number(parseDecimal(quantityText, formatters.separators));
  const outlook = getStockOutlook(item, { quantity, usedAt }, adjustment);
  const shortage = kind === 'use' && describeShortage(outlook, item.unit, formatters);

  const deletion = adjustment && {
    label: t('inventory.adjustment.delete'),
    run: () =>
      write((writer) => deleteAdjustment(writer, adjustment.id), {
        undoMessage: t('inventory.adjustment.deleted'),
      }),
  };

  return (
    <FormSheet
      form={form}
      title={t(`inventory.adjustment.kinds.${kind}`)}
      subtitle={joinCaption(item.name, describeStock(item.quantity, item.unit, formatters))}
      leading={<ItemIcon category={item.category} />}
      submitLabel={t('inventory.adjustment.save')}
      deletion={deletion ?? undefined}
    >
      <RowGroup>
        <NumberField
          control={control}
          name="quantity"
          label={t(`inventory.adjustment.quantities.${kind}`)}
          placeholder={t('inventory.form.quantityPlaceholder')}
          unit={item.unit}
          autoFocus={!adjustment}
        />
        <DateTimeField
          control={control}
          name="adjustedAt"
          label={t('inventory.adjustment.date')}
          hint={outlook.type === 'counted' ? t('inventory.counted') : undefined}
        />
        {kind === 'restock' && !adjustment && (
          <DateField
            control={control}
            name="expiresOn"
            label={t('inventory.form.expiresOn')}
            isOptional
          />
        )}
      </RowGroup>
      {shortage && <Banner tone="warning" message={shortage} />}
    </FormSheet>
  );
}
