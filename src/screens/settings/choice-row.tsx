import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type Option } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { RowIcon, type RowIconProps } from './link-row';

interface ChoiceRowProps<Value> extends RowIconProps {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** The control drops below the label when the row lacks this much room. */
  controlWidth: number;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  const { icon, category, controlWidth, ...controlProps } = props;
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <RowIcon icon={icon} category={category} />
        <Text variant="rowTitle" style={styles.label}>
          {props.label}
        </Text>
      </View>
      <View style={[styles.control, { width: isLargeText ? '100%' : controlWidth }]}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  title: {
    flexGrow: 100,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  control: { flexGrow: 1 },
});
