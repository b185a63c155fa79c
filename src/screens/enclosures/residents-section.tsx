import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimalAvatar } from '@/components/animal/animal-photo';
import { AnimalSelectionSheet } from '@/components/animal/animal-selection-sheet';
import { EnclosurePicker } from '@/components/enclosure/enclosure-picker';
import { Icon } from '@/components/icon';
import { MenuButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { moveAnimals } from '@/domain/animals/animal-actions';
import type { AnimalSummary } from '@/domain/animals/animal-queries';
import type { EnclosureOverview } from '@/domain/enclosures/enclosure-overview';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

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
          indicator={<Icon name="next" color="accent" />}
          onPress={() => setIsMovingIn(true)}
        />
        {enclosure.animals.length === 0 && (
          <ListRow
            title={t('enclosures.detail.addAnimal')}
            titleColor="accent"
            indicator={<Icon name="add" color="accent" />}
            onPress={() =>
              router.push({ pathname: '/animals/new', params: { enclosureId: enclosure.id } })
            }
          />
        )}
      </RowGroup>
      {isMovingIn && (
        <AnimalSelectionSheet
          title={t('enclosures.detail.moveIn')}
          isEligible={({ status, enclosureId }) =>
            status === 'active' && enclosureId !== enclosure.id
          }
          getSubmitLabel={(count) => t('enclosures.detail.moveCount', { count })}
          onSubmit={(animalIds) => saveMove(animalIds, enclosure.id)}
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
