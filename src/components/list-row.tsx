import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_MIN_HEIGHT, spacing, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type PressProps = Pick<
  TouchableProps,
  | 'onLongPress'
  | 'role'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-label'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
>;

export interface ListRowProps extends PressProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** Removes the subtitle's line limit. */
  hasFullSubtitle?: boolean;
  /** An avatar or a category icon. */
  leading?: ReactNode;
  /** A figure or a badge. It moves below the title at large text sizes. */
  detail?: ReactNode;
  /** Puts `detail` below the title at any text size. */
  isStacked?: boolean;
  /** A mark at the end of the row. A pressable row has a chevron by default; `null` removes it. */
  indicator?: ReactNode;
  /** A control of its own, such as a tick, outside the row's press area. */
  control?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    titleColor,
    subtitle,
    hasFullSubtitle = false,
    leading,
    detail,
    isStacked: isAlwaysStacked,
    indicator,
    control,
    onPress,
    ...pressProps
  } = props;
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || isAlwaysStacked;
  const subtitleLineLimit = isLargeText ? 5 : 3;
  const hasChevron = indicator === undefined && onPress && !control;

  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.titles}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={hasFullSubtitle ? undefined : subtitleLineLimit}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <View style={isStacked ? styles.stackedDetail : styles.detail}>{detail}</View>
        ) : null}
      </View>
      {hasChevron ? <Icon name="next" size={18} color="textSecondary" /> : indicator}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable style={styles.content} onPress={() => onPress()} {...pressProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedBody: { flex: 1, gap: spacing.xs },
  titles: { flex: 1 },
  detail: { maxWidth: '55%', alignItems: 'flex-end' },
  stackedDetail: { alignItems: 'flex-start' },
  control: { paddingRight: spacing.sm },
});
