import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { FieldRow } from './field-row';
import { useFieldAlignment } from './use-field-alignment';

interface PickerRowProps {
  label: string;
  /** The chosen option's text. */
  value: string | null | undefined;
  placeholder?: string;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  onPress(): void;
}

/** The row of a field whose value is chosen in a `PickerSheet`. */
export function PickerRow(props: PickerRowProps): ReactNode {
  const { label, value, placeholder, hint, error, leading, onPress } = props;
  const { t } = useTranslation();
  const { textAlign, rowStyle } = useFieldAlignment();
  const text = value || (placeholder ?? t('common.form.choose'));

  return (
    <FieldRow label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${text}`}
        style={[rowStyle, styles.button]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading}
        <Text
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={[styles.text, { textAlign }]}
        >
          {text}
        </Text>
        <Icon name="next" size={18} color="textSecondary" />
      </Touchable>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET },
  text: { flexShrink: 1, fontSize: 16 },
});
