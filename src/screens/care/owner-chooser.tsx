import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnimalOptions } from '@/components/animal/animal-picker';
import { FirstAnimalState } from '@/components/animal/first-animal-state';
import { CategoryIcon } from '@/components/category-icon';
import { OptionList } from '@/components/option-list';
import { Sheet } from '@/components/sheet';
import { getEnclosureLabel } from '@/domain/enclosures/enclosure-label';
import { loadEnclosures } from '@/domain/enclosures/enclosure-queries';
import { useRecordQuery } from '@/hooks/use-record-query';

import type { CareKind } from './care-kinds';

/** The first step of a care form whose route names no owner. A note can be about an enclosure. */
export function OwnerChooser({ kind }: { kind: CareKind }): ReactNode {
  const { t } = useTranslation();
  const animalOptions = useAnimalOptions();
  const { data: enclosures = [] } = useRecordQuery(loadEnclosures);
  const enclosureOptions = (kind === 'note' ? enclosures : []).map((enclosure) => ({
    value: enclosure.id,
    label: getEnclosureLabel(enclosure),
    caption: t('animals.form.enclosure'),
    leading: <CategoryIcon category="environment" icon="enclosure" size={42} />,
  }));

  function selectOwner(id: string): void {
    const isEnclosure = enclosureOptions.some(({ value }) => value === id);
    router.setParams(isEnclosure ? { enclosureId: id } : { animalId: id });
  }

  return (
    <Sheet
      title={t(`care.kinds.${kind}`)}
      subtitle={t(`care.${kind}.question`)}
      leading={<CategoryIcon category={kind} />}
      isFullHeight
    >
      <OptionList
        options={animalOptions && [...animalOptions, ...enclosureOptions]}
        emptyState={<FirstAnimalState />}
        onSelect={selectOwner}
      />
    </Sheet>
  );
}
