import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { PickerSheet } from '@/components/picker-sheet';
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
  const selectedKey = getScopeKey(filter);
  const selectedLabel = options.find(({ value }) => value === selectedKey)?.label ?? label;

  function selectScope(key: string | null): void {
    const scope = options.find(({ value }) => value === key);
    setIsOpen(false);
    onChange({ rackName: scope?.rackName ?? null, enclosureId: scope?.enclosureId ?? null });
  }

  return (
    <>
      <Chip
        label={selectedKey === null ? label : selectedLabel}
        accessibilityLabel={`${label}, ${selectedLabel}`}
        icon="expand"
        isSelected={selectedKey !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selectedValues={[selectedKey]}
          onSelect={selectScope}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function getScopeKey({ rackName, enclosureId }: EnclosureScope): string | null {
  return enclosureId ?? rackName;
}
