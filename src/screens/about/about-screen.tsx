import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EggMark } from '@/components/egg-mark';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { APP_VERSION } from '@/constants/app-info';
import { spacing } from '@/constants/theme';
import { OperatorSection } from '@/screens/legal/operator-section';
import { LinkRow } from '@/screens/settings/link-row';
import { TextRow } from '@/screens/settings/text-row';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const credits = t('settings.about.credits', { returnObjects: true });

  return (
    <>
      <ScreenHeader title={t('settings.about.title')} />
      <ScrollScreen>
        <View style={styles.brand}>
          <EggMark width={96} />
          <Text role="heading" variant="display" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="figureSmall" color="textSecondary" align="center">
            {t('settings.about.version', { version: APP_VERSION })}
          </Text>
          <Text color="textSecondary" align="center" style={styles.tagline}>
            {t('settings.about.tagline')}
          </Text>
        </View>
        <OperatorSection />
        <Section title={t('settings.about.creditsTitle')}>
          <RowGroup>
            {credits.map((credit) => (
              <TextRow key={credit.title} {...credit} />
            ))}
            <LinkRow
              icon="document"
              category="note"
              title={t('settings.licenses.title')}
              subtitle={t('settings.licenses.summary')}
              href="/settings/licenses"
            />
          </RowGroup>
        </Section>
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  tagline: { maxWidth: 340, paddingTop: spacing.sm },
});
