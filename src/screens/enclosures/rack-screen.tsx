import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EnclosureRow } from '@/components/enclosure/enclosure-row';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { MenuButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { ListTitle } from '@/components/list-title';
import { QueryView } from '@/components/query-view';
import { GroupedRow } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { loadRack, type EnclosureOverview } from '@/domain/enclosures/enclosure-overview';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery } from '@/hooks/use-record-query';
import { useSettings } from '@/hooks/use-settings';
import type { MenuItem } from '@/services/controls';

import { EditRackSheet } from './edit-rack-sheet';
import { useEnclosureDeletion } from './use-enclosure-deletion';

export function RackScreen(): ReactNode {
  const { t } = useTranslation();
  const { rackName = '' } = useLocalSearchParams<{ rackName?: string }>();
  const query = useRecordQuery(loadRack, useSettings().tempUnit, rackName);
  const requestDeletion = useEnclosureDeletion();
  // Held in state, because `query` can briefly find no slots during a rename.
  const [firstSlot, setFirstSlot] = useState<EnclosureOverview>();

  const menuItems: MenuItem[] = [
    {
      label: t('enclosures.rack.edit'),
      icon: 'edit',
      onPress: () => setFirstSlot(query.data?.[0]),
    },
    {
      label: t('enclosures.rack.extend'),
      icon: 'add',
      onPress: () => router.push({ pathname: '/racks/new', params: { rackName } }),
    },
    {
      label: t('labels.openMany'),
      icon: 'qrCode',
      onPress: () => router.push({ pathname: '/labels', params: { rackName } }),
    },
    {
      label: t('enclosures.rack.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: () => requestDeletion(rackName, query.data?.map(({ id }) => id) ?? []),
    },
  ];

  return (
    <>
      <ScreenHeader
        title={rackName}
        actions={query.data && <MenuButton label={t('common.actions.more')} items={menuItems} />}
      />
      <QueryView query={query}>
        {(slots) => <RackSlots rackName={rackName} slots={slots} />}
      </QueryView>
      {firstSlot && (
        <EditRackSheet
          currentName={rackName}
          firstSlot={firstSlot}
          onClose={() => setFirstSlot(undefined)}
        />
      )}
    </>
  );
}

function RackSlots(props: { rackName: string; slots: EnclosureOverview[] }): ReactNode {
  const { rackName, slots } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const animalCount = slots.flatMap(({ animals }) => animals).length;
  const usedCount = slots.filter(({ animals }) => animals.length > 0).length;
  const readCount = slots.filter(({ measurements }) => measurements.length > 0).length;
  const outOfRangeCount = slots.filter(({ isOutOfRange }) => isOutOfRange).length;

  return (
    <ListScreen
      data={slots}
      keyExtractor={(slot) => slot.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === slots.length - 1}>
          <EnclosureRow enclosure={item} />
        </GroupedRow>
      )}
      header={
        <>
          <FigureGrid>
            <FigureTile
              label={t('enclosures.rack.inUse')}
              value={t('enclosures.rack.inUseValue', { usedCount, slotCount: slots.length })}
              caption={t('enclosures.rack.animals', { count: animalCount })}
            />
            <FigureTile
              label={t('enclosures.rack.outOfRange')}
              value={
                readCount > 0 ? formatNumber(outOfRangeCount) : t('enclosures.climate.noValue')
              }
              caption={
                readCount > 0
                  ? t('enclosures.rack.read', { count: readCount })
                  : t('enclosures.climate.noReadings')
              }
              tone={outOfRangeCount > 0 ? 'danger' : undefined}
            />
          </FigureGrid>
          <ListTitle title={t('enclosures.rack.slotsTitle')} detail={slots.length} />
        </>
      }
      footer={
        animalCount > 0 && (
          <Button
            icon="feeding"
            label={t('enclosures.rack.feed')}
            onPress={() => router.push({ pathname: '/batch-feeding', params: { rackName } })}
          />
        )
      }
    />
  );
}
