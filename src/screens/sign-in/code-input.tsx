import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { radius, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { createThemedStyles } from '@/hooks/use-theme';

import { CODE_LENGTH } from './use-sign-in';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(text: string): void;
}

/** Six cells under one real field, so that paste, autofill and screen readers work as usual. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.nextCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant={isLargeText ? 'figure' : 'figureLarge'}>{code[index] ?? ' '}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={onChange}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  nextCell: { borderWidth: 2, borderColor: colors.accent },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
