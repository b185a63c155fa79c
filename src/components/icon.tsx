import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { icons, type IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { useColors } from '@/hooks/use-theme';

const MAX_INLINE_SCALE = 1.6;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the text beside it. */
  isInline?: boolean;
}

/** Decorative: the control or text beside it carries the spoken label. */
export function Icon({ name, size = 22, color = 'text', isInline }: IconProps): ReactNode {
  const { ios, material } = icons[name];
  const fontScale = useFontScale();
  const boxSize = isInline ? Math.round(size * Math.min(fontScale, MAX_INLINE_SCALE)) : size;

  return (
    <SymbolView
      aria-hidden
      // The iOS view does not read `aria-hidden`, and would add the symbol's name to its row's label.
      accessibilityElementsHidden
      name={{ ios, android: material, web: material }}
      // A Material Symbol is a font glyph, which would outgrow its box at large text sizes.
      size={Platform.OS === 'ios' ? boxSize : boxSize / fontScale}
      tintColor={useColors()[color]}
      style={{ width: boxSize, height: boxSize }}
    />
  );
}
