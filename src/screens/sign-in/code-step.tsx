import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';

import { CodeInput } from './code-input';
import { CODE_LENGTH, type SignInModel } from './use-sign-in';

export function CodeStep({ model }: { model: SignInModel }): ReactNode {
  const { t } = useTranslation();
  const { code, failure, pendingRequest, returnToEmail } = model;
  const isNewCodeNeeded = failure === 'expiredCode' || failure === 'tooManyTries';
  useHardwareBack(true, returnToEmail);

  return (
    <>
      <View style={styles.header}>
        <IconButton icon="back" label={t('signIn.changeEmail')} onPress={returnToEmail} />
      </View>
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {t('signIn.codeTitle')}
        </Text>
        <Text color="textSecondary">
          {t('signIn.codeHint')}
          {'\n'}
          <Text variant="rowTitle">{model.email}</Text>
        </Text>
      </View>
      <CodeInput code={code} isInvalid={failure === 'wrongCode'} onChange={model.changeCode} />
      <CodeMessage model={model} />
      {failure && code.length === CODE_LENGTH && (
        <Button label={t('common.actions.retry')} onPress={model.retryCode} />
      )}
      <Button
        label={t('signIn.resend')}
        variant={isNewCodeNeeded ? 'primary' : 'plain'}
        isBusy={pendingRequest === 'sendCode'}
        onPress={model.sendCode}
      />
    </>
  );
}

function CodeMessage({ model }: { model: SignInModel }): ReactNode {
  const { t } = useTranslation();
  if (model.failure) return <Banner tone="danger" message={t(`signIn.failure.${model.failure}`)} />;
  if (model.isCodeResent) return <Banner tone="accent" message={t('signIn.resent')} />;
  if (model.pendingRequest === 'verifyCode')
    return <Banner icon="sync" message={t('signIn.checking')} />;
  return <Banner icon="mail" message={t('signIn.codeLifetime')} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
