import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { ActionBar } from './action-bar';
import { useContentPadding } from './use-content-padding';

export interface ListScreenProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** Scrolls above the items. */
  header?: ReactNode;
  /** The content of the action bar. */
  footer?: ReactNode;
  maxWidth?: number;
  /** Centres the empty state vertically. Not for search results, which the keyboard would cover. */
  isEmptyStateCentered?: boolean;
}

/** The body of a screen or a full-height sheet whose list can be long. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactNode {
  const { header, footer, maxWidth, isEmptyStateCentered, contentContainerStyle, ...listProps } =
    props;
  const styles = useStyles();
  const { padding, onLayout } = useContentPadding(maxWidth);
  const fillsHeight = isEmptyStateCentered && listProps.data?.length === 0;

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <FlashList
        tabIndex={0}
        contentInsetAdjustmentBehavior="automatic"
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // By default a new first item would appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        // FlashList skips an item whose index alone changed, but corners and gaps depend on it.
        extraData={listProps.data}
        contentContainerStyle={[padding, fillsHeight && styles.fullHeight, contentContainerStyle]}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        {...listProps}
      />
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fullHeight: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
}));
