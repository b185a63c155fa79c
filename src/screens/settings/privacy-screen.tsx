import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { useSettings } from '@/hooks/use-settings';

import { InsightsPreview } from './insights-preview';
import { LinkRow, RowIcon } from './link-row';
import { useSaveSetting } from './use-save-setting';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { shareQuality, shareTrends } = useSettings();
  const saveSetting = useSaveSetting();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  return (
    <>
      <ScreenHeader title={t('privacy.title')} />
      <ScrollScreen>
        <Text color="textSecondary">{t('privacy.introduction')}</Text>
        <Section title={t('privacy.sharing')} footer={t('privacy.footer')}>
          <RowGroup>
            <SwitchRow
              title={t('privacy.quality.title')}
              subtitle={t('privacy.quality.hint')}
              isOn={shareQuality}
              onChange={(isOn) => saveSetting('shareQuality', isOn)}
            />
            <SwitchRow
              title={t('privacy.trends.title')}
              subtitle={t('privacy.trends.hint')}
              isOn={shareTrends}
              onChange={(isOn) => saveSetting('shareTrends', isOn)}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            leading={<RowIcon icon="search" category="environment" />}
            title={t('privacy.preview.open')}
            onPress={() => setIsPreviewOpen(true)}
          />
          <LinkRow
            icon="document"
            category="note"
            title={t('legal.privacyPolicy.title')}
            href="/settings/privacy-policy"
          />
        </RowGroup>
        {isPreviewOpen && <InsightsPreview onClose={() => setIsPreviewOpen(false)} />}
      </ScrollScreen>
    </>
  );
}
