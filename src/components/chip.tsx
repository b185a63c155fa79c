import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MenuItem } from '@/services/controls';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipFaceProps {
  label: string;
  /** Shown after the label. */
  icon?: IconName;
  isSelected?: boolean;
}

interface ChipProps extends ChipFaceProps {
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  onPress(): void;
}

export function Chip({
  role = 'button',
  accessibilityLabel,
  onPress,
  ...face
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? face.label}
      aria-checked={role === 'button' ? undefined : Boolean(face.isSelected)}
      aria-selected={role === 'button' ? face.isSelected : undefined}
      style={useStyles().touchable}
      onPress={() => onPress()}
    >
      <ChipFace {...face} />
    </Touchable>
  );
}

interface MenuChipProps extends Omit<ChipFaceProps, 'icon'> {
  accessibilityLabel?: string;
  items: MenuItem[];
}

export function MenuChip({ accessibilityLabel, items, ...face }: MenuChipProps): ReactNode {
  const { Menu } = useServices().controls;
  return (
    <Menu label={accessibilityLabel ?? face.label} items={items}>
      <ChipFace {...face} icon="expand" />
    </Menu>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

export function ChipFace({ label, icon, isSelected }: ChipFaceProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <View style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchable: { maxWidth: '100%' },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
