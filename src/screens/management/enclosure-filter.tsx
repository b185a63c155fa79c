import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { PickerSheet } from '@/components/picker-sheet';
import type { Row } from '@/database/record-types';
import type { AnimalFilter } from '@/domain/animals/animal-filter';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { loadEnclosures } from '@/domain/enclosures/enclosure-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

type EnclosureScope = Pick<AnimalFilter, 'rackName' | 'enclosureId'>;

interface EnclosureFilterProps {
  filter: EnclosureScope;
  onChange(scope: EnclosureScope): void;
}

/** Filters by one rack or one enclosure. It opens a sheet because a menu cannot hold hundreds. */
export function EnclosureFilter({ filter, onChange }: EnclosureFilterProps): ReactNode {
  const { t } = useTranslation();
  const { data: enclosures = [] } = useRecordQuery(loadEnclosures);
  const [isOpen, setIsOpen] = useState(false);
  const label = t('animals.form.enclosure');
  const { rackName, enclosureId } = filter;
  const enclosure = enclosureId ? enclosures.find(({ id }) => id === enclosureId) : undefined;
  const rackLabel = rackName && t('animals.grid.wholeRack', { rackName });
  const selectedLabel = enclosure ? getEnclosureLabel(enclosure) : rackLabel;

  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}, ${selectedLabel ?? t('animals.grid.any')}`}
        icon="expand"
        isSelected={getScopeKey(filter) !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScopeSheet
          enclosures={enclosures}
          filter={filter}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ScopeSheetProps extends EnclosureFilterProps {
  enclosures: Row<'enclosure'>[];
  onClose(): void;
}

function ScopeSheet({ enclosures, filter, onChange, onClose }: ScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  const rackNames = new Set(enclosures.flatMap(({ rackName }) => rackName ?? []));

  const scopes = [
    { label: t('animals.grid.any'), rackName: null, enclosureId: null },
    ...[...rackNames].map((rackName) => ({
      label: t('animals.grid.wholeRack', { rackName }),
      rackName,
      enclosureId: null,
    })),
    ...enclosures.map((enclosure) => ({
      label: getEnclosureLabel(enclosure),
      rackName: null,
      enclosureId: enclosure.id,
    })),
  ];
  const options = scopes.map((scope) => ({ ...scope, value: getScopeKey(scope) }));

  function selectScope(key: string | null): void {
    const scope = options.find(({ value }) => value === key);
    onClose();
    onChange({ rackName: scope?.rackName ?? null, enclosureId: scope?.enclosureId ?? null });
  }

  return (
    <PickerSheet
      title={t('animals.form.enclosure')}
      options={options}
      selectedValues={[getScopeKey(filter)]}
      onSelect={selectScope}
      onClose={onClose}
    />
  );
}

function getScopeKey({ rackName, enclosureId }: EnclosureScope): string | null {
  return enclosureId ?? rackName;
}
