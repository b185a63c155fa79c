import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useAccountEmail } from '@/hooks/use-account-email';
import { describeError } from '@/i18n/describe-error';

import { LinkRow } from './link-row';
import { TextRow } from './text-row';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useAccountEmail();
  const { deleteAccount } = useAccountActions();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const effects = t('settings.deleteAccount.effects', { returnObjects: true });

  async function runDeletion(): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(null);
    await deleteAccount().catch((error: unknown) => setErrorMessage(describeError(error)));
    setIsDeleting(false);
  }

  const footer = (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant="danger"
        label={t('settings.deleteAccount.submit')}
        isBusy={isDeleting}
        onPress={() => void runDeletion()}
      />
    </>
  );

  return (
    <>
      <ScreenHeader title={t('sync.deleteAccount.confirm')} />
      <ScrollScreen footer={footer}>
        <Text color="textSecondary">{t('settings.deleteAccount.introduction', { email })}</Text>
        <RowGroup>
          <LinkRow
            icon="backup"
            category="inventory"
            title={t('settings.deleteAccount.backup')}
            subtitle={t('settings.deleteAccount.backupHint')}
            href="/settings/data"
          />
        </RowGroup>
        <Section title={t('settings.deleteAccount.effectsTitle')}>
          <RowGroup>
            {effects.map((effect) => (
              <TextRow key={effect.title} {...effect} />
            ))}
          </RowGroup>
        </Section>
      </ScrollScreen>
    </>
  );
}
