import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Category } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { CategoryIcon } from './category-icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CategoryButtonProps {
  category: Category;
  icon?: IconName;
  iconSize?: number;
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A round icon above its label. Five share a `CategoryButtonRow`, or three at large text sizes. */
export function CategoryButton(props: CategoryButtonProps): ReactNode {
  const { category, icon, iconSize, label, accessibilityLabel, isDisabled, onPress } = props;
  const minWidth = useIsLargeText() ? '33%' : '20%';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      style={[styles.button, { minWidth }]}
      onPress={() => onPress()}
    >
      <CategoryIcon category={category} icon={icon} size={iconSize} />
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

export function CategoryButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.sm },
  button: { alignItems: 'center', gap: spacing.xs },
});
