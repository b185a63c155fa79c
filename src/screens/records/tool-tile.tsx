import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { CategoryIcon } from '@/components/category-icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { IconName } from '@/constants/icons';
import { spacing, type Category } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

interface ToolTileProps {
  category: Category;
  icon?: IconName;
  label: string;
  href: Href;
}

/** Three to a row, or two at large text sizes. */
export function ToolTile({ category, icon, label, href }: ToolTileProps): ReactNode {
  const flexBasis = useIsLargeText() ? '45%' : '30%';
  return (
    <Touchable
      aria-label={label}
      style={{ flexGrow: 1, flexBasis }}
      onPress={() => router.push(href)}
    >
      <Card style={styles.card}>
        <CategoryIcon category={category} icon={icon} />
        <Text variant="control" align="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
