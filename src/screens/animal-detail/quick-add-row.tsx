import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '@/components/category-icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { CARE_KINDS } from '../care/use-care-form';
import type { SectionProps } from './section-props';

export function QuickAddRow({ animal }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {CARE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={t(`detail.quickAdd.${kind}`)}
          style={[styles.button, isLargeText && styles.wideButton]}
          onPress={() => router.push({ pathname: `/log/${kind}`, params: { animalId: animal.id } })}
        >
          <CategoryIcon category={kind} size={50} />
          <Text variant="captionStrong">{t(`care.kinds.${kind}`)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  button: { width: '20%', alignItems: 'center', gap: spacing.xs },
  wideButton: { width: '33%' },
});
