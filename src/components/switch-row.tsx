import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'leading'> {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const control = (
    <View style={{ paddingRight: spacing.sm }}>
      <Switch
        // `Switch` does not read `aria-label` on a device.
        accessibilityLabel={rowProps.title}
        value={isOn}
        trackColor={{ true: colors.switchOn, false: colors.switchOff }}
        ios_backgroundColor={colors.switchOff}
        thumbColor={colors.onPhoto}
        onValueChange={onChange}
      />
    </View>
  );
  return <ListRow {...rowProps} control={control} />;
}
