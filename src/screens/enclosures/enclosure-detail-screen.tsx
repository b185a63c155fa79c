import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { MenuButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { ListTitle } from '@/components/list-title';
import { QueryView } from '@/components/query-view';
import { GroupedRow, RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { TaskSection } from '@/components/task/task-section';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import {
  loadEnclosureOverview,
  type EnclosureOverview,
} from '@/domain/enclosures/enclosure-overview';
import { loadEnclosureNotePage, loadReadingPage } from '@/domain/enclosures/enclosure-log';
import { usePagedRecordQuery, useRecordQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';

import { ClimateChart } from './climate-chart';
import { ClimateTiles } from './climate-tiles';
import { LogRow, type LogEntry } from './log-row';
import { ResidentsSection } from './residents-section';
import { useEnclosureDeletion } from './use-enclosure-deletion';

const LOG_KINDS = ['readings', 'notes'] as const;

export function EnclosureDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EnclosureDetailView key={id} enclosureId={id} />;
}

/** As a screen of its own, or as the pane beside the list. */
export function EnclosureDetailView({ enclosureId }: { enclosureId: string }): ReactNode {
  const query = useRecordQuery(loadEnclosureOverview, useSettings().tempUnit, enclosureId);

  return (
    <>
      <ScreenHeader
        title={query.data ? getEnclosureLabel(query.data) : ''}
        actions={query.data && <EnclosureMenu enclosure={query.data} />}
      />
      <QueryView query={query}>
        {(enclosure) => <EnclosureDetail enclosure={enclosure} />}
      </QueryView>
    </>
  );
}

function EnclosureMenu({ enclosure }: { enclosure: EnclosureOverview }): ReactNode {
  const { id } = enclosure;
  const { t } = useTranslation();
  const requestDeletion = useEnclosureDeletion();

  return (
    <MenuButton
      label={t('common.actions.more')}
      items={[
        {
          label: t('enclosures.form.editTitle'),
          icon: 'edit',
          onPress: () => router.push({ pathname: '/enclosures/[id]/edit', params: { id } }),
        },
        {
          label: t('enclosures.detail.addNote'),
          icon: 'note',
          onPress: () => router.push({ pathname: '/log/note', params: { enclosureId: id } }),
        },
        {
          label: t('enclosures.deletion.action'),
          icon: 'delete',
          isDestructive: true,
          onPress: () => requestDeletion(getEnclosureLabel(enclosure), [id]),
        },
      ]}
    />
  );
}

function EnclosureDetail({ enclosure }: { enclosure: EnclosureOverview }): ReactNode {
  const { t } = useTranslation();
  const readings = usePagedRecordQuery(loadReadingPage, enclosure.id);
  const notes = usePagedRecordQuery(loadEnclosureNotePage, enclosure.id);
  const [logKind, setLogKind] = useState<(typeof LOG_KINDS)[number]>('readings');
  const hasNotes = Boolean(notes.data?.length);
  const hasReadings = enclosure.measurements.length > 0;
  const hasTrend = (readings.data?.length ?? 0) >= 2;
  const log = hasNotes && logKind === 'notes' ? notes : readings;
  const entries: LogEntry[] = log.data ?? [];

  const header = (
    <>
      <ClimateTiles enclosure={enclosure} />
      {hasTrend && <ClimateChart enclosure={enclosure} />}
      <ResidentsSection enclosure={enclosure} />
      <TaskSection owner={{ enclosureId: enclosure.id }} />
      <ListTitle title={t(hasNotes ? 'enclosures.detail.log' : 'enclosures.detail.readings')} />
      {hasNotes && (
        <SegmentedControl
          label={t('enclosures.detail.log')}
          options={LOG_KINDS.map((value) => ({ value, label: t(`enclosures.detail.${value}`) }))}
          value={logKind}
          onChange={setLogKind}
        />
      )}
    </>
  );
  const emptyLog = (
    <RowGroup>
      <ListRow
        title={t('enclosures.climate.noReadings')}
        subtitle={t('enclosures.detail.noReadingsHint')}
      />
    </RowGroup>
  );

  return (
    <ListScreen
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
          <LogRow entry={item} targets={enclosure} />
        </GroupedRow>
      )}
      onEndReached={log.loadNextPage}
      header={header}
      ListEmptyComponent={hasReadings ? null : emptyLog}
      footer={
        <Button
          label={t('enclosures.reading.add')}
          onPress={() =>
            router.push({ pathname: '/log/reading', params: { enclosureId: enclosure.id } })
          }
        />
      }
    />
  );
}
