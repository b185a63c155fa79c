import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'leading'> {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { Switch } = useServices().controls;
  const control = (
    <View style={{ paddingRight: spacing.sm }}>
      <Switch label={rowProps.title} isOn={isOn} onChange={onChange} />
    </View>
  );
  return <ListRow {...rowProps} hasFullSubtitle control={control} />;
}
