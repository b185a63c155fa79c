import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerRow } from '@/components/form/picker-row';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { SearchField } from '@/components/search-field';
import { Section } from '@/components/section';
import { ModalSheet } from '@/components/sheet';
import { SheetBody } from '@/components/sheet-body';
import { Text } from '@/components/text';
import type { Species } from '@/domain/animals/animal-queries';

import type { AnimalFormModel } from './use-animal-form';
import { useSpeciesSearch } from './use-species-search';

export function SpeciesField({ control }: Pick<AnimalFormModel, 'control'>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    formState,
  } = useController({ control, name: 'species' });
  const [isOpen, setIsOpen] = useState(false);

  function selectSpecies({ speciesName, scientificName, taxonId }: Species): void {
    Keyboard.dismiss();
    setIsOpen(false);
    onChange({ speciesName, scientificName, taxonId });
  }

  return (
    <>
      <PickerRow
        label={t('animals.form.species')}
        value={value.speciesName}
        error={formState.errors.species?.speciesName?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet title={t('animals.form.species')} isFullHeight onClose={() => setIsOpen(false)}>
          <SpeciesSearch hasValue={value.speciesName !== ''} onSelect={selectSpecies} />
        </ModalSheet>
      )}
    </>
  );
}

interface SpeciesSearchProps {
  hasValue: boolean;
  onSelect(species: Species): void;
}

function SpeciesSearch({ hasValue, onSelect }: SpeciesSearchProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { collectionSpecies, catalogueSpecies, isCatalogueUnavailable } = useSpeciesSearch(query);
  const speciesName = query.trim();

  function renderSection(title: string, matches: Species[]): ReactNode {
    if (matches.length === 0) return null;
    return (
      <Section title={title}>
        <RowGroup>
          {matches.map((species) => (
            <ListRow
              key={species.taxonId ?? species.speciesName}
              title={species.speciesName}
              subtitle={species.scientificName !== species.speciesName && species.scientificName}
              indicator={null}
              onPress={() => onSelect(species)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <SheetBody>
      <SearchField
        value={query}
        placeholder={t('animals.species.placeholder')}
        autoFocus
        onChange={setQuery}
      />
      {renderSection(t('animals.species.inCollection'), collectionSpecies)}
      {renderSection(t('animals.species.catalogue'), catalogueSpecies)}
      {(speciesName !== '' || hasValue) && (
        <RowGroup>
          <ListRow
            title={
              speciesName
                ? t('animals.species.useText', { speciesName })
                : t('animals.species.clear')
            }
            titleColor="accent"
            indicator={null}
            onPress={() => onSelect({ speciesName, scientificName: null, taxonId: null })}
          />
        </RowGroup>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t(isCatalogueUnavailable ? 'animals.species.offline' : 'animals.species.hint')}
      </Text>
    </SheetBody>
  );
}
