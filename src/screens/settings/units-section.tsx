import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyPicker, describeCurrency } from '@/components/currency-picker';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useSettings } from '@/hooks/use-settings';
import { TEMPERATURE_UNITS } from '@/utils/temperature-unit';
import { WEIGHT_UNITS } from '@/utils/weight-unit';

import { ChoiceRow } from './choice-row';
import { RowIcon } from './link-row';
import { useSaveSetting } from './use-save-setting';

const CONTROL_WIDTH = 156;

export function UnitsSection(): ReactNode {
  const { t } = useTranslation();
  const { weightUnit, tempUnit, currency } = useSettings();
  const saveSetting = useSaveSetting();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title={t('settings.units.title')} footer={t('settings.units.footer')}>
      <RowGroup>
        <ChoiceRow
          icon="weight"
          category="weight"
          label={t('settings.units.weight')}
          controlWidth={CONTROL_WIDTH}
          options={WEIGHT_UNITS.map((value) => ({
            value,
            label: t(`settings.units.symbols.${value}`),
          }))}
          value={weightUnit}
          onChange={(value) => saveSetting('weightUnit', value)}
        />
        <ChoiceRow
          icon="environment"
          category="environment"
          label={t('settings.units.temperature')}
          controlWidth={CONTROL_WIDTH}
          options={TEMPERATURE_UNITS.map((value) => ({
            value,
            label: t(`settings.units.symbols.${value}`),
          }))}
          value={tempUnit}
          onChange={(value) => saveSetting('tempUnit', value)}
        />
        <ListRow
          leading={<RowIcon icon="payment" category="sales" />}
          title={t('settings.units.currency')}
          subtitle={describeCurrency(currency)}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <CurrencyPicker
          value={currency}
          onSelect={(code) => saveSetting('currency', code)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
