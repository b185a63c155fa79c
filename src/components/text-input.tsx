import type { ComponentProps, ReactNode } from 'react';
import { Platform, StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { MAX_FONT_SCALE, radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useColors, useColorSchemeName } from '@/hooks/use-theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      // Android takes its cursor and selection colours from the native theme.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      keyboardAppearance={useColorSchemeName()}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

/** A field with its own outline, for use outside a form row. */
export function BoxedTextInput({
  isInvalid,
  style,
  ...props
}: TextInputProps & { isInvalid?: boolean }): ReactNode {
  const { border, danger, surface } = useColors();
  const colorStyle = { borderColor: isInvalid ? danger : border, backgroundColor: surface };
  return <TextInput style={[styles.box, colorStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: TOUCH_TARGET, padding: 0, fontSize: 16 },
  box: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
