import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Assessment } from '@/domain/enclosures/climate';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';

import { Badge } from '../badge';
import { Text } from '../text';
import { formatMeasurement, listDeviations } from './climate-text';

/** Below this window width, a badge beside the values would wrap. */
const INLINE_MIN_WIDTH = 360;

/** The end of a row: what is out of range, and the values with temperature on top. */
export function ReadingFigures({ assessments }: { assessments: Assessment[] }): ReactNode {
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < INLINE_MIN_WIDTH;

  return (
    <View style={isLargeText || isNarrow ? styles.stacked : styles.inline}>
      <View style={styles.badges}>
        {listDeviations(assessments).map((label) => (
          <Badge key={label} label={label} tone="danger" />
        ))}
      </View>
      <View style={!isLargeText && styles.values}>
        {assessments.map(({ metric, value }, index) => (
          <Text
            key={metric}
            variant={index === 0 ? 'figureSmall' : 'caption'}
            color={index === 0 ? 'text' : 'textSecondary'}
          >
            {formatMeasurement(metric, value, formatters)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stacked: { flexDirection: 'column-reverse', gap: 2 },
  badges: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  values: { alignItems: 'flex-end' },
});
