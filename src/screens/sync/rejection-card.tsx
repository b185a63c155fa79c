import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/action-bar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { showErrorToast } from '@/state/toast';
import { discardRejectedRecord } from '@/sync/outbox';
import type { Rejection } from '@/sync/rejections';

import { describeRejection, getFixHref } from './describe-rejection';

export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { dialogs } = useServices();
  const fixHref = getFixHref(rejection);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('sync.rejection.discardTitle'),
      message: t('sync.rejection.discardMessage'),
      confirmLabel: t('sync.rejection.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardRejectedRecord(store, rejection.id);
  }

  return (
    <Card>
      <View accessible style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {[t(`sync.recordType.${rejection.type}`), ...rejection.labels].join(' · ')}
        </Text>
        <Text variant="caption" color="danger">
          {describeRejection(rejection)}
        </Text>
      </View>
      <ButtonRow>
        {fixHref && (
          <Button
            label={t('sync.rejection.fix')}
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() => router.push(fixHref)}
          />
        )}
        {rejection.kind === 'record' && (
          <Button
            label={t('sync.rejection.discard')}
            variant="danger"
            isCompact
            style={styles.button}
            onPress={() => void confirmDiscard().catch(showErrorToast)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
