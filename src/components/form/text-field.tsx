import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { fonts } from '@/constants/theme';

import { Chip, ChipRow } from '../chip';
import { Text } from '../text';
import { TextInput, type TextInputProps } from '../text-input';
import { FieldRow, type FieldProps } from './field-row';
import { useFieldAlignment } from './use-field-alignment';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'keyboardType'
  | 'multiline'
  | 'style'
>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string>, InputOptions {
  /** Shown after the text. */
  unit?: string;
  /** Values that one tap fills in. */
  suggestions?: readonly string[];
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, label, hint, unit, suggestions = [], style, ...inputOptions } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { textAlign, rowStyle } = useFieldAlignment();

  const suggestionChips = suggestions.length > 0 && (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onChange(suggestion)}
        />
      ))}
    </ChipRow>
  );

  return (
    <FieldRow
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      isStacked={inputOptions.multiline}
      footer={suggestionChips}
    >
      <View style={rowStyle}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          style={[styles.input, inputOptions.multiline ? styles.multiline : { textAlign }, style]}
          onChangeText={onChange}
          onBlur={onBlur}
          {...inputOptions}
        />
        {unit ? <Text color="textSecondary">{unit}</Text> : null}
      </View>
    </FieldRow>
  );
}

const NUMBER_KEYBOARDS = {
  decimal: 'decimal-pad',
  integer: 'number-pad',
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

/** Holds the typed text. `createNumberSchema` reads it when the form is submitted. */
export function NumberField<Values extends FieldValues>({
  kind = 'decimal',
  ...props
}: TextFieldProps<Values> & { kind?: keyof typeof NUMBER_KEYBOARDS }): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      keyboardType={NUMBER_KEYBOARDS[kind]}
      style={field.value !== '' && styles.figure}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { minHeight: 64, textAlignVertical: 'top' },
  figure: { fontFamily: fonts.figure },
});
