import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/hooks/use-theme';

import type { SwitchProps } from '../controls';

export function NativeSwitch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const { switchOn, switchOff, onPhoto } = useColors();
  return (
    <Switch
      // `Switch` does not read `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      trackColor={{ true: switchOn, false: switchOff }}
      ios_backgroundColor={switchOff}
      thumbColor={onPhoto}
      onValueChange={onChange}
    />
  );
}
