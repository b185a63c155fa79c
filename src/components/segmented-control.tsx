import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { createThemedStyles } from '@/hooks/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

/** What fits across a small phone. A label longer than its share would break inside a word. */
const LINE_CHARACTER_COUNT = 33;
const NARROW_LINE_CHARACTER_COUNT = 29;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Drawn here because the platforms' controls truncate their labels at large text sizes. */
export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const characterCount = useIsNarrowWindow() ? NARROW_LINE_CHARACTER_COUNT : LINE_CHARACTER_COUNT;
  const isEqualWidth =
    !isLargeText &&
    options.every((option) => option.label.length * options.length <= characterCount);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isEqualWidth && styles.wrapped]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isEqualWidth && styles.equalWidth]}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[styles.face, isEqualWidth && styles.equalFace, isSelected && styles.selected]}
            >
              <Text variant="control" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceInset,
  },
  wrapped: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH_TARGET, padding: 3 },
  equalWidth: { flexBasis: 0 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - 3,
  },
  equalFace: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
