import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/touchable';
import { radius, TOUCH_TARGET } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { SwitchProps } from '@/services/controls';

export function PreviewSwitch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={styles.target}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 51, padding: 2, borderRadius: radius.pill, backgroundColor: colors.switchOff },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: colors.onPhoto },
}));
