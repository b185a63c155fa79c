import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { preferences$ } from '@/state/preferences';
import { reminderPreferences$ } from '@/state/reminders';

import { ChoiceRow } from './choice-row';
import { LinkRow } from './link-row';

const THEMES = ['system', 'light', 'dark'] as const;

export function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const layout = useValue(preferences$.layout);
  const hasReminders = useValue(reminderPreferences$.isOn);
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
        <LinkRow
          icon="reminder"
          category="feeding"
          title={t('tasks.reminders.title')}
          subtitle={t(hasReminders ? 'settings.reminders.on' : 'settings.reminders.off')}
          href="/settings/reminders"
        />
      </RowGroup>
    </Section>
  );
}
