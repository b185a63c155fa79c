import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { IconButton } from '@/components/icon-button';
import { LightStatusBar } from '@/components/light-status-bar';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { goBack } from '@/navigation/go-back';

const FADE_DURATION_MS = 150;

interface HeaderProps {
  title: string;
  /** Shows the title on a solid background, in place of the photo. */
  isSolid: boolean;
  actions: ReactNode;
}

export function DetailHeader({ isPane, ...props }: HeaderProps & { isPane: boolean }): ReactNode {
  return isPane ? <PaneHeader {...props} /> : <StackHeader {...props} />;
}

/** The native header stays transparent, because a change would move the content below it. */
function StackHeader({ title, isSolid, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useHeaderHeight();

  return (
    <>
      <ScreenHeader
        variant="overlay"
        title={isSolid ? title : ''}
        leading={<IconButton icon="back" label={t('common.actions.back')} onPress={goBack} />}
        actions={actions}
      />
      {isSolid ? (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[styles.bar, styles.solid, { height }]}
        />
      ) : (
        <LightStatusBar />
      )}
    </>
  );
}

function PaneHeader({ title, isSolid, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, styles.paneBar, isSolid && styles.solid]}>
      <Text variant="heading" numberOfLines={1} style={styles.title}>
        {isSolid ? title : ''}
      </Text>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  solid: { backgroundColor: colors.background, boxShadow: `0 1px 0 ${colors.border}` },
  paneBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
}));
