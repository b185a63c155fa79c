import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormatters } from '@/hooks/use-formatters';
import { createThemedStyles, useColors } from '@/hooks/use-theme';
import { syncStatus$ } from '@/state/sync-status';

import { Banner } from '../banner';
import { Button } from '../button';
import { EggMark } from '../egg-mark';
import { ScrollScreen } from '../scroll-screen';
import { Text } from '../text';

export function FirstSyncScreen({ onSkip }: { onSkip(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sync } = useAccount();
  const failure = useValue(syncStatus$.failure);

  const footer = (
    <Button
      label={t('sync.firstSync.continue')}
      variant={failure ? 'primary' : 'plain'}
      onPress={onSkip}
    />
  );

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollScreen footer={footer}>
        <View style={styles.content}>
          <EggMark width={useIsLargeText() ? 80 : 132} />
          <Text role="heading" variant="title" align="center">
            {t(failure ? 'sync.firstSync.failedTitle' : 'sync.firstSync.title')}
          </Text>
          <Text color="textSecondary" align="center" style={styles.hint}>
            {t(failure ? 'sync.firstSync.failedHint' : 'sync.firstSync.hint')}
          </Text>
          {!failure && <RecordCounter />}
        </View>
        {failure && (
          <Banner
            tone="warning"
            message={t(`sync.failure.${failure}`)}
            action={{ label: t('common.actions.retry'), onPress: () => sync.restart() }}
          />
        )}
      </ScrollScreen>
    </SafeAreaView>
  );
}

/** A count in place of a bar, because a pull does not know its total in advance. */
function RecordCounter(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const count = useValue(syncStatus$.pulledRecordCount);

  return (
    <View style={styles.counter}>
      <ActivityIndicator aria-label={t('common.loading')} color={useColors().accent} />
      <View accessible aria-hidden={count === 0} style={count === 0 && styles.hidden}>
        <Text variant="figureLarge" align="center">
          {formatNumber(count)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('sync.firstSync.count', { count })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  hint: { maxWidth: 340 },
  counter: { gap: spacing.md, paddingTop: spacing.lg },
  hidden: { opacity: 0 },
}));
