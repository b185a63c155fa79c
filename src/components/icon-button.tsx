import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MenuItem } from '@/services/controls';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconCircleProps {
  icon: IconName;
  variant?: 'surface' | 'primary' | 'plain';
}

interface IconButtonProps extends IconCircleProps {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({ label, isDisabled, onPress, ...circle }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <IconCircle {...circle} />
    </Touchable>
  );
}

interface MenuButtonProps extends Partial<IconCircleProps> {
  label: string;
  items: MenuItem[];
}

export function MenuButton({ label, items, icon = 'more', variant }: MenuButtonProps): ReactNode {
  const { Menu } = useServices().controls;
  return (
    <Menu label={label} items={items}>
      <IconCircle icon={icon} variant={variant} />
    </Menu>
  );
}

function IconCircle({ icon, variant = 'surface' }: IconCircleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[variant]]}>
      <Icon name={icon} color={variant === 'primary' ? 'onAccent' : 'text'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  plain: {},
}));
