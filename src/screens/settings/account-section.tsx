import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useAccountActions } from '@/hooks/use-account-actions';
import { useAccountEmail } from '@/hooks/use-account-email';
import { showErrorToast } from '@/state/toast';

import { LinkRow, RowIcon } from './link-row';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const email = useAccountEmail();
  const { signOut } = useAccountActions();

  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <ListRow
          leading={<RowIcon icon="signOut" category="note" />}
          title={t('sync.signOut.confirm')}
          subtitle={email}
          indicator={null}
          onPress={() => void signOut().catch(showErrorToast)}
        />
        <LinkRow
          icon="delete"
          category="health"
          title={t('sync.deleteAccount.confirm')}
          href="/settings/delete-account"
        />
      </RowGroup>
    </Section>
  );
}
