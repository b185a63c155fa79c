import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { useAnimalOptions } from '@/components/animal/animal-picker';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { EnclosurePicker } from '@/components/enclosure/enclosure-picker';
import { Icon } from '@/components/icon';
import { MenuButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { moveAnimals } from '@/domain/animals/animal-actions';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import type { EnclosureOverview } from '@/domain/enclosures/enclosure-overview';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';
import { toggleItem } from '@/utils/toggle-item';

/** The animals housed in an enclosure, with moving in and out. */
export function ResidentsSection({ enclosure }: { enclosure: EnclosureOverview }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const [isMovingIn, setIsMovingIn] = useState(false);
  const [leavingAnimal, setLeavingAnimal] = useState<AnimalSummary | null>(null);

  function saveMove(animalIds: string[], enclosureId: string | null): void {
    write((writer) => moveAnimals(writer, animalIds, enclosureId), {
      undoMessage: t('enclosures.detail.moved', { count: animalIds.length }),
    }).catch(showErrorToast);
  }

  return (
    <Section title={t('enclosures.detail.livesHere')} detail={enclosure.animals.length}>
      <RowGroup>
        {enclosure.animals.map((animal) => (
          <ListRow
            key={animal.id}
            leading={<AnimalAvatar animal={animal} />}
            title={animal.name}
            subtitle={animal.morph || animal.speciesName}
            control={
              <MenuButton
                variant="plain"
                label={t('enclosures.detail.moveMenu', { name: animal.name })}
                items={[
                  {
                    label: t('enclosures.detail.moveElsewhere'),
                    icon: 'move',
                    onPress: () => setLeavingAnimal(animal),
                  },
                  {
                    label: t('enclosures.detail.moveOut'),
                    icon: 'signOut',
                    onPress: () => saveMove([animal.id], null),
                  },
                ]}
              />
            }
            onPress={() => router.push({ pathname: '/animals/[id]', params: { id: animal.id } })}
          />
        ))}
        <ListRow
          title={t('enclosures.detail.moveIn')}
          titleColor="accent"
          indicator={<Icon name="add" color="accent" />}
          onPress={() => setIsMovingIn(true)}
        />
      </RowGroup>
      {isMovingIn && (
        <MoveInSheet
          enclosureId={enclosure.id}
          onMove={(animalIds) => saveMove(animalIds, enclosure.id)}
          onClose={() => setIsMovingIn(false)}
        />
      )}
      {leavingAnimal && (
        <EnclosurePicker
          title={t('enclosures.detail.moveMenu', { name: leavingAnimal.name })}
          selectedId={enclosure.id}
          onSelect={(enclosureId) => saveMove([leavingAnimal.id], enclosureId)}
          onClose={() => setLeavingAnimal(null)}
        />
      )}
    </Section>
  );
}

interface MoveInSheetProps {
  enclosureId: string;
  onMove(animalIds: string[]): void;
  onClose(): void;
}

function MoveInSheet({ enclosureId, onMove, onClose }: MoveInSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const options = useAnimalOptions(
    (animal) => animal.status === 'active' && animal.enclosureId !== enclosureId,
  );

  function toggleAnimal(animalId: string): void {
    setSelectedIds((ids) => toggleItem(ids, animalId));
  }

  return (
    <PickerSheet
      title={t('enclosures.detail.moveIn')}
      isMultiple
      options={options}
      selectedValues={selectedIds}
      emptyState={
        <EmptyState
          icon="animal"
          title={t('enclosures.detail.noAnimalsTitle')}
          hint={t('animals.picker.emptyHint')}
        />
      }
      footer={
        selectedIds.length > 0 && (
          <Button
            label={t('enclosures.detail.moveCount', { count: selectedIds.length })}
            onPress={() => {
              onClose();
              onMove(selectedIds);
            }}
          />
        )
      }
      onSelect={toggleAnimal}
      onClose={onClose}
    />
  );
}
