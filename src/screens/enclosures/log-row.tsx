import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadingFigures } from '@/components/enclosure/reading-figures';
import { ListRow } from '@/components/list-row';
import type { Row } from '@/database/record-types';
import { assessReading, type Targets } from '@/domain/enclosures/climate';
import { useFormatters } from '@/hooks/use-formatters';
import { joinCaption } from '@/utils/text';

export type LogEntry = Row<'envReading'> | Row<'note'>;

/** A reading or a note. Pressing it opens its form. */
export function LogRow({ entry, targets }: { entry: LogEntry; targets: Targets }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, tempUnit } = useFormatters();
  const params = { id: entry.id };

  if ('kind' in entry) {
    return (
      <ListRow
        title={t(`care.note.kinds.${entry.kind}`)}
        subtitle={joinCaption(formatDayAndTime(entry.date), entry.text)}
        onPress={() => router.push({ pathname: '/log/note', params })}
      />
    );
  }
  return (
    <ListRow
      title={formatDayAndTime(entry.at)}
      detail={<ReadingFigures assessments={assessReading(targets, entry, tempUnit)} />}
      indicator={null}
      onPress={() => router.push({ pathname: '/log/reading', params })}
    />
  );
}
