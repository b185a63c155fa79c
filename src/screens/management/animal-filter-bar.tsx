import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, MenuChip } from '@/components/chip';
import { IconButton, MenuButton } from '@/components/icon-button';
import { usePaneWidth } from '@/components/pane-context';
import { SearchField } from '@/components/search-field';
import type { Option } from '@/components/segmented-control';
import { spacing } from '@/constants/theme';
import { recordSchemas } from '@/database/record-types';
import { ANIMAL_SORTS, type AnimalFilter } from '@/domain/animals/animal-filter';
import type { AnimalGridItem } from '@/domain/animals/animal-queries';
import { useFontScale } from '@/hooks/use-font-scale';
import type { MenuItem } from '@/services/controls';
import { preferences$ } from '@/state/preferences';
import { compareNaturally } from '@/utils/text';

import { EnclosureFilter } from './enclosure-filter';

const fields = recordSchemas.animal.shape;
/** The pane width, at the default text size, from which the search field's hint fits. */
const SEARCH_HINT_MIN_WIDTH = 360;

interface AnimalFilterBarProps {
  animals: AnimalGridItem[];
  filter: AnimalFilter;
  isSelecting: boolean;
  onChange(changes: Partial<AnimalFilter>): void;
  onToggleSelecting(): void;
}

export function AnimalFilterBar(props: AnimalFilterBarProps): ReactNode {
  const { animals, filter, isSelecting, onChange, onToggleSelecting } = props;
  const { t } = useTranslation();
  const hasRoomForHint = usePaneWidth() / useFontScale() >= SEARCH_HINT_MIN_WIDTH;
  const speciesNames = [...new Set(animals.map((animal) => animal.speciesName))]
    .filter(Boolean)
    .sort(compareNaturally);

  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            value={filter.query}
            placeholder={hasRoomForHint ? t('animals.grid.searchPlaceholder') : undefined}
            onChange={(query) => onChange({ query })}
          />
        </View>
        <ViewMenu />
        <IconButton
          icon={isSelecting ? 'close' : 'checkCircle'}
          variant={isSelecting ? 'primary' : 'surface'}
          label={t(isSelecting ? 'animals.selection.end' : 'animals.selection.start')}
          onPress={onToggleSelecting}
        />
      </View>
      <ChipRow>
        <FilterChip
          label={t('animals.grid.status')}
          options={fields.status.options.map((value) => ({
            value,
            label: t(`animals.status.${value}`),
          }))}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
        <FilterChip
          label={t('animals.form.species')}
          options={speciesNames.map((value) => ({ value, label: value }))}
          value={filter.speciesName}
          onChange={(speciesName) => onChange({ speciesName })}
        />
        <FilterChip
          label={t('animals.form.sex')}
          options={fields.sex.options.map((value) => ({ value, label: t(`animals.sex.${value}`) }))}
          value={filter.sex}
          onChange={(sex) => onChange({ sex })}
        />
        <EnclosureFilter filter={filter} onChange={onChange} />
      </ChipRow>
    </View>
  );
}

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <MenuChip
      label={selectedLabel ?? label}
      accessibilityLabel={`${label}, ${selectedLabel ?? t('animals.grid.any')}`}
      isSelected={value !== null}
      items={[{ value: null, label: t('animals.grid.any') }, ...options].map((option) => ({
        label: option.label,
        isSelected: option.value === value,
        onPress: () => onChange(option.value),
      }))}
    />
  );
}

function ViewMenu(): ReactNode {
  const { t } = useTranslation();
  const currentSort = useValue(preferences$.animalSort);
  const otherMode = useValue(preferences$.animalViewMode) === 'grid' ? 'list' : 'grid';

  const items: MenuItem[] = [
    {
      label: t(`animals.grid.viewModes.${otherMode}`),
      icon: otherMode === 'list' ? 'list' : 'management',
      onPress: () => preferences$.animalViewMode.set(otherMode),
    },
    ...ANIMAL_SORTS.map((sort) => ({
      label: t(`animals.grid.sorts.${sort}`),
      isSelected: sort === currentSort,
      onPress: () => preferences$.animalSort.set(sort),
    })),
  ];
  return <MenuButton icon="sort" label={t('animals.grid.viewMenu')} items={items} />;
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
