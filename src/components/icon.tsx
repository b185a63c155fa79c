import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useColors } from '@/hooks/use-theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the spoken label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { ios, material } = icons[name];
  // A Material Symbol is a font glyph, which would outgrow its box at large text sizes.
  const fontScale = useFontScale();

  return (
    <SymbolView
      aria-hidden
      // The iOS view does not read `aria-hidden`, and would add the symbol's name to its row's label.
      accessibilityElementsHidden
      name={{ ios, android: material, web: material }}
      size={Platform.OS === 'ios' ? size : size / fontScale}
      tintColor={useColors()[color]}
      style={{ width: size, height: size }}
    />
  );
}
