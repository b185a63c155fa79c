import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { BoxedTextInput } from '@/components/text-input';
import { fonts, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { LegalLinks } from '@/screens/legal/legal-links';

import type { Upgrade, UpgradeMethod } from './use-upgrade';

/** Purchase, offer code and restore, each with the result of its last request below it. */
export function UpgradeOptions({ upgrade }: { upgrade: Upgrade }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { status, pendingMethod, result, isPurchaseAvailable } = upgrade;

  const renderResult = (method: UpgradeMethod): ReactNode =>
    result?.method === method && (
      <Banner tone={result.isSuccess ? 'accent' : 'danger'} message={result.message} />
    );

  return (
    <>
      {status !== 'active' && isPurchaseAvailable && (
        <Button
          label={t(status === 'expired' ? 'subscription.renew' : 'subscription.purchase')}
          icon="subscription"
          isBusy={pendingMethod === 'purchase'}
          onPress={upgrade.purchase}
        />
      )}
      {status !== 'active' && !isPurchaseAvailable && (
        <Banner message={t('subscription.outcomes.purchaseUnavailable')} />
      )}
      {renderResult('purchase')}
      <Section title={t('subscription.offerCode')}>
        <View style={[styles.codeRow, isLargeText && styles.stacked]}>
          <BoxedTextInput
            aria-label={t('subscription.offerCode')}
            placeholder={t('subscription.offerCodePlaceholder')}
            value={upgrade.code}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            style={[styles.input, upgrade.code !== '' && styles.code]}
            onChangeText={upgrade.setCode}
            onSubmitEditing={upgrade.redeem}
          />
          <Button
            label={t('subscription.redeem')}
            variant={isPurchaseAvailable ? 'secondary' : 'primary'}
            isBusy={pendingMethod === 'redeem'}
            onPress={upgrade.redeem}
          />
        </View>
        {renderResult('redeem')}
      </Section>
      <Button
        label={t('subscription.restore')}
        variant="plain"
        isBusy={pendingMethod === 'restore'}
        onPress={upgrade.restore}
      />
      {renderResult('restore')}
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({
  codeRow: { flexDirection: 'row', gap: spacing.sm },
  stacked: { flexDirection: 'column' },
  input: { flexGrow: 1, flexShrink: 1 },
  code: { fontFamily: fonts.figure },
});
