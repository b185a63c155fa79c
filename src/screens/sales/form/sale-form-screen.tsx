import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { CurrencyPicker } from '@/components/currency-picker';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-field';
import { FieldRow } from '@/components/form/field-row';
import { FormSheet } from '@/components/form/form-sheet';
import { PickerRow } from '@/components/form/picker-row';
import { TextField } from '@/components/form/text-field';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { StateSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { loadAnimalSummary, type AnimalSummary } from '@/domain/animals/animal-queries';
import { findOtherCurrency } from '@/domain/sales/sale-conflicts';
import { loadBuyerLabels, loadSale, type Sale } from '@/domain/sales/sale-queries';
import { useRecordQuery, useSnapshotQuery } from '@/hooks/use-record-query';
import { createSearchMatcher } from '@/utils/text';

import { LinesSection } from './lines-section';
import { useSaleForm } from './use-sale-form';

const MAX_SUGGESTION_COUNT = 6;
const NEW_SALE_STATES = ['draft', 'confirmed'] as const;

/** Params: an optional `animalId`, which becomes the first line. */
export function NewSaleScreen(): ReactNode {
  const { animalId = null } = useLocalSearchParams<{ animalId?: string }>();
  const query = useSnapshotQuery(loadAnimalSummary, animalId);
  if (!animalId) return <SaleForm sale={null} animal={null} />;

  return (
    <QueryView query={query} Frame={StateSheet}>
      {(animal) => <SaleForm sale={null} animal={animal} />}
    </QueryView>
  );
}

export function EditSaleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadSale, id)} Frame={StateSheet}>
      {(sale) => <SaleForm sale={sale} animal={null} />}
    </QueryView>
  );
}

function openSale(id: string): void {
  Keyboard.dismiss();
  router.replace({ pathname: '/sales/[id]', params: { id } });
}

function SaleForm(props: { sale: Sale | null; animal: AnimalSummary | null }): ReactNode {
  const { sale, animal } = props;
  const { t } = useTranslation();
  const { form, currency, changeCurrency, savedId } = useSaleForm(sale, animal);
  const { control } = form;
  const [buyerLabel, state] = useWatch({ control, name: ['buyerLabel', 'state'] });
  const { data: buyerLabels = [] } = useRecordQuery(loadBuyerLabels);
  const matchesBuyer = createSearchMatcher(buyerLabel);

  return (
    <FormSheet
      form={form}
      title={t(sale ? 'sales.form.editTitle' : 'sales.form.newTitle')}
      leading={<CategoryIcon category="sales" />}
      submitLabel={t('sales.form.save')}
      onSaved={!sale && savedId ? () => openSale(savedId) : undefined}
    >
      <RowGroup>
        <TextField
          control={control}
          name="buyerLabel"
          label={t('sales.form.buyer')}
          placeholder={t('common.form.optional')}
          autoCapitalize="words"
          autoCorrect={false}
          suggestions={buyerLabels
            .filter((label) => label !== buyerLabel && matchesBuyer(label))
            .slice(0, MAX_SUGGESTION_COUNT)}
        />
        <DateField control={control} name="soldOn" label={t('sales.form.date')} />
        <CurrencyRow
          currency={currency}
          isLocked={Boolean(sale?.payments.length && !findOtherCurrency(sale))}
          onChange={changeCurrency}
        />
      </RowGroup>
      <LinesSection control={control} currency={currency} sale={sale} />
      {!sale && (
        <RowGroup>
          <ChoiceField
            control={control}
            name="state"
            label={t('sales.list.status')}
            hint={t(`sales.form.stateHints.${state === 'draft' ? 'draft' : 'confirmed'}`)}
            options={NEW_SALE_STATES.map((value) => ({
              value,
              label: t(`sales.statuses.${value}`),
            }))}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}

interface CurrencyRowProps {
  currency: string;
  isLocked: boolean;
  onChange(currency: string): void;
}

function CurrencyRow({ currency, isLocked, onChange }: CurrencyRowProps): ReactNode {
  const { t } = useTranslation();
  const { textAlign } = useFieldAlignment();
  const [initialCurrency] = useState(currency);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('sales.form.currency');

  if (isLocked) {
    return (
      <FieldRow label={label} hint={t('sales.errors.currencyLocked', { currency })}>
        <Text style={{ textAlign, paddingVertical: spacing.md }}>{currency}</Text>
      </FieldRow>
    );
  }
  return (
    <>
      <PickerRow
        label={label}
        value={currency}
        hint={currency === initialCurrency ? undefined : t('sales.form.notConverted')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencyPicker value={currency} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
