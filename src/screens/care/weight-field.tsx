import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { FieldMessage, type FieldProps } from '@/components/form/field-row';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { fonts, MAX_FONT_SCALE, spacing, typography } from '@/constants/theme';
import type { WeightPoint } from '@/domain/care/weight-change';
import { useFontScale } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { splitWeightText } from '@/utils/parse-weight';

import { WeightChangeBadge } from './weight-change-badge';
import { WeightUnitControl } from './weight-unit-control';
import { changeWeightUnit, readGrams, type WeightValues } from './weight-values';

/** The figure is already large, and six digits must fit a small phone. */
const MAX_FIGURE_SCALE = 1.25;
/** The advance of one Space Mono character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;
const MAX_TEXT_LENGTH = 16;

interface WeightFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values, WeightValues>,
  'control' | 'name'
> {
  /** The weight to compare with: `null` when there is none, `undefined` while unknown. */
  previous: WeightPoint | null | undefined;
  autoFocus: boolean;
}

/** A large figure with its change and its unit. */
export function WeightField<Values extends FieldValues>(
  props: WeightFieldProps<Values>,
): ReactNode {
  const { control, name, previous, autoFocus } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const scaledFontSize = typography.figureHero.fontSize * Math.min(fontScale, MAX_FIGURE_SCALE);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const values: WeightValues = value;
  const { text, unit } = values;
  const width = Math.max(text.length, 1) * CHARACTER_WIDTH * scaledFontSize + spacing.sm;

  return (
    <Card>
      <View style={styles.reading}>
        <View style={styles.figure}>
          <TextInput
            ref={ref}
            aria-label={t('care.kinds.weight')}
            autoFocus={autoFocus}
            keyboardType="decimal-pad"
            maxLength={MAX_TEXT_LENGTH}
            placeholder={formatters.formatNumber(0)}
            value={text}
            style={[styles.input, { width, fontSize: scaledFontSize / fontScale }]}
            onChangeText={(typed) => onChange({ text: typed, unit, exactGrams: null })}
          />
          <Text aria-hidden variant="figure" color="textSecondary" style={styles.unit}>
            {splitWeightText(text).unit ? '' : t(`care.weight.units.${unit}`)}
          </Text>
        </View>
        {previous !== undefined && (
          <WeightChangeBadge
            previous={previous}
            grams={readGrams(values, formatters)}
            unit={unit}
          />
        )}
        <FieldMessage error={fieldState.error?.message} />
      </View>
      <WeightUnitControl
        value={unit}
        onChange={(nextUnit) => onChange(changeWeightUnit(values, nextUnit, formatters))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'center', gap: spacing.sm },
  figure: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  // The input takes all the room left of the unit, so that it is easy to tap.
  input: { flexGrow: 1, flexShrink: 1, fontFamily: fonts.figure, textAlign: 'right' },
  unit: { flexGrow: 1 },
});
