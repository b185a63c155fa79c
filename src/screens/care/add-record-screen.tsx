import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { Sheet, StateSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { describeAnimal } from '@/domain/animals/animal-caption';
import { loadAnimalSummary, type AnimalSummary } from '@/domain/animals/animal-queries';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useRecordQuery } from '@/hooks/use-record-query';
import { createThemedStyles } from '@/hooks/use-theme';

import { useCareParams } from './care-params';
import { CARE_KINDS } from './use-care-form';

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
  const styles = useStyles();
  const isLargeText = useIsLargeText();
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
        <View style={styles.tiles}>
          {CARE_KINDS.map((kind, index) => (
            <Touchable
              key={kind}
              aria-label={t(`care.kinds.${kind}`)}
              style={[styles.tile, (index < WIDE_TILE_COUNT || isLargeText) && styles.wideTile]}
              onPress={() => router.replace({ pathname: `/log/${kind}`, params })}
            >
              <CategoryIcon category={kind} size={52} />
              <Text variant="rowTitle" align="center">
                {t(`care.kinds.${kind}`)}
              </Text>
            </Touchable>
          ))}
        </View>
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

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
}));
