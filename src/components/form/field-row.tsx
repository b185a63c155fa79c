import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ROW_MIN_HEIGHT, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { Text } from '../text';

/** The props of every field. `name` must refer to a form value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

interface FieldRowProps {
  label: string;
  hint?: string;
  error?: string;
  /** Puts the control below the label. Large text always does. */
  isStacked?: boolean;
  /** Suggestions or other content below the control. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A labelled control with its error, as one row of a `RowGroup`. */
export function FieldRow(props: FieldRowProps): ReactNode {
  const { label, hint, error, footer, children } = props;
  const isStacked = useIsLargeText() || props.isStacked;

  return (
    <View style={styles.row}>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <Text
          variant="rowTitle"
          color={error ? 'danger' : 'text'}
          style={!isStacked && styles.label}
        >
          {label}
        </Text>
        <View style={!isStacked && styles.inlineControl}>{children}</View>
      </View>
      {footer}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({ error, hint }: Pick<FieldRowProps, 'error' | 'hint'>): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant={error ? 'captionStrong' : 'caption'}
      color={error ? 'danger' : 'textSecondary'}
      style={styles.message}
    >
      {error ?? hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { gap: spacing.sm, paddingVertical: spacing.xs },
  label: { maxWidth: '55%' },
  inlineControl: { flex: 1 },
  message: { paddingBottom: spacing.xs },
});
