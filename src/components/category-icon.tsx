import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { categoryColors, radius, type Category } from '@/constants/theme';

import { Icon } from './icon';

interface CategoryIconProps {
  category: Category;
  /** Defaults to the category's own icon. */
  icon?: IconName;
  size?: number;
}

export function CategoryIcon({ category, icon, size = 38 }: CategoryIconProps): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: categoryColors[category],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon ?? category} size={Math.round(size * 0.52)} color="onCategory" />
    </View>
  );
}
