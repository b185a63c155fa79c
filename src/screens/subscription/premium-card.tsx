import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EggMark } from '@/components/egg-mark';
import { Text } from '@/components/text';
import { brandGradient, radius, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';

export function PremiumCard({ title, message }: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <LinearGradient colors={brandGradient} style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label" color="onPhoto">
          {t('subscription.premium')}
        </Text>
        <Text role="heading" variant="title" color="onPhoto">
          {title}
        </Text>
        <Text color="onPhoto">{message}</Text>
      </View>
      {!isLargeText && <EggMark width={68} outlineColor="onPhoto" />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: 20,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: spacing.xs },
});
