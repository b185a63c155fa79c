import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, toneColors, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useColors } from '@/hooks/use-theme';

import { Card } from './card';
import { Text } from './text';
import { Touchable } from './touchable';

interface FigureTileProps {
  label: string;
  value: string;
  caption?: string;
  /** Tints the whole tile. The caption must give the reason. */
  tone?: Tone;
  onPress?(): void;
}

export function FigureTile({ label, value, caption, tone, onPress }: FigureTileProps): ReactNode {
  const colors = useColors();
  const tint = tone && toneColors[tone];
  const background = tint && colors[tint.background];
  const frameStyle = useIsLargeText() ? styles.fullWidth : styles.sharedWidth;

  const card = (
    <Card style={[styles.card, tint && { backgroundColor: background, borderColor: background }]}>
      <Text variant="label" color={tint?.foreground ?? 'textSecondary'} numberOfLines={2}>
        {label}
      </Text>
      <Text variant="figure" color={tint?.foreground}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color={tint?.foreground ?? 'textSecondary'}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );

  return onPress ? (
    <Touchable style={frameStyle} onPress={() => onPress()}>
      {card}
    </Touchable>
  ) : (
    <View accessible style={frameStyle}>
      {card}
    </View>
  );
}

/** Lays out figure tiles two or more to a row, and one to a row at large text sizes. */
export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  sharedWidth: { flexGrow: 1, flexBasis: 136 },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, gap: spacing.xs, padding: 14 },
});
