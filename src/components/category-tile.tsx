import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Category } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { Card } from './card';
import { CategoryIcon } from './category-icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CategoryTileProps {
  category: Category;
  icon?: IconName;
  iconSize?: number;
  label: string;
  /** Takes half of a row in place of a third. Large text always does. */
  isWide?: boolean;
  onPress(): void;
}

export function CategoryTile(props: CategoryTileProps): ReactNode {
  const { category, icon, iconSize, label, isWide, onPress } = props;
  const flexBasis = useIsLargeText() || isWide ? '45%' : '30%';

  return (
    <Touchable aria-label={label} style={{ flexGrow: 1, flexBasis }} onPress={() => onPress()}>
      <Card style={styles.card}>
        <CategoryIcon category={category} icon={icon} size={iconSize} />
        <Text variant="control" align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

export function CategoryTileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
