import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { BoxedTextInput } from '@/components/text-input';
import { spacing } from '@/constants/theme';
import { LegalLinks } from '@/screens/legal/legal-links';

import type { SignInModel } from './use-sign-in';

export function EmailStep({ model }: { model: SignInModel }): ReactNode {
  const { t } = useTranslation();
  const { failure } = model;

  return (
    <>
      {model.hasSessionEnded ? (
        <Banner tone="warning" icon="info" message={t('signIn.sessionEnded')} />
      ) : (
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t('signIn.title')}
          </Text>
          <Text color="textSecondary">{t('signIn.hint')}</Text>
        </View>
      )}
      <View style={styles.field}>
        <Text variant="label" color="textSecondary" style={styles.label}>
          {t('signIn.emailLabel')}
        </Text>
        <BoxedTextInput
          aria-label={t('signIn.emailLabel')}
          placeholder={t('signIn.emailPlaceholder')}
          value={model.email}
          onChangeText={model.changeEmail}
          onSubmitEditing={model.sendCode}
          inputMode="email"
          enterKeyHint="send"
          submitBehavior="submit"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          isInvalid={failure === 'invalidEmail'}
        />
        {failure && <Banner tone="danger" message={t(`signIn.failure.${failure}`)} />}
      </View>
      <Button
        label={t('signIn.sendCode')}
        isBusy={model.pendingRequest === 'sendCode'}
        onPress={model.sendCode}
      />
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
});
