import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuChip } from '@/components/chip';
import { FieldRow } from '@/components/form/field-row';
import { useFieldAlignment } from '@/components/form/use-field-alignment';
import { RowGroup } from '@/components/row-group';
import { spacing } from '@/constants/theme';
import { MAX_EGG_COUNT } from '@/domain/breeding/egg-states';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { QuantityStepper } from '../care/quantity-stepper';
import { CalculatorParentCard } from './calculator-parent-card';
import type { Calculator } from './use-calculator';

export function CalculatorForm({ calculator }: { calculator: Calculator }): ReactNode {
  const { sire, dam, species, speciesOptions, eggCount } = calculator;
  const { t } = useTranslation();
  const { rowStyle } = useFieldAlignment();
  const isLargeText = useIsLargeText();
  const speciesLabel = t('genetics.calculator.species');
  const eggCountLabel = t('genetics.calculator.eggCount');
  const eggCountError = t('genetics.errors.eggCount', { maximum: MAX_EGG_COUNT });

  return (
    <>
      <View style={[styles.parents, !isLargeText && styles.sideBySide]}>
        <CalculatorParentCard sex="female" parent={dam} species={species} />
        <CalculatorParentCard sex="male" parent={sire} species={species} />
      </View>
      <RowGroup>
        {!sire.animal && !dam.animal && (
          <FieldRow label={speciesLabel}>
            <View style={rowStyle}>
              <MenuChip
                label={species.speciesName}
                accessibilityLabel={`${speciesLabel}, ${species.speciesName}`}
                items={speciesOptions.map((option) => ({
                  label: option.speciesName,
                  isSelected: option.speciesName === species.speciesName,
                  onPress: () => calculator.selectSpecies(option),
                }))}
              />
            </View>
          </FieldRow>
        )}
        <FieldRow label={eggCountLabel} error={eggCount === null ? eggCountError : undefined}>
          <QuantityStepper
            label={eggCountLabel}
            value={calculator.eggCountText}
            onChange={calculator.setEggCountText}
          />
        </FieldRow>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  parents: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
});
