import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { createThemedStyles } from '@/hooks/use-theme';

import { Button, type ButtonProps } from './button';
import { EggMark } from './egg-mark';
import { Icon } from './icon';
import { Text } from './text';

type StateAction = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

interface EmptyStateProps {
  title: string;
  hint: string;
  /** Replaces the egg mark, for errors, searches and parts of a screen. */
  icon?: IconName;
  action?: StateAction;
  secondaryAction?: StateAction;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { title, hint, icon, action, secondaryAction } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.state}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} color="textSecondary" />
        </View>
      ) : (
        <EggMark width={isLargeText || isNarrowWindow ? 96 : 156} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="plain" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.surfaceInset },
  texts: { width: '100%', maxWidth: 340, gap: spacing.sm },
  actions: { maxWidth: '100%', gap: spacing.xs },
}));
