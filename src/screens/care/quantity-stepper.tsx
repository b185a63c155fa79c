import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { IconButton } from '@/components/icon-button';
import { TextInput } from '@/components/text-input';
import { typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { parseDecimal } from '@/utils/parse-decimal';

const INPUT_WIDTH = 60;

interface QuantityStepperProps {
  label: string;
  value: string;
  onChange(text: string): void;
}

/** A typed number between two buttons that step to the next whole number. */
export function QuantityStepper({ label, value, onChange }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const { separators, formatNumberInput } = useFormatters();
  const width = INPUT_WIDTH * useFontScale();
  const quantity = Math.max(Number(parseDecimal(value, separators)), 0);

  return (
    <View style={useFieldAlignment().rowStyle}>
      <IconButton
        icon="subtract"
        label={t('care.feeding.decrease')}
        isDisabled={quantity <= 1}
        onPress={() => onChange(formatNumberInput(Math.ceil(quantity) - 1))}
      />
      <TextInput
        aria-label={label}
        keyboardType="decimal-pad"
        selectTextOnFocus
        value={value}
        style={[styles.input, { width }]}
        onChangeText={onChange}
      />
      <IconButton
        icon="add"
        label={t('care.feeding.increase')}
        onPress={() => onChange(formatNumberInput(Math.floor(quantity) + 1))}
      />
    </View>
  );
}

const { fontFamily, fontSize } = typography.figure;
const styles = StyleSheet.create({ input: { fontFamily, fontSize, textAlign: 'center' } });
