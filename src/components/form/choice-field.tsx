import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, MenuChip } from '../chip';
import { SegmentedControl, type Option } from '../segmented-control';
import { FieldRow, type FieldProps } from './field-row';
import { useFieldAlignment } from './use-field-alignment';

const MAX_SEGMENT_COUNT = 3;

interface ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends Omit<
  FieldProps<Values, unknown>,
  'name'
> {
  name: Name;
  options: readonly Option<FieldPathValue<Values, NoInfer<Name>>>[];
}

/** One of a few options, all visible: segments for up to three, chips for more. */
export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: ChoiceFieldProps<Values, Name>,
): ReactNode {
  const { control, name, label, hint, options } = props;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message} isStacked>
      {options.length <= MAX_SEGMENT_COUNT ? (
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      ) : (
        <View role="radiogroup" aria-label={label}>
          <ChipGroup>
            {options.map((option) => (
              <Chip
                key={option.label}
                role="radio"
                label={option.label}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </FieldRow>
  );
}

/** One of several options, in a menu, so that the row stays on one line. */
export function MenuField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: ChoiceFieldProps<Values, Name> & {
    /** Runs after a choice, for a field that depends on this one. */
    onSelect?(value: FieldPathValue<Values, Name>): void;
  },
): ReactNode {
  const { control, name, label, hint, options, onSelect } = props;
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const valueLabel =
    options.find((option) => option.value === value)?.label ?? t('common.form.choose');

  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message}>
      <View style={useFieldAlignment().rowStyle}>
        <MenuChip
          label={valueLabel}
          accessibilityLabel={`${label}, ${valueLabel}`}
          items={options.map((option) => ({
            label: option.label,
            isSelected: option.value === value,
            onPress: () => {
              onChange(option.value);
              onSelect?.(option.value);
            },
          }))}
        />
      </View>
    </FieldRow>
  );
}
