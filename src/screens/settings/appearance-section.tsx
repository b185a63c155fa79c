import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { preferences$ } from '@/state/preferences';

import { ChoiceRow } from './choice-row';
import { LinkRow } from './link-row';

const THEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const layout = useValue(preferences$.layout);
  const theme = useValue(preferences$.theme);

  return (
    <Section title={t('settings.device')}>
      <RowGroup>
        <LinkRow
          icon="layout"
          category="shed"
          title={t('settings.layout.title')}
          subtitle={t(`settings.layout.names.${layout}`)}
          href="/settings/layout"
        />
        <ChoiceRow
          icon="theme"
          category="note"
          label={t('settings.theme.title')}
          controlWidth={208}
          options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme}
          onChange={(value) => preferences$.theme.set(value)}
        />
      </RowGroup>
    </Section>
  );
}
