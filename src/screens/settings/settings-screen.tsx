import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { APP_VERSION } from '@/constants/app-info';
import { useSettings } from '@/hooks/use-settings';
import { useSubscription } from '@/hooks/use-subscription';
import { syncStatus$ } from '@/state/sync-status';
import { getSyncSummary } from '@/sync/sync-status';

import { AccountSection } from './account-section';
import { DeviceSection } from './device-section';
import { LinkRow } from './link-row';
import { UnitsSection } from './units-section';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSubscription();

  return (
    <>
      <ScreenHeader title={t('settings.title')} />
      <ScrollScreen>
        <RowGroup>
          <LinkRow
            icon="subscription"
            category="breeding"
            title={t('subscription.title')}
            subtitle={t(`subscription.status.${status}`)}
            href="/settings/subscription"
          />
        </RowGroup>
        <DeviceSection />
        <UnitsSection />
        <DataSection />
        <SupportSection />
        <AccountSection />
      </ScrollScreen>
    </>
  );
}

function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { shareQuality, shareTrends } = useSettings();
  const syncSummary = useValue(() => getSyncSummary(syncStatus$.get()));

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <LinkRow
          icon="sync"
          category="weight"
          title={t('sync.title')}
          subtitle={t(`sync.summary.${syncSummary}`)}
          href="/settings/sync"
        />
        <LinkRow
          icon="import"
          category="shed"
          title={t('import.entry')}
          subtitle={t('import.entryHint')}
          href="/import"
        />
        <LinkRow
          icon="backup"
          category="inventory"
          title={t('data.title')}
          subtitle={t('data.summary')}
          href="/settings/data"
        />
        <LinkRow
          icon="privacy"
          category="environment"
          title={t('privacy.title')}
          subtitle={t(shareQuality || shareTrends ? 'privacy.summaryOn' : 'privacy.summaryOff')}
          href="/settings/privacy"
        />
      </RowGroup>
    </Section>
  );
}

function SupportSection(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('common.appName')}>
      <RowGroup>
        <LinkRow icon="help" category="feeding" title={t('help.title')} href="/settings/help" />
        <LinkRow
          icon="document"
          category="note"
          title={t('legal.terms.title')}
          href="/settings/terms"
        />
        <LinkRow
          icon="document"
          category="note"
          title={t('legal.privacyPolicy.title')}
          href="/settings/privacy-policy"
        />
        <LinkRow
          icon="info"
          category="sales"
          title={t('settings.about.title')}
          subtitle={t('settings.about.version', { version: APP_VERSION })}
          href="/settings/about"
        />
      </RowGroup>
    </Section>
  );
}
