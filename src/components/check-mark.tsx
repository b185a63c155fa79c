import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';

/** The ring of a tick or a selection. Its row or button carries the checked state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={18} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 27,
    height: 27,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent },
}));
