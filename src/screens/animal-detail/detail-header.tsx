import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { IconButton } from '@/components/icon-button';
import { LightStatusBar } from '@/components/light-status-bar';
import { usePaneHeaderHeight } from '@/components/pane-context';
import { ScreenHeader } from '@/components/screen-header';
import { createThemedStyles } from '@/hooks/use-theme';
import { goBack } from '@/navigation/go-back';

const FADE_DURATION_MS = 150;

interface HeaderProps {
  title: string;
  /** Shows the title on a solid background, in place of the photo. */
  isSolid: boolean;
  actions: ReactNode;
}

/** The native header stays transparent, because a change would move the content below it. */
export function DetailHeader({ title, isSolid, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stackHeaderHeight = useHeaderHeight();
  const paneHeaderHeight = usePaneHeaderHeight();
  const height = paneHeaderHeight ?? stackHeaderHeight;
  // A pane supplies its own back button, and shares the status bar with the list.
  const isInPane = paneHeaderHeight !== null;
  const backButton = <IconButton icon="back" label={t('common.actions.back')} onPress={goBack} />;

  return (
    <>
      <ScreenHeader
        variant="overlay"
        title={isSolid ? title : ''}
        leading={isInPane ? undefined : backButton}
        actions={actions}
      />
      {isSolid ? (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[styles.bar, styles.solid, { height }]}
        />
      ) : (
        !isInPane && <LightStatusBar />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  solid: { backgroundColor: colors.background, boxShadow: `0 1px 0 ${colors.border}` },
}));
