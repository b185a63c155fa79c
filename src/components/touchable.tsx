import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button by default, which dims while pressed or disabled. */
export function Touchable(props: TouchableProps): ReactNode {
  const { role = 'button', 'aria-selected': isSelected, style, disabled, ...pressProps } = props;
  // VoiceOver and TalkBack speak "selected" on any role, but ARIA has `aria-current` for a button.
  const selectionProps =
    role === 'button'
      ? { accessibilityState: { selected: isSelected }, 'aria-current': isSelected }
      : { 'aria-selected': isSelected };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
      {...selectionProps}
      {...pressProps}
    />
  );
}
