import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { operator } from '@/constants/app-info';
import { spacing } from '@/constants/theme';
import { FREE_ANIMAL_LIMIT } from '@/domain/subscription/animal-limit';
import { showToast } from '@/state/toast';

import { OperatorSection } from './operator-section';

export type LegalDocument = 'terms' | 'privacyPolicy';

/** The bundled text of a document, which needs no account and no network. */
export function LegalText({ document }: { document: LegalDocument }): ReactNode {
  const { t } = useTranslation();
  const sections = t(`legal.${document}.sections`, {
    returnObjects: true,
    limit: FREE_ANIMAL_LIMIT,
  });
  const hostedUrl = operator[`${document}Url`];

  function openHostedVersion(url: string): void {
    openBrowserAsync(url).catch(() => showToast({ message: t('legal.openFailed'), isError: true }));
  }

  return (
    <>
      <Text color="textSecondary">
        {t(`legal.${document}.introduction`, {
          operator: operator.name || t('legal.unnamedOperator'),
        })}
      </Text>
      {sections.map(({ title, paragraphs }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <OperatorSection />
      {hostedUrl ? (
        <Button
          variant="secondary"
          label={t('legal.openOnline')}
          onPress={() => openHostedVersion(hostedUrl)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
