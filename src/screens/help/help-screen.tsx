import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { LAYOUT_CHOICES, type LayoutChoice } from '@/domain/layout/home-layout';
import { FREE_ANIMAL_LIMIT } from '@/domain/subscription/animal-limit';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { OperatorSection } from '@/screens/legal/operator-section';
import { LayoutIllustration } from '@/screens/settings/layout-illustration';
import { TextRow } from '@/screens/settings/text-row';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const topics = t('help.topics', { returnObjects: true, limit: FREE_ANIMAL_LIMIT });

  return (
    <>
      <ScreenHeader title={t('help.title')} />
      <ScrollScreen>
        <Section title={t('help.layoutGuide')}>
          <RowGroup>
            {LAYOUT_CHOICES.map((layout) => (
              <LayoutGuideRow key={layout} layout={layout} />
            ))}
          </RowGroup>
          <Button
            variant="secondary"
            label={t('help.chooseLayout')}
            onPress={() => router.push('/settings/layout')}
          />
        </Section>
        {topics.map(({ title, answers }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {answers.map((answer) => (
                <TextRow key={answer.title} {...answer} />
              ))}
            </RowGroup>
          </Section>
        ))}
        <OperatorSection />
      </ScrollScreen>
    </>
  );
}

function LayoutGuideRow({ layout }: { layout: LayoutChoice }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={[styles.row, !isLargeText && styles.inline]}>
      <View style={styles.illustration}>
        <LayoutIllustration layout={layout} />
      </View>
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <Text variant="heading">{t(`settings.layout.names.${layout}`)}</Text>
        <Text variant="captionStrong" color="accent">
          {t(`help.layouts.${layout}.bestFor`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`help.layouts.${layout}.description`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  illustration: { width: '38%', maxWidth: 170 },
  texts: { gap: 2 },
  inlineTexts: { flex: 1 },
});
