import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { MAX_FONT_SCALE, TOUCH_TARGET } from '@/constants/theme';
import { useColors, useColorSchemeName } from '@/hooks/use-theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={useColorSchemeName()}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: TOUCH_TARGET, padding: 0, fontSize: 16 },
});
