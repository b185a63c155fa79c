import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { IconButton, MenuButton } from '@/components/icon-button';
import { OverlayStateFrame } from '@/components/overlay-state-frame';
import { QueryView } from '@/components/query-view';
import { TimelineList } from '@/components/timeline/timeline-list';
import { useContentPadding } from '@/components/use-content-padding';
import { loadAnimalDetail, type AnimalDetail } from '@/domain/animals/animal-detail';
import { useRecordQuery } from '@/hooks/use-record-query';

import { AnimalHero } from './animal-hero';
import { DetailHeader } from './detail-header';
import { DetailSections } from './detail-sections';
import { DetailPanel, DetailTabBar, type DetailTab } from './detail-tabs';
import { useAnimalMenu } from './use-animal-menu';

/** The header turns solid when the name on the photo has scrolled beneath it. */
const SOLID_HEADER_OFFSET = 170;

/** Everything about one animal. Give it `key={animalId}`, which resets its filters and scrolling. */
export function AnimalDetailView({ animalId }: { animalId: string }): ReactNode {
  return (
    <QueryView query={useRecordQuery(loadAnimalDetail, animalId)} Frame={OverlayStateFrame}>
      {(animal) => <AnimalDetailBody animal={animal} />}
    </QueryView>
  );
}

function AnimalDetailBody({ animal }: { animal: AnimalDetail }): ReactNode {
  const { t } = useTranslation();
  const menu = useAnimalMenu(animal);
  const { padding, onLayout } = useContentPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  const [tab, setTab] = useState<DetailTab>('timeline');

  function openPhotos(): void {
    router.push({ pathname: '/animals/[id]/photos', params: { id: animal.id } });
  }

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <TimelineList
        animalId={animal.id}
        contentInsetAdjustmentBehavior="never"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)
        }
        header={
          <>
            <AnimalHero animal={animal} gutter={Number(padding.paddingHorizontal)} />
            <DetailSections animal={animal} />
            <DetailTabBar tab={tab} onChange={setTab} />
          </>
        }
        replacement={tab === 'timeline' ? null : <DetailPanel animal={animal} tab={tab} />}
        emptyState={
          <EmptyState
            icon="history"
            title={t('detail.timeline.emptyTitle')}
            hint={t('detail.timeline.emptyHint', { name: animal.name })}
            action={{
              label: t('detail.timeline.logFeeding'),
              icon: 'add',
              onPress: () =>
                router.push({ pathname: '/log/feeding', params: { animalId: animal.id } }),
            }}
          />
        }
      />
      <DetailHeader
        title={animal.name}
        isSolid={isScrolled}
        actions={
          <>
            <IconButton icon="photos" label={t('detail.photos.title')} onPress={openPhotos} />
            <MenuButton label={t('common.actions.more')} items={menu.items} />
          </>
        }
      />
      {menu.sheets}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { paddingTop: 0 } });
