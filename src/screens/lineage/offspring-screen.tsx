import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { QueryView } from '@/components/query-view';
import { GroupedRow } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { SectionHeader } from '@/components/section';
import { loadFamily } from '@/domain/lineage/pedigree';
import { useRecordQuery } from '@/hooks/use-record-query';

import { OffspringRow } from './offspring-row';

export function OffspringScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <>
      <ScreenHeader title={t('lineage.offspring.title')} />
      <QueryView query={useRecordQuery(loadFamily, id)}>
        {({ parent, offspring }) => (
          <ListScreen
            data={offspring}
            keyExtractor={(animal) => animal.id}
            header={
              offspring.length > 0 && (
                <SectionHeader title={parent.name} detail={offspring.length} />
              )
            }
            renderItem={({ item, index }) => (
              <GroupedRow isFirst={index === 0} isLast={index === offspring.length - 1}>
                <OffspringRow animal={item} />
              </GroupedRow>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="pedigree"
                title={t('lineage.offspring.emptyTitle')}
                hint={t('lineage.offspring.emptyHint', { name: parent.name })}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}
