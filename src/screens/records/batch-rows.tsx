import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import type { CareSummary } from '@/domain/timeline/care-summary';
import { useFormatters } from '@/hooks/use-formatters';
import { toCalendarDate } from '@/utils/calendar-date';

/** The tools that log many animals at once. */
export function BatchRows({ summary }: { summary: CareSummary | null }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { dueAnimalCount = 0, lastWeighedAt } = summary ?? {};

  return (
    <RowGroup>
      <ListRow
        leading={<CategoryIcon category="feeding" icon="task" />}
        title={t('care.batchFeeding.title')}
        subtitle={t('detail.hub.batchFeedingHint')}
        detail={
          dueAnimalCount > 0 && (
            <Badge tone="warning" label={t('detail.hub.due', { count: dueAnimalCount })} />
          )
        }
        onPress={() => router.push('/batch-feeding')}
      />
      <ListRow
        leading={<CategoryIcon category="weight" icon="task" />}
        title={t('care.batchWeighing.title')}
        subtitle={
          lastWeighedAt
            ? t('detail.hub.lastWeighed', { day: formatRelativeDay(toCalendarDate(lastWeighedAt)) })
            : t('detail.hub.batchWeighingHint')
        }
        onPress={() => router.push('/batch-weighing')}
      />
    </RowGroup>
  );
}
