import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import type { AttentionItem } from '@/domain/today/attention';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

export function AttentionRow({ item }: { item: AttentionItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { refusalCount, weightLoss } = item;
  const facts = joinCaption(
    refusalCount !== null && t('tasks.today.refusals', { count: refusalCount }),
    weightLoss &&
      t('tasks.today.weightLoss', {
        percent: formatNumber(weightLoss.fraction * 100, 0),
        date: formatDate(weightLoss.since),
      }),
  );

  return (
    <ListRow
      leading={<AnimalAvatar animal={item} />}
      title={item.name}
      subtitle={
        <Text variant="captionStrong" color="warning">
          {facts}
        </Text>
      }
      onPress={() => router.push(`/animals/${item.id}`)}
    />
  );
}
