import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { loadLatestReadings } from '@/domain/enclosures/enclosure-status';
import { useIsNarrowWindow } from '@/hooks/use-narrow-window';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';

export function EnvironmentSection(): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { data: statuses = [] } = useRecordQuery(loadLatestReadings, useSettings().tempUnit);
  const count = statuses.filter(({ isOutOfRange }) => isOutOfRange).length;

  return (
    <Section title={t('enclosures.environment')}>
      <RowGroup>
        <ListRow
          leading={<CategoryIcon category="environment" icon="enclosure" />}
          title={t('enclosures.title')}
          detail={
            count > 0 && <Badge tone="danger" label={t('enclosures.outOfRangeCount', { count })} />
          }
          isStacked={isNarrowWindow}
          onPress={() => router.push('/enclosures')}
        />
        <ListRow
          leading={<CategoryIcon category="environment" />}
          title={t('enclosures.reading.add')}
          onPress={() => router.push('/log/reading')}
        />
        <ListRow
          leading={<CategoryIcon category="environment" icon="qrCode" />}
          title={t('labels.title')}
          onPress={() => router.push('/labels')}
        />
      </RowGroup>
    </Section>
  );
}
