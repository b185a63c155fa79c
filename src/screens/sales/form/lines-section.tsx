import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { useAnimalOptions } from '@/components/animal/animal-picker';
import { NoAnimalsState } from '@/components/animal/no-animals-state';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { findAmountError, sumAmounts } from '@/domain/sales/money';
import type { LineInput } from '@/domain/sales/sale-actions';
import type { Sale } from '@/domain/sales/sale-queries';
import { useFormatters } from '@/hooks/use-formatters';
import { parseDecimal } from '@/utils/parse-decimal';

import { LineFields } from './line-fields';
import { createAnimalLine, type SaleValues } from './use-sale-form';

type SaleControl = Control<SaleValues, unknown, SaleValues>;

const EMPTY_LINE: LineInput = { lineId: null, animalId: null, description: '', price: '' };

interface LinesSectionProps {
  control: SaleControl;
  currency: string;
  sale: Sale | null;
}

function isListed(sale: Sale | null, animalId: string | null): boolean {
  return Boolean(sale?.lines.some((line) => line.animalId === animalId));
}

export function LinesSection({ control, currency, sale }: LinesSectionProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleAnimal(animal: { id: string; name: string }): void {
    const index = fields.findIndex(({ animalId }) => animalId === animal.id);
    if (index >= 0) remove(index);
    else append(createAnimalLine(animal), { shouldFocus: false });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const buttonProps = { variant: 'secondary', icon: 'add', style: styles.button } as const;

  return (
    <Section
      title={t('sales.detail.items')}
      footer={fields.length === 0 ? t('sales.form.linesHint') : undefined}
    >
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(({ id, animalId }, index) => (
            <LineFields
              key={id}
              control={control}
              index={index}
              animalId={animalId}
              isStored={isListed(sale, animalId)}
              onRemove={() => remove(index)}
            />
          ))}
          <TotalRow control={control} currency={currency} />
        </RowGroup>
      )}
      <ButtonRow>
        <Button {...buttonProps} isCompact label={t('sales.form.addAnimal')} onPress={openPicker} />
        <Button
          {...buttonProps}
          isCompact
          label={t('sales.form.addItem')}
          onPress={() => append(EMPTY_LINE, { focusName: `lines.${fields.length}.description` })}
        />
      </ButtonRow>
      {isPickerOpen && (
        <LineAnimalPicker
          sale={sale}
          selectedIds={fields.flatMap(({ animalId }) => animalId ?? [])}
          onToggle={toggleAnimal}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

function TotalRow({ control, currency }: Omit<LinesSectionProps, 'sale'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, separators } = useFormatters();
  const lines = useWatch({ control, name: 'lines' });
  const prices = lines.flatMap(({ price }) => parseDecimal(price, separators) ?? []);
  const total = sumAmounts(prices.filter((price) => !findAmountError(price, currency)));

  return (
    <ListRow
      title={t('sales.form.total')}
      detail={<Text variant="figure">{formatMoney(total, currency)}</Text>}
    />
  );
}

interface LineAnimalPickerProps {
  sale: Sale | null;
  selectedIds: string[];
  onToggle(animal: { id: string; name: string }): void;
  onClose(): void;
}

function LineAnimalPicker(props: LineAnimalPickerProps): ReactNode {
  const { sale, selectedIds, onToggle, onClose } = props;
  const { t } = useTranslation();
  const options = useAnimalOptions(
    ({ id, status }) => status === 'active' || status === 'archived' || isListed(sale, id),
  );

  return (
    <PickerSheet
      isMultiple
      title={t('sales.form.chooseAnimals')}
      options={options}
      selectedValues={selectedIds}
      emptyState={<NoAnimalsState />}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
      onSelect={(id) =>
        onToggle({ id, name: options?.find(({ value }) => value === id)?.label ?? '' })
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
