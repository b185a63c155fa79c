import { MenuView, type MenuAction } from '@expo/ui/community/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { icons } from '@/constants/icons';
import { useColorSchemeName } from '@/hooks/use-theme';

import type { MenuItem, MenuProps } from '../controls';

function toMenuAction(item: MenuItem, index: number): MenuAction {
  return {
    id: String(index),
    title: item.label,
    image: item.icon && icons[item.icon].ios,
    attributes: { destructive: item.isDestructive },
    ...(item.isSelected !== undefined && { state: item.isSelected ? 'on' : 'off' }),
  };
}

export function NativeMenu({ label, items, children }: MenuProps): ReactNode {
  return (
    <MenuView
      colorScheme={useColorSchemeName()}
      actions={items.map(toMenuAction)}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onPress()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
