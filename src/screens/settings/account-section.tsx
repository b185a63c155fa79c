import { useValue } from '@legendapp/state/react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useColors } from '@/hooks/use-theme';
import { session$ } from '@/state/session';
import { showErrorToast } from '@/state/toast';

import { RowIcon } from './link-row';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { danger } = useColors();
  const session = useValue(session$);
  const { signOut, deleteAccount } = useAccountActions();
  const [isDeleting, setIsDeleting] = useState(false);

  async function runDeletion(): Promise<void> {
    if (isDeleting) return;
    setIsDeleting(true);
    await deleteAccount().catch(showErrorToast);
    setIsDeleting(false);
  }

  return (
    <Section title={t('settings.account.title')} footer={t('settings.account.footer')}>
      <RowGroup>
        <ListRow
          leading={<RowIcon icon="signOut" category="note" />}
          title={t('sync.signOut.confirm')}
          subtitle={session.status === 'signedIn' ? session.email : undefined}
          indicator={null}
          onPress={() => void signOut().catch(showErrorToast)}
        />
        <ListRow
          leading={<RowIcon icon="delete" category="health" />}
          title={t('sync.deleteAccount.confirm')}
          titleColor="danger"
          indicator={isDeleting ? <ActivityIndicator color={danger} /> : null}
          onPress={() => void runDeletion()}
        />
      </RowGroup>
    </Section>
  );
}
