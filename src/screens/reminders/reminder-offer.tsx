import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CategoryIcon } from '@/components/category-icon';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { showErrorToast, showToast } from '@/state/toast';

import { useReminders } from './use-reminders';

/** Shown on Today until the keeper answers it. */
export function ReminderOffer(): ReactNode {
  const { t } = useTranslation();
  const { isOffered, timeLabel, turnOn, dismissOffer } = useReminders();
  if (!isOffered) return null;

  async function acceptOffer(): Promise<void> {
    const openReminders = (): void => router.push('/settings/reminders');
    if (!(await turnOn())) return openReminders();
    showToast({
      message: t('tasks.reminders.turnedOn'),
      action: { label: t('common.actions.edit'), onPress: openReminders },
    });
  }

  return (
    <Card>
      <View style={styles.summary}>
        <CategoryIcon category="environment" icon="reminder" size={42} />
        <View accessible style={styles.texts}>
          <Text variant="rowTitle">{t('tasks.reminders.offerTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('tasks.reminders.offerHint', { time: timeLabel })}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('tasks.reminders.turnOn')}
          style={styles.button}
          onPress={() => void acceptOffer().catch(showErrorToast)}
        />
        <Button
          variant="plain"
          isCompact
          label={t('tasks.reminders.notNow')}
          style={styles.button}
          onPress={dismissOffer}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  button: { flexGrow: 1 },
});
