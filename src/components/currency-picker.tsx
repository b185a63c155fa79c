import { code as findCurrency, data as currencies } from 'currency-codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerSheet } from './picker-sheet';

/** ISO 4217 lists metals and test codes under placeholder countries that start with "Zz". */
const OPTIONS = currencies
  .filter(({ countries }) => !countries[0]?.startsWith('Zz'))
  .map(({ code, currency, countries }) => ({
    value: code,
    label: currency,
    caption: code,
    keywords: countries.join(' '),
  }))
  .sort((left, right) => (left.label < right.label ? -1 : 1));

/** "Euro (EUR)" */
export function describeCurrency(code: string): string {
  const name = findCurrency(code)?.currency;
  return name ? `${name} (${code})` : code;
}

interface CurrencyPickerProps {
  value: string;
  onSelect(code: string): void;
  /** Also runs after a choice. */
  onClose(): void;
}

export function CurrencyPicker({ value, onSelect, onClose }: CurrencyPickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PickerSheet
      title={t('settings.units.currency')}
      options={[
        ...OPTIONS.filter((option) => option.value === value),
        ...OPTIONS.filter((option) => option.value !== value),
      ]}
      selectedValues={[value]}
      onSelect={(code) => {
        onSelect(code);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
