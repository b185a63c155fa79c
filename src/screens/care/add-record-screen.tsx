import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { CategoryTile, CategoryTileGrid } from '@/components/category-tile';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { Sheet, StateSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import type { IconName } from '@/constants/icons';
import { describeAnimal } from '@/domain/animals/animal-caption';
import { loadAnimalSummary, type AnimalSummary } from '@/domain/animals/animal-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import { CARE_KINDS } from './care-kinds';
import { useCareParams } from './care-params';

interface Link {
  icon: IconName;
  title: string;
  href: Href;
}

/** Feeding and Weight, the most used, share the first row. */
const WIDE_TILE_COUNT = 2;

export function AddRecordScreen(): ReactNode {
  const { animalId = null } = useCareParams();
  const query = useRecordQuery(loadAnimalSummary, animalId);
  if (animalId === null) return <AddRecordSheet />;

  return (
    <QueryView query={query} Frame={StateSheet}>
      {(animal) => <AddRecordSheet animal={animal} />}
    </QueryView>
  );
}

/** Each choice replaces this sheet, so that saving returns to the screen below it. */
function AddRecordSheet({ animal }: { animal?: AnimalSummary }): ReactNode {
  const { t } = useTranslation();
  const params = animal && { animalId: animal.id };

  const taskLink: Link = {
    icon: 'task',
    title: t('care.add.newTask'),
    href: { pathname: '/tasks/new', params },
  };
  const links: Link[] = animal
    ? [{ icon: 'animal', title: t('care.add.openAnimal'), href: `/animals/${animal.id}` }, taskLink]
    : [
        { icon: 'feeding', title: t('care.batchFeeding.title'), href: '/batch-feeding' },
        { icon: 'weight', title: t('care.batchWeighing.title'), href: '/batch-weighing' },
        { icon: 'animal', title: t('care.add.newAnimal'), href: '/animals/new' },
        taskLink,
      ];

  return (
    <Sheet
      title={animal?.name ?? t('care.add.title')}
      subtitle={animal && describeAnimal(animal)}
      leading={animal && <AnimalAvatar animal={animal} />}
    >
      <SheetBody>
        <CategoryTileGrid>
          {CARE_KINDS.map((kind, index) => (
            <CategoryTile
              key={kind}
              category={kind}
              iconSize={52}
              label={t(`care.kinds.${kind}`)}
              isWide={index < WIDE_TILE_COUNT}
              onPress={() => router.replace({ pathname: `/log/${kind}`, params })}
            />
          ))}
        </CategoryTileGrid>
        <RowGroup>
          {links.map(({ icon, title, href }) => (
            <ListRow
              key={title}
              leading={<Icon name={icon} color="accent" />}
              title={title}
              onPress={() => router.replace(href)}
            />
          ))}
        </RowGroup>
      </SheetBody>
    </Sheet>
  );
}
