import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MenuItem, MenuProps } from '@/services/controls';

const MENU_WIDTH = 256;

export function PreviewMenu({ label, items, children }: MenuProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const trigger = useRef<ComponentRef<typeof View>>(null);
  const [position, setPosition] = useState<ViewStyle | null>(null);

  function openMenu(): void {
    trigger.current?.measureInWindow((x, y, _width, height) => {
      const left = Math.max(Math.min(x, window.width - MENU_WIDTH - spacing.lg), spacing.lg);
      const opensDownward = y < window.height / 2;
      setPosition(
        opensDownward
          ? { left, top: y + height, maxHeight: window.height - y - height - spacing.lg }
          : { left, bottom: window.height - y, maxHeight: y - spacing.lg },
      );
    });
  }

  function selectItem(item: MenuItem): void {
    setPosition(null);
    item.onPress();
  }

  return (
    <View ref={trigger} style={styles.trigger}>
      <Touchable aria-label={label} onPress={openMenu}>
        {children}
      </Touchable>
      {position && (
        <Modal transparent aria-label={label} onRequestClose={() => setPosition(null)}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => setPosition(null)}
          />
          <ScrollView role="menu" style={[styles.menu, position]}>
            {items.map((item, index) => {
              const color = item.isDestructive ? 'danger' : 'text';
              const icon = item.isSelected ? 'check' : item.icon;
              return (
                <Touchable
                  key={index}
                  role="menuitem"
                  style={styles.item}
                  onPress={() => selectItem(item)}
                >
                  <Text color={color} style={styles.label}>
                    {item.label}
                  </Text>
                  {icon && <Icon name={icon} size={20} color={color} />}
                </Touchable>
              );
            })}
          </ScrollView>
        </Modal>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trigger: { flexShrink: 1 },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.22)',
  },
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
}));
