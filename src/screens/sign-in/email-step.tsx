import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { LegalLinks } from '@/screens/legal/legal-links';

import { BrandPanel } from './brand-panel';
import type { SignInModel } from './use-sign-in';

export function EmailStep({ model }: { model: SignInModel }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { failure } = model;

  return (
    <>
      <BrandPanel />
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
        <TextInput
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
          style={[styles.input, failure === 'invalidEmail' && styles.invalidInput]}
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

const useStyles = createThemedStyles((colors) => ({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.danger },
}));
