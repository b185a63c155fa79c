import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { GroupedRow } from '@/components/row-group';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { createSearchMatcher } from '@/utils/text';

export function DamChooser({ onSelect }: { onSelect(damId: string): void }): ReactNode {
  const { t } = useTranslation();
  const options = useAnimalOptions(({ status, sex }) => status === 'active' && sex !== 'male');
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = (options ?? []).filter(({ label, caption = '', keywords = '' }) =>
    matchesQuery(label, caption, keywords),
  );
  const emptyState = options?.length ? (
    <EmptyState
      icon="search"
      title={t('common.search.noMatchesTitle')}
      hint={t('common.search.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="animal"
      title={t('breeding.clutches.noDamsTitle')}
      hint={t('breeding.clutches.noDamsHint')}
      action={{ label: t('animals.add'), icon: 'add', onPress: () => router.push('/animals/new') }}
    />
  );

  return (
    <Sheet
      title={t('breeding.clutches.add')}
      subtitle={t('breeding.clutches.chooseDam')}
      isFullHeight
    >
      <ListScreen
        data={matches}
        keyExtractor={({ value }) => value}
        header={options?.length ? <SearchField value={query} onChange={setQuery} /> : null}
        ListEmptyComponent={options && emptyState}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              leading={item.leading}
              title={item.label}
              subtitle={item.caption}
              onPress={() => onSelect(item.value)}
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
