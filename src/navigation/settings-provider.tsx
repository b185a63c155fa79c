import { useValue } from '@legendapp/state/react';
import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { loadSettings, type Settings } from '@/domain/settings/settings';
import { FormattersContext } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { SettingsContext } from '@/hooks/use-settings';
import { createFormatters } from '@/i18n/formatters';
import { today$ } from '@/state/today';

/** Provides `useSettings` and `useFormatters`. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <QueryView query={useRecordQuery(loadSettings)}>
      {(settings) => <LocaleProvider settings={settings}>{children}</LocaleProvider>}
    </QueryView>
  );
}

function LocaleProvider(props: { settings: Settings; children: ReactNode }): ReactNode {
  const { settings, children } = props;
  const [locale] = useLocales();
  const today = useValue(today$);
  const resolvedSettings = {
    ...settings,
    tempUnit: settings.tempUnit ?? locale.temperatureUnit ?? 'celsius',
    currency: settings.currency ?? locale.currencyCode ?? 'USD',
  };
  const formatters = createFormatters({
    locale: locale.languageTag,
    separators: {
      decimal: locale.decimalSeparator ?? '.',
      group: locale.digitGroupingSeparator ?? ',',
    },
    today,
    weightUnit: settings.weightUnit,
    tempUnit: resolvedSettings.tempUnit,
  });

  return (
    <SettingsContext value={resolvedSettings}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </SettingsContext>
  );
}
